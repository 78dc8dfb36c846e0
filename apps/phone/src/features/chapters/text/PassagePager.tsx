import { clamp } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { MIN_TARGET_SIZE, radii, spacing, typography, useColors } from '../../../ui/tokens';

interface PassagePagerProps {
  index: number;
  passageCount: number;
  onChange: (index: number) => void;
}

/** Steps through the passages of a long chapter, or jumps to a typed number. */
export function PassagePager({ index, passageCount, onChange }: PassagePagerProps): ReactNode {
  const { t } = useTranslation('preview');
  const colors = useColors();
  // Null unless the user is typing.
  const [typedText, setTypedText] = useState<string | null>(null);

  function showPassage(newIndex: number): void {
    setTypedText(null);
    onChange(clamp(newIndex, 0, passageCount - 1));
  }

  function showTypedPassage(): void {
    const passageNumber = Number.parseInt(typedText ?? '', 10);
    showPassage(Number.isNaN(passageNumber) ? index : passageNumber - 1);
  }

  return (
    <View style={[styles.pager, { borderColor: colors.separator }]}>
      <AppText variant="caption" color="secondaryText">
        {t('passage.prefix')}
      </AppText>
      <TextInput
        aria-label={t('passage.numberField')}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.5}
        value={typedText ?? String(index + 1)}
        onChangeText={setTypedText}
        onBlur={showTypedPassage}
        style={[styles.input, { color: colors.text, backgroundColor: colors.fill }]}
      />
      <AppText variant="caption" color="secondaryText" style={styles.suffix}>
        {t('passage.suffix', { passageCount })}
      </AppText>
      <IconButton
        icon={ChevronUp}
        label={t('passage.previous')}
        isDisabled={index === 0}
        onPress={() => showPassage(index - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('passage.next')}
        isDisabled={index === passageCount - 1}
        onPress={() => showPassage(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  input: {
    width: 56,
    height: MIN_TARGET_SIZE,
    marginHorizontal: spacing.sm,
    marginVertical: spacing.xs,
    borderRadius: radii.field,
    padding: 0,
    fontSize: typography.caption.fontSize,
    fontWeight: '600',
    textAlign: 'center',
  },
  suffix: { flex: 1 },
});
