import { useFocusEffect } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, TextInput, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing, typography, useColors } from './tokens';

interface SearchBarProps {
  /** The placeholder and the accessibility label. */
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  /** For a temporary bar: it takes the focus, and Done or Android's Back closes it. */
  onClose?: () => void;
}

export function SearchBar({ label, query, onChangeQuery, onClose }: SearchBarProps): ReactNode {
  const { t } = useTranslation('common');
  const colors = useColors();

  useFocusEffect(
    useCallback(() => {
      if (!onClose || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View style={styles.bar}>
      <View style={[styles.field, { backgroundColor: colors.fill }]}>
        <Icon icon={Search} size={18} color="secondaryText" />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          autoFocus={onClose !== undefined}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={query}
          onChangeText={onChangeQuery}
          style={[styles.input, { color: colors.text }]}
        />
      </View>
      {onClose && <Button label={t('done')} variant="text" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    fontSize: typography.body.fontSize,
  },
});
