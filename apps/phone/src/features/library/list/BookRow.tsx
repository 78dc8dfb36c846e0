import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { formatBytes } from '../../../i18n/formatQuantities';
import type { Book } from '../../../storage/rows/book';
import { AppText } from '../../../ui/AppText';
import { Separator } from '../../../ui/Separator';
import { spacing, useColors } from '../../../ui/tokens';
import { CopyBadges } from '../badges/CopyBadges';
import type { WatchSummary } from '../badges/summarizeWatches';
import { TransferLink } from '../badges/TransferLink';
import { BookCover } from '../BookCover';
import { SwipeToDelete } from '../deletion/SwipeToDelete';
import { useLibrary } from '../LibraryContext';

const COVER_WIDTH = 64;

interface BookRowProps {
  book: Book;
  watchSummary: WatchSummary;
}

export const BookRow = memo(function BookRow({ book, watchSummary }: BookRowProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { bookDeletion } = useLibrary();
  const { fill } = useColors();
  const chapterCount = t('common:chapterCount', { count: book.chapterCount });
  const deleteBook = (): void => bookDeletion.scheduleDeletion(book);
  return (
    // The key keeps a recycled row from inheriting another book's swipe position.
    <SwipeToDelete key={book.id} title={book.title} onDelete={deleteBook}>
      <Pressable
        role="button"
        accessibilityActions={[{ name: 'delete', label: t('deletion.action') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') deleteBook();
        }}
        onPress={() => router.navigate(`/books/${book.id}`)}
        onLongPress={() => router.navigate(`/books/${book.id}/options`)}
        style={({ pressed }) => [styles.row, pressed && { backgroundColor: fill }]}
      >
        <BookCover book={book} width={COVER_WIDTH} />
        <View style={styles.text}>
          <AppText variant="headline" numberOfLines={2}>
            {book.title}
          </AppText>
          {book.author !== null && (
            <AppText variant="caption" numberOfLines={1}>
              {book.author}
            </AppText>
          )}
          <AppText variant="caption" color="secondaryText">
            {chapterCount} · {formatBytes(book.sourceSizeBytes)}
          </AppText>
          <CopyBadges copies={watchSummary.copies} chapterCount={book.chapterCount} />
        </View>
      </Pressable>
      {watchSummary.transfers.map((transfer) => (
        <View key={transfer.id} style={[styles.textColumn, styles.transfer]}>
          <TransferLink transfer={transfer} />
        </View>
      ))}
    </SwipeToDelete>
  );
}, isEqual);

export function BookRowSeparator(): ReactNode {
  return (
    <View style={styles.textColumn}>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md + 2,
  },
  text: { flex: 1, gap: 2 },
  textColumn: {
    paddingLeft: spacing.gutter + COVER_WIDTH + spacing.lg,
    paddingRight: spacing.gutter,
  },
  transfer: { paddingBottom: spacing.md },
});
