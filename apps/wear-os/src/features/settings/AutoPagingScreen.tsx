import type { ReadingPrefs } from '@reader/protocol';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReaderState, useRuntime } from '../../runtime/RuntimeContext';
import type { ListItem } from '../../ui/listLayout';
import { ListScreen } from '../../ui/ListScreen';
import { IconRow } from '../../ui/rows';
import { colors } from '../../ui/theme';
import { formatSetting } from './numericSettings';

/** Choosing a mode returns to the page, where it starts at once. */
export function AutoPagingScreen(): ReactElement {
  const { t } = useTranslation('wear');
  const { store, navigator } = useRuntime();
  const prefs = useReaderState((state) => state.prefs);

  function createModeItem(mode: ReadingPrefs['autoPageMode']): ListItem {
    const isSelected = mode === prefs.autoPageMode;
    return {
      key: mode,
      renderContent: () => (
        <IconRow
          role="radio"
          aria-checked={isSelected}
          icon={isSelected ? CircleCheck : Circle}
          iconColor={isSelected ? colors.accent : colors.secondaryText}
          backgroundColor={isSelected ? colors.accentContainer : colors.surface}
          label={t(`autoPaging.modes.${mode}`)}
          onPress={() => {
            store.updatePrefs({ autoPageMode: mode });
            navigator.popToRoute('reader');
          }}
        />
      ),
    };
  }

  const intervalItem: ListItem = {
    key: 'interval',
    renderContent: () => (
      <IconRow
        icon={Timer}
        label={t('settings.autoPageSeconds')}
        value={formatSetting('autoPageSeconds', prefs.autoPageSeconds, t)}
        onPress={() =>
          navigator.pushRoute({ name: 'stepper', setting: 'autoPageSeconds', excerpt: '' })
        }
      />
    ),
  };
  const modeItems = (['page', 'scroll', 'off'] as const).map(createModeItem);
  return <ListScreen title={t('autoPaging.title')} items={[intervalItem, ...modeItems]} />;
}
