import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { CheckCircle } from './CheckCircle';
import { Icon } from './Icon';
import { type ColorName, spacing, type typography } from './tokens';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleVariant?: keyof typeof typography;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Secondary text before the trailing element. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron or check circle of a pressable row; null removes it. */
  trailing?: ReactNode;
  /** Makes a pressable row a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

function Trailing({ trailing, isSelected, onPress }: ListRowProps): ReactNode {
  if (trailing !== undefined || !onPress) return trailing;
  if (isSelected !== undefined) return <CheckCircle isChecked={isSelected} />;
  return <Icon icon={ChevronRight} size={18} color="secondaryText" />;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleColor, subtitle, subtitleColor = 'secondaryText', value, leading } = props;
  const { titleVariant, isSelected, isDisabled, onPress } = props;
  const content = (
    <>
      {leading !== undefined && <View style={styles.leading}>{leading}</View>}
      <View style={styles.text}>
        <AppText variant={titleVariant} color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="secondaryText" isTabular style={styles.value}>
          {value}
        </AppText>
      )}
      <Trailing {...props} />
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  leading: { paddingVertical: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.md },
  value: { maxWidth: '55%', textAlign: 'right' },
});
