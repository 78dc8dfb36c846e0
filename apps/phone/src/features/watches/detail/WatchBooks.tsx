import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows } from '../../../storage/databaseHooks';
import type { Book } from '../../../storage/rows/book';
import type { Watch } from '../../../storage/rows/watch';
import type { WatchCopy } from '../../../storage/rows/watchCopy';
import { Group } from '../../../ui/Group';
import { ListRow } from '../../../ui/ListRow';
import { BookCover } from '../../library/BookCover';
import { useRuntime } from '../../shell/RuntimeContext';

function CopyRow({ book, copy }: { book: Book; copy: WatchCopy }): ReactNode {
  const { t } = useTranslation('watches', { keyPrefix: 'detail' });
  const { savedChapterCount, position, isOutdated } = copy;
  const facts = compact([
    t('savedChapters', { savedCount: savedChapterCount, count: book.chapterCount }),
    position && t('percentRead', { percent: Math.floor((position.offset / book.charCount) * 100) }),
    isOutdated && t('outdated'),
  ]);
  return (
    <ListRow
      leading={<BookCover book={book} width={34} />}
      title={book.title}
      titleVariant="chapterTitle"
      subtitle={facts.join(' · ')}
      subtitleColor={isOutdated ? 'warning' : undefined}
      onPress={() => router.navigate(`/books/${book.id}`)}
    />
  );
}

export function WatchBooks({ watch }: { watch: Watch }): ReactNode {
  const { t } = useTranslation('watches', { keyPrefix: 'detail' });
  const { database } = useRuntime();
  const booksById = new Map(useRows(database.books).map((book) => [book.id, book]));
  const copyRows = useRows(database.watchCopies).flatMap((copy) => {
    const book = booksById.get(copy.bookId);
    return book && copy.watchId === watch.id
      ? [<CopyRow key={copy.id} book={book} copy={copy} />]
      : [];
  });
  const otherBookCount = watch.info?.bookIds.filter((id) => !booksById.has(id)).length ?? 0;

  if (copyRows.length + otherBookCount === 0) {
    return (
      <Group title={t('books')}>
        <ListRow
          title={t('noBooks')}
          subtitle={t('chooseBook')}
          onPress={() => router.dismissTo('/')}
        />
      </Group>
    );
  }
  return (
    <Group title={t('books')} footer={t('booksFooter')}>
      {copyRows}
      {otherBookCount > 0 && (
        <ListRow title={t('otherBooks', { count: otherBookCount })} titleColor="secondaryText" />
      )}
    </Group>
  );
}
