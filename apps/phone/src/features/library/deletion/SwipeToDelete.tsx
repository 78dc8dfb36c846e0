import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { spacing, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

interface SwipeToDeleteProps {
  title: string;
  onDelete: () => void;
  /** The row must ignore presses while `isRevealed`, or the end of a swipe would count as one. */
  children: (isRevealed: boolean) => ReactNode;
}

/** Reveals a Delete button behind a row that is swiped to the left. */
export function SwipeToDelete({ title, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation('library');
  const colors = useColors();
  // A screen reader must not reach the button while the row covers it.
  const [isRevealed, setIsRevealed] = useState(false);

  const action = (
    <View style={styles.action}>
      {isRevealed && (
        <Touchable
          aria-label={t('deletion.actionForBook', { title })}
          onPress={onDelete}
          style={[styles.button, { backgroundColor: colors.destructive }]}
        >
          <Icon icon={Trash} color="background" />
          <AppText variant="captionLabel" color="background">
            {t('deletion.action')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={() => action}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 96 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
