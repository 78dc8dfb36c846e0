import type { ListRenderItem } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { Separator } from '../../../ui/Separator';
import { useLibrary } from '../../library/LibraryContext';
import { BookOptionsButton } from '../../library/options/BookOptionsButton';
import { SearchableChapterList } from '../SearchableChapterList';
import type { IndexedChapter } from '../searchChapters';
import type { SelectionCandidates } from '../selection/ChapterSelection';
import { SELECTION_BAR_HEIGHT, SelectionBar } from '../selection/SelectionBar';
import type { ChaptersProps } from '../withRouteChapters';
import { BookSummary } from './BookSummary';
import { useScrollToSelection } from './useScrollToSelection';

interface ChapterBrowserProps extends ChaptersProps {
  candidates: SelectionCandidates;
  renderChapter: ListRenderItem<IndexedChapter>;
  onSearch: () => void;
}

/** The book's summary and all chapters. The selection bar stays when the summary scrolls away. */
export function ChapterBrowser(props: ChapterBrowserProps): ReactNode {
  const { book, chapters, candidates, renderChapter, onSearch } = props;
  const { t } = useTranslation('bookDetail');
  const listRef = useScrollToSelection(useLibrary().getChapterSelection(book.id), chapters);
  const [summaryHeight, setSummaryHeight] = useState(Infinity);
  const [isPinned, setIsPinned] = useState(false);

  const selectionBar = <SelectionBar bookId={book.id} candidates={candidates} />;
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
        <IconButton icon={Search} label={t('search')} onPress={onSearch} />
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
