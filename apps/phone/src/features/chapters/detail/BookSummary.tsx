import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useIsCompactWidth } from '../../../ui/useIsCompactWidth';
import { CopyBadges } from '../../library/badges/CopyBadges';
import { EMPTY_WATCH_SUMMARY } from '../../library/badges/summarizeWatches';
import { TransferLink } from '../../library/badges/TransferLink';
import { useWatchSummaries } from '../../library/badges/useWatchSummaries';
import { BookCover } from '../../library/BookCover';
import type { BookProps } from '../../library/withRouteBook';

/** A longer title gets the smaller font. */
const MAX_LARGE_TITLE_LENGTH = 30;

/** Everything above the chapter list. */
export const BookSummary = memo(function BookSummary({ book }: BookProps): ReactNode {
  const { t } = useTranslation(['bookDetail', 'common']);
  const { id, title, author, chapterCount } = book;
  const { copies, transfers } = useWatchSummaries().get(id) ?? EMPTY_WATCH_SUMMARY;
  const isCompact = useIsCompactWidth();
  return (
    <View style={styles.summary}>
      <View style={styles.book}>
        <BookCover book={book} width={isCompact ? 80 : 104} />
        <View style={styles.text}>
          <Touchable
            aria-label={t('renameTitle', { title })}
            hitSlop={spacing.md}
            onPress={() => router.navigate(`/books/${id}/rename`)}
            style={styles.titleButton}
          >
            <AppText
              variant={isCompact || title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'title'}
              style={styles.title}
            >
              {title}
            </AppText>
            <Icon icon={Pencil} size={15} color="secondaryText" />
          </Touchable>
          {author !== null && (
            <AppText color="secondaryText" numberOfLines={2}>
              {author}
            </AppText>
          )}
          <AppText variant="caption" color="secondaryText">
            {t('common:chapterCount', { count: chapterCount })} ·{' '}
            {t('wordCount', { count: book.wordCount })}
          </AppText>
          <CopyBadges copies={copies} chapterCount={chapterCount} />
        </View>
      </View>
      {transfers.map((transfer) => (
        <TransferLink key={transfer.id} transfer={transfer} />
      ))}
      <View style={styles.heading}>
        <AppText role="heading" variant="headline">
          {t('chapters')}
        </AppText>
        <Button
          label={t('editChapters')}
          variant="text"
          onPress={() => router.navigate(`/books/${id}/edit`)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  book: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xs },
  titleButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
