import type { LucideIcon } from 'lucide-react-native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Circle from 'lucide-react-native/icons/circle';
import ListChevronsUpDown from 'lucide-react-native/icons/list-chevrons-up-down';
import Palette from 'lucide-react-native/icons/palette';
import Square from 'lucide-react-native/icons/square';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NumericSetting, Route } from '../../runtime/Navigator';
import { useReaderState, useRuntime } from '../../runtime/RuntimeContext';
import { TextButton } from '../../ui/buttons';
import type { ListItem } from '../../ui/listLayout';
import { ListScreen } from '../../ui/ListScreen';
import { IconRow } from '../../ui/rows';
import { formatSetting } from './numericSettings';

export function SettingsScreen({ excerpt }: { excerpt: string }): ReactElement {
  const { t } = useTranslation('wear');
  const { services, navigator } = useRuntime();
  const prefs = useReaderState((state) => state.prefs);
  const pageShape = useReaderState((state) => state.pageShape);

  function createItem(icon: LucideIcon, label: string, value: string, route: Route): ListItem {
    return {
      key: label,
      renderContent: () => (
        <IconRow
          icon={icon}
          label={label}
          value={value}
          onPress={() => navigator.pushRoute(route)}
        />
      ),
    };
  }

  function createStepperItem(icon: LucideIcon, setting: NumericSetting): ListItem {
    const value = formatSetting(setting, prefs[setting], t);
    return createItem(icon, t(`settings.${setting}`), value, { name: 'stepper', setting, excerpt });
  }

  const themeName = t(`settings.themes.${prefs.theme}`);
  const items = [
    createStepperItem(ALargeSmall, 'fontSize'),
    createStepperItem(ListChevronsUpDown, 'lineSpacing'),
    createItem(Palette, t('settings.theme'), themeName, { name: 'theme', excerpt }),
    createStepperItem(Sun, 'brightness'),
  ];
  if (services.screen.shape === 'round') {
    const icon = pageShape === 'round' ? Circle : Square;
    const shapeName = t(`settings.pageShapes.${pageShape}`);
    items.push(
      createItem(icon, t('settings.pageShape'), shapeName, { name: 'pageShape', excerpt }),
    );
  }
  items.push({
    key: 'done',
    renderContent: () => (
      <TextButton label={t('done')} onPress={() => navigator.popToRoute('reader')} />
    ),
  });
  return <ListScreen title={t('settings.title')} items={items} />;
}
