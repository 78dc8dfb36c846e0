import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatBytes } from '../../../i18n/formatQuantities';
import type { Book } from '../../../storage/rows/book';
import { AppText } from '../../../ui/AppText';
import { COVER_ASPECT_RATIO } from '../../../ui/cover/coverPatterns';
import { Separator } from '../../../ui/Separator';
import { spacing, useColors } from '../../../ui/tokens';
import { CopyBadges } from '../badges/CopyBadges';
import type { WatchSummary } from '../badges/summarizeWatches';
import { TransferLink } from '../badges/TransferLink';
import { BookCover } from '../BookCover';
import { SwipeToDelete } from '../deletion/SwipeToDelete';
import { useLibrary } from '../LibraryContext';

const COVER_WIDTH = 66;
const ROW_PADDING = 14;

interface BookRowProps {
  book: Book;
  watchSummary: WatchSummary;
}

function BookDescription({ book, watchSummary }: BookRowProps): ReactNode {
  const { t } = useTranslation('common');
  const chapterCount = t('chapterCount', { count: book.chapterCount });
  return (
    <>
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
    </>
  );
}

export const BookRow = memo(function BookRow({ book, watchSummary }: BookRowProps): ReactNode {
  const { t } = useTranslation('library');
  const { bookDeletion } = useLibrary();
  const { fill } = useColors();
  const deleteBook = (): void => bookDeletion.scheduleDeletion(book);
  return (
    // The key keeps a recycled row from inheriting another book's swipe position.
    <SwipeToDelete key={book.id} title={book.title} onDelete={deleteBook}>
      {(isRevealed) => (
        <View style={styles.row}>
          <Pressable
            role="button"
            disabled={isRevealed}
            accessibilityActions={[{ name: 'delete', label: t('deletion.action') }]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') deleteBook();
            }}
            onPress={() => router.navigate(`/books/${book.id}`)}
            onLongPress={() => router.navigate(`/books/${book.id}/options`)}
            style={({ pressed }) => [
              styles.textColumn,
              styles.button,
              pressed && { backgroundColor: fill },
            ]}
          >
            <BookDescription book={book} watchSummary={watchSummary} />
          </Pressable>
          {watchSummary.transfers.map((transfer) => (
            <View key={transfer.id} style={[styles.textColumn, styles.transfer]}>
              <TransferLink transfer={transfer} />
            </View>
          ))}
          <View style={styles.textColumn}>
            <Separator />
          </View>
          <View style={styles.cover}>
            <BookCover book={book} width={COVER_WIDTH} />
          </View>
        </View>
      )}
    </SwipeToDelete>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { minHeight: COVER_WIDTH * COVER_ASPECT_RATIO + 2 * ROW_PADDING },
  // The cover lies over the button, so that it can extend beside a transfer link as well.
  cover: { position: 'absolute', top: ROW_PADDING, left: spacing.gutter, pointerEvents: 'none' },
  button: { flexGrow: 1, justifyContent: 'center', gap: 2, paddingVertical: spacing.md },
  textColumn: {
    paddingLeft: spacing.gutter + COVER_WIDTH + spacing.lg,
    paddingRight: spacing.gutter,
  },
  transfer: { paddingBottom: spacing.md },
});
