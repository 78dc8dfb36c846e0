import { getCoverColor } from '@reader/common/src/design/coverColors';
import { BOOK_FONT_METRICS } from '@reader/common/src/page/bookFont';
import { formatPercent } from '@reader/common/src/page/ProgressBar';
import { measureText } from '@reader/pagination';
import type { WatchBook } from '@reader/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { ProgressLine, Row } from '../../ui/rows';
import { colors, typography } from '../../ui/theme';
import { getBookFraction } from '../reading/progress';

export const BOOK_CARD_HEIGHT = 98;
/** A title up to this fraction of the screen's width fits on one line at display size. */
const MAX_DISPLAY_TITLE_WIDTH = 0.58;

interface BookCardProps {
  book: WatchBook;
  onPress: () => void;
  onLongPress: () => void;
}

function getReadingStatus(book: WatchBook): 'startReading' | 'continueReading' | 'finished' {
  if (book.positionUpdatedAt === 0) return 'startReading';
  return book.readingOffset < book.charCount ? 'continueReading' : 'finished';
}

/** The most recently read book, in its cover color. */
export function BookCard({ book, ...handlers }: BookCardProps): ReactElement {
  const { t } = useTranslation('wear');
  const { screen } = useServices();
  const fraction = getBookFraction(book);
  const titleWidth = measureText(book.title, BOOK_FONT_METRICS, typography.bookDisplay.fontSize);
  const isTitleShort = titleWidth <= screen.width * MAX_DISPLAY_TITLE_WIDTH;

  return (
    <View style={[styles.card, screen.shape === 'round' && styles.roundCard]}>
      <Row backgroundColor={getCoverColor(book.id)} {...handlers}>
        <View style={styles.content}>
          <AppText variant="caption" color={colors.onCover} numberOfLines={1}>
            {t(`bookshelf.${getReadingStatus(book)}`)}
          </AppText>
          <AppText
            variant={isTitleShort ? 'bookDisplay' : 'bookHeading'}
            color={colors.onCover}
            numberOfLines={isTitleShort ? 1 : 2}
            allowFontScaling={!isTitleShort}
          >
            {book.title}
          </AppText>
          <ProgressLine
            fraction={fraction}
            caption={formatPercent(fraction)}
            color={colors.onCover}
          />
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginTop: 4 },
  roundCard: { marginHorizontal: '5.5%' },
  content: { flex: 1, gap: 2 },
});
