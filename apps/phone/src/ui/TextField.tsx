import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { AppText } from './AppText';
import { MAX_FONT_SCALE, radii, spacing, typography, useColors } from './tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown below the field. */
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.separator;
  const borderColor = error === undefined ? validBorderColor : colors.destructive;
  return (
    <View style={styles.field}>
      <AppText variant="captionLabel" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text, backgroundColor: colors.surface, borderColor }]}
        {...inputProps}
      />
      {hint !== undefined && (
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {hint}
        </AppText>
      )}
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="destructive">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: 52,
    borderWidth: 1.5,
    borderRadius: radii.field,
    paddingHorizontal: spacing.lg,
    fontSize: typography.body.fontSize,
  },
});
