import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { spacing } from './tokens';

interface PagerProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onPrevious: () => void;
  onNext: () => void;
  /** Describes the current item. */
  children: ReactNode;
}

export function Pager(props: PagerProps): ReactNode {
  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        tone="neutral"
        label={props.previousLabel}
        isDisabled={!props.hasPrevious}
        onPress={props.onPrevious}
      />
      <View aria-live="polite" style={styles.current}>
        {props.children}
      </View>
      <IconButton
        icon={ChevronRight}
        tone="neutral"
        label={props.nextLabel}
        isDisabled={!props.hasNext}
        onPress={props.onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  current: { flex: 1 },
});
