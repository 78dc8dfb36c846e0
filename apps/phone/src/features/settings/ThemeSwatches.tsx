import { READING_THEMES } from '@reader/common/src/design/readingThemes';
import { type ReadingPrefs, readingPrefsSchema } from '@reader/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { radii, spacing, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const RING_WIDTH = 2;

interface ThemeSwatchesProps {
  selectedTheme: ReadingPrefs['theme'];
  onSelect: (theme: ReadingPrefs['theme']) => void;
}

export function ThemeSwatches({ selectedTheme, onSelect }: ThemeSwatchesProps): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'reading' });
  const { accent, separator } = useColors();
  return (
    <View role="radiogroup" aria-label={t('theme')} style={styles.swatches}>
      {readingPrefsSchema.shape.theme.options.map((theme) => {
        const isSelected = theme === selectedTheme;
        const { background, text } = READING_THEMES[theme];
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`themes.${theme}`)}
            onPress={() => onSelect(theme)}
            style={styles.option}
          >
            <View style={[styles.ring, { borderColor: isSelected ? accent : 'transparent' }]}>
              <View
                style={[styles.swatch, { backgroundColor: background, borderColor: separator }]}
              >
                <AppText variant="bookText" allowFontScaling={false} style={{ color: text }}>
                  {t('themeSample')}
                </AppText>
              </View>
            </View>
            <AppText
              variant={isSelected ? 'captionLabel' : 'caption'}
              color={isSelected ? 'accent' : 'secondaryText'}
              isCentered
            >
              {t(`themes.${theme}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: -2 * RING_WIDTH },
  option: { flex: 1, gap: 2 },
  ring: {
    borderWidth: RING_WIDTH,
    padding: RING_WIDTH,
    borderRadius: radii.group + 2 * RING_WIDTH,
  },
  swatch: {
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.group,
  },
});
