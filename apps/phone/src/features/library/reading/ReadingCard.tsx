import { getCoverColor } from '@reader/common/src/design/coverColors';
import { formatPercent } from '@reader/common/src/page/ProgressBar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Book } from '../../../storage/rows/book';
import type { WatchCopy } from '../../../storage/rows/watchCopy';
import { AppText } from '../../../ui/AppText';
import { ProgressBar } from '../../../ui/ProgressBar';
import { radii, spacing, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useIsCompactWidth } from '../../../ui/useIsCompactWidth';
import { useIsDarkMode } from '../../../ui/useIsDarkMode';
import { BookCover } from '../BookCover';

/** The opacity of the cover color over the card's surface. */
const TINT_OPACITY = { light: 0.13, dark: 0.28 };

interface ReadingCardProps {
  book: Book;
  watchName: string;
  position: NonNullable<WatchCopy['position']>;
  /** The action below the progress. */
  children: ReactNode;
}

export function ReadingCard({ book, watchName, position, children }: ReadingCardProps): ReactNode {
  const { t } = useTranslation('library');
  const opacity = useIsDarkMode() ? TINT_OPACITY.dark : TINT_OPACITY.light;
  const coverWidth = useIsCompactWidth() ? 60 : 84;
  const fraction = position.offset / book.charCount;
  const openBook = (): void => router.navigate(`/books/${book.id}`);
  return (
    <View style={[styles.card, { backgroundColor: useColors().surface }]}>
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: getCoverColor(book.id), opacity }]}
      />
      <Touchable aria-hidden tabIndex={-1} onPress={openBook}>
        <BookCover book={book} width={coverWidth} />
      </Touchable>
      <View style={styles.fill}>
        <Touchable onPress={openBook} style={styles.text}>
          <AppText variant="caption" color="secondaryText">
            {t('reading.onWatch', { watchName })}
          </AppText>
          <AppText variant="title" numberOfLines={2} style={styles.title}>
            {book.title}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {position.chapterTitle}
          </AppText>
        </Touchable>
        <View style={styles.progress}>
          <View style={styles.fill}>
            <ProgressBar fraction={fraction} label={t('reading.progress')} />
          </View>
          <AppText aria-hidden variant="caption" color="secondaryText" isTabular>
            {formatPercent(fraction)}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    borderRadius: radii.group + spacing.xs,
    padding: spacing.lg,
  },
  fill: { flex: 1 },
  text: { gap: 2 },
  title: { fontSize: 21, lineHeight: 27 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
});
