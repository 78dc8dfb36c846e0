import { ProgressBar } from '@reader/common/src/page/ProgressBar';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { colors, PRESSED_STYLE, ROW_HEIGHT } from './theme';

interface RowProps extends Omit<PressableProps, 'style' | 'children'> {
  backgroundColor?: string;
}

/** The pill of a list item. It fills the item's height. */
export function Row({
  backgroundColor = colors.surface,
  ...pressableProps
}: RowProps & { children: ReactNode }): ReactElement {
  const { onPress, children } = pressableProps;
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, { backgroundColor }, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}

interface IconRowProps extends RowProps {
  icon: LucideIcon;
  iconColor?: string;
  label: string;
  value?: string;
}

export function IconRow({
  icon: Icon,
  iconColor = colors.accent,
  label,
  value,
  ...rowProps
}: IconRowProps): ReactElement {
  return (
    <Row {...rowProps}>
      <Icon size={20} color={iconColor} />
      <View style={styles.content}>
        <AppText variant="label" numberOfLines={value ? 1 : 2}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
            {value}
          </AppText>
        )}
      </View>
    </Row>
  );
}

interface ProgressLineProps {
  fraction: number;
  caption?: string;
  color?: string;
}

export function ProgressLine({ fraction, caption, color }: ProgressLineProps): ReactElement {
  return (
    <View style={styles.progressLine}>
      <ProgressBar fraction={fraction} color={color ?? colors.accent} style={styles.content} />
      {caption !== undefined && (
        <AppText variant="caption" color={color ?? colors.secondaryText}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

export function ProgressRow({
  title,
  fraction,
  caption,
  ...rowProps
}: RowProps & Omit<ProgressLineProps, 'color'> & { title: string }): ReactElement {
  return (
    <Row {...rowProps}>
      <View style={[styles.content, styles.progressContent]}>
        <AppText variant="bookTitle" numberOfLines={1}>
          {title}
        </AppText>
        <ProgressLine fraction={fraction} caption={caption} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: ROW_HEIGHT / 2,
  },
  content: { flex: 1 },
  progressContent: { paddingHorizontal: 2 },
  progressLine: { minHeight: 11, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
