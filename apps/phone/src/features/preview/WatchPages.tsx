import {
  getRangeLength,
  MAX_PART_CHAR_COUNT,
  type ReadingPrefs,
  type TextRange,
} from '@reader/protocol';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Pager } from '../../ui/Pager';
import { spacing } from '../../ui/tokens';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { useTextReader } from '../chapters/text/useTextReader';
import { BookReadState } from '../library/BookReadState';
import { useRuntime } from '../shell/RuntimeContext';
import { createPreviewLayout, type PreviewWatch } from './createPreviewLayout';
import { type PreviewPage, readPreviewPage } from './readPreviewPage';
import { WatchPreview } from './WatchPreview';

const MAX_WATCH_SIZE = 280;
const MIN_WATCH_SIZE = 180;

interface WatchPagesProps {
  bookId: string;
  chapter: TextRange;
  watch: PreviewWatch;
  prefs: ReadingPrefs;
}

/** Turns the pages of a chapter on a watch. Give it a new `key` when any prop changes. */
export function WatchPages({ bookId, chapter, watch, prefs }: WatchPagesProps): ReactNode {
  const { t } = useTranslation('preview');
  const transport = useRuntime().transports[watch.family];
  const readText = useTextReader(bookId);
  const [watchSize, setWatchSize] = useState(MAX_WATCH_SIZE);
  const [previousPages, setPreviousPages] = useState<PreviewPage[]>([]);
  const pageState = useAsyncValue(
    useCallback(async () => {
      const encoder = watch.watchInfo && transport?.createPayloadEncoder(watch.watchInfo, prefs);
      const maxPartCharCount = encoder?.maxPartCharCount ?? MAX_PART_CHAR_COUNT;
      const layout = createPreviewLayout(watch, prefs);
      return readPreviewPage({ chapter, layout, maxPartCharCount, readText }, previousPages.at(-1));
    }, [watch, transport, prefs, chapter, readText, previousPages]),
  );
  const page = pageState.value;
  if (!page) return <BookReadState {...pageState} />;

  const hasNextPage = page.endOffset < chapter.endOffset;
  const showNextPage = (): void => {
    if (hasNextPage && !pageState.isLoading) setPreviousPages([...previousPages, page]);
  };
  return (
    <View style={styles.container}>
      <View
        onLayout={({ nativeEvent }) => setWatchSize(nativeEvent.layout.height)}
        style={styles.watch}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={showNextPage}
          style={StyleSheet.absoluteFill}
        >
          <WatchPreview
            family={watch.family}
            watchInfo={watch.watchInfo}
            prefs={prefs}
            text={page.remainingText}
            size={watchSize}
            chapterFraction={(page.endOffset - chapter.startOffset) / getRangeLength(chapter)}
          />
        </Pressable>
      </View>
      <Pager
        previousLabel={t('previousPage')}
        nextLabel={t('nextPage')}
        hasPrevious={previousPages.length > 0}
        hasNext={hasNextPage}
        onPrevious={() => setPreviousPages(previousPages.slice(0, -1))}
        onNext={showNextPage}
      >
        <AppText variant="label" isCentered isTabular>
          {t('pageNumber', { pageNumber: previousPages.length + 1 })}
        </AppText>
      </Pager>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: MAX_WATCH_SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  watch: { flexGrow: 1, minHeight: MIN_WATCH_SIZE, maxHeight: MAX_WATCH_SIZE },
});
