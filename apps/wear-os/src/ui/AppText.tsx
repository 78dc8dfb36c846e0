import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, typography } from './theme';

interface AppTextProps extends TextProps {
  variant: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant,
  color = colors.text,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
