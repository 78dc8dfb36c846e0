import { READING_THEMES } from '@reader/common/src/design/readingThemes';
import { readingPrefsSchema } from '@reader/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReaderState, useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { TOUCH_TARGET_SIZE } from '../../ui/theme';
import { SettingLayout } from './SettingLayout';
import { Swatch, SWATCH_FRAME_SIZE } from './Swatch';
import { TextPreview } from './TextPreview';

export function ThemeScreen({ excerpt }: { excerpt: string }): ReactElement {
  const { t } = useTranslation('wear');
  const { store } = useRuntime();
  const selectedTheme = useReaderState((state) => state.prefs.theme);

  return (
    <SettingLayout title={t('settings.theme')} preview={<TextPreview text={excerpt} />}>
      {readingPrefsSchema.shape.theme.options.map((theme) => (
        <Swatch
          key={theme}
          label={t(`settings.themes.${theme}`)}
          size={TOUCH_TARGET_SIZE - SWATCH_FRAME_SIZE}
          backgroundColor={READING_THEMES[theme].background}
          isSelected={theme === selectedTheme}
          onSelect={() => store.updatePrefs({ theme })}
        >
          <AppText variant="bookTitle" color={READING_THEMES[theme].text}>
            {t('settings.swatch')}
          </AppText>
        </Swatch>
      ))}
    </SettingLayout>
  );
}
