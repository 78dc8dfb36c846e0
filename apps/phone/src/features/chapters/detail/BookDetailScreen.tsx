import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Screen, ScreenFooter } from '../../../ui/Screen';
import { Separator } from '../../../ui/Separator';
import { useLibrary } from '../../library/LibraryContext';
import { ChapterSearch } from '../ChapterSearch';
import type { IndexedChapter } from '../searchChapters';
import { type ChaptersProps, withRouteChapters } from '../withRouteChapters';
import { ChapterBrowser } from './ChapterBrowser';
import { ChapterRow } from './ChapterRow';
import { SendButton } from './SendButton';
import { useWatchChapters } from './useWatchChapters';

function BookDetail({ book, chapters }: ChaptersProps): ReactNode {
  const selection = useLibrary().getChapterSelection(book.id);
  const { statuses, readingChapterIndex, candidates } = useWatchChapters({ book, chapters });
  const [isSearching, setIsSearching] = useState(false);

  useLayoutEffect(() => selection.updateCandidates(candidates), [selection, candidates]);

  const renderChapter: ListRenderItem<IndexedChapter> = ({ item: { chapter, index } }) => (
    <ChapterRow
      bookId={book.id}
      chapter={chapter}
      index={index}
      mark={index === readingChapterIndex ? 'reading' : statuses?.get(chapter.id)}
    />
  );
  return (
    <Screen>
      {isSearching ? (
        <ChapterSearch
          chapters={chapters}
          renderChapter={renderChapter}
          onClose={() => setIsSearching(false)}
        />
      ) : (
        <ChapterBrowser
          book={book}
          chapters={chapters}
          candidates={candidates}
          renderChapter={renderChapter}
          onSearch={() => setIsSearching(true)}
        />
      )}
      <Separator />
      <ScreenFooter>
        <SendButton book={book} chapters={chapters} />
      </ScreenFooter>
    </Screen>
  );
}

export const BookDetailScreen = withRouteChapters(BookDetail);
