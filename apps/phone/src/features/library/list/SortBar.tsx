import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { MIN_TARGET_SIZE, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import type { LibrarySort } from './arrangeBooks';

export function SortBar({ bookCount, sort }: { bookCount: number; sort: LibrarySort }): ReactNode {
  const { t } = useTranslation('library');
  const order = t(`sort.orders.${sort}`);
  return (
    <View style={styles.bar}>
      <AppText variant="captionLabel" color="secondaryText">
        {t('bookCount', { count: bookCount })}
      </AppText>
      <Touchable
        aria-label={t('sort.button', { order })}
        onPress={() => router.navigate('/books/sort')}
        style={styles.button}
      >
        <AppText variant="captionLabel" color="accent">
          {order}
        </AppText>
        <Icon icon={ChevronDown} size={16} color="accent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
  },
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
  },
});
