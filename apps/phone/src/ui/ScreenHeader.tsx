import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { closeScreen } from './closeScreen';
import { IconButton } from './IconButton';
import { MIN_TARGET_SIZE, spacing } from './tokens';

const DISMISS_ICONS = { back: ChevronLeft, close: X, minimize: ChevronDown };

interface ScreenHeaderProps {
  title?: string;
  dismissKind?: keyof typeof DISMISS_ICONS;
  /** At most two trailing actions. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissKind = 'back',
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation('common');
  // Equal minimum widths keep the title centered.
  const sideStyle = [styles.side, { minWidth: MIN_TARGET_SIZE * (children ? 2 : 1) }];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        <IconButton
          icon={DISMISS_ICONS[dismissKind]}
          label={t(dismissKind)}
          onPress={closeScreen}
        />
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={sideStyle}>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1 },
  title: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.md,
  },
});
