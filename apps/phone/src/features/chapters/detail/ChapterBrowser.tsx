import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { Separator } from '../../../ui/Separator';
import { useLibrary } from '../../library/LibraryContext';
import { BookOptionsButton } from '../../library/options/BookOptionsButton';
import { SearchableChapterList } from '../SearchableChapterList';
import type { IndexedChapter } from '../searchChapters';
import { SELECTION_BAR_HEIGHT } from '../selection/SelectionBar';
import type { ChaptersProps } from '../withRouteChapters';
import { BookSummary } from './BookSummary';
import { useScrollToSelection } from './useScrollToSelection';

interface ChapterBrowserProps extends ChaptersProps {
  selectionBar: ReactNode;
  renderChapter: ListRenderItem<IndexedChapter>;
}

/** The book's summary and all chapters. The selection bar stays when the summary scrolls away. */
export function ChapterBrowser(props: ChapterBrowserProps): ReactNode {
  const { book, chapters, selectionBar, renderChapter } = props;
  const listRef = useScrollToSelection(useLibrary().getChapterSelection(book.id), chapters);
  const [summaryHeight, setSummaryHeight] = useState(Infinity);
  const [isPinned, setIsPinned] = useState(false);

  const listHeader = (
    <>
      <View onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}>
        <BookSummary book={book} />
      </View>
      <View style={styles.barSlot}>{!isPinned && selectionBar}</View>
    </>
  );
  return (
    <>
      <ScreenHeader title={isPinned ? book.title : undefined}>
        <BookOptionsButton bookId={book.id} />
      </ScreenHeader>
      <View style={styles.body}>
        {isPinned && (
          <View style={styles.pinnedBar}>
            {selectionBar}
            <Separator />
          </View>
        )}
        <SearchableChapterList
          ref={listRef}
          chapters={chapters}
          query=""
          renderItem={renderChapter}
          ListHeaderComponent={listHeader}
          onScroll={({ nativeEvent }) => setIsPinned(nativeEvent.contentOffset.y > summaryHeight)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  barSlot: { height: SELECTION_BAR_HEIGHT },
  pinnedBar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
