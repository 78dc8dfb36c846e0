import type { WatchBook } from '@reader/protocol';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useReaderState, useRuntime } from '../../runtime/RuntimeContext';
import { selectBookRecord } from '../../storage/ReaderStore';
import { ListScreen } from '../../ui/ListScreen';
import { LoadErrorScreen } from '../../ui/LoadErrorScreen';
import { Screen } from '../../ui/Screen';
import { ROW_HEIGHT } from '../../ui/theme';
import { useAsyncResource } from '../../ui/useAsyncResource';
import { buildContents, type ContentsEntry } from './buildContents';
import { ContentsRow } from './ContentsRow';

const GAP_HEIGHT = 38;

function getEntryKey({ type, offset }: ContentsEntry): string {
  return `${type}-${offset}`;
}

export function ContentsScreen({ book }: { book: WatchBook }): ReactElement {
  const { t } = useTranslation('wear');
  const { library } = useRuntime().receiver;
  const record = useReaderState((state) => selectBookRecord(state, book.id));
  const loadChapters = useCallback(() => library.loadChapters(book.id), [library, book]);
  const { value: chapters, hasFailed, retryLoad } = useAsyncResource(loadChapters);

  const list = useMemo(() => {
    if (!chapters) return null;
    const entries = buildContents(book, chapters, record);
    const currentEntry = entries.find((entry) => entry.type === 'chapter' && entry.isCurrent);
    return {
      initialKey: currentEntry && getEntryKey(currentEntry),
      items: entries.map((entry) => ({
        key: getEntryKey(entry),
        height: entry.type === 'gap' ? GAP_HEIGHT : ROW_HEIGHT,
        renderContent: () => <ContentsRow bookId={book.id} entry={entry} />,
      })),
    };
  }, [book, chapters, record]);

  if (hasFailed) return <LoadErrorScreen onRetry={retryLoad} />;
  return list ? <ListScreen title={t('contents.title')} {...list} /> : <Screen />;
}
