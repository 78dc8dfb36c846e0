import { testEachVariant } from './wear-variants';

const LONG_TITLE =
  'The Life and Strange Surprising Voyages of a Lighthouse Keeper, Told by Herself';

testEachVariant('bookshelf', async ({ watch, text, book, launchReader, captureScreen }) => {
  await launchReader();
  await captureScreen('bookshelf-empty');

  const longBook = { ...book, bookId: 'b7', title: LONG_TITLE };
  await launchReader({ books: [longBook] });
  await captureScreen('bookshelf-long-title');

  const otherBook = { ...book, bookId: 'b8', title: 'A Winter in the Hills' };
  await launchReader({ books: [{ ...book, readingOffset: 4_000 }, otherBook, longBook] });
  await captureScreen('bookshelf');
  await watch.rotateCrown(10);
  await captureScreen('bookshelf-end');
  await watch.pressButton(text.bookshelf.deleteBooks);
  await captureScreen('bookshelf-delete-list');
  await watch.pressButton(LONG_TITLE);
  await captureScreen('bookshelf-delete-confirmation');
});

testEachVariant('receiving', async ({ watch, book, launchReader, captureScreen }) => {
  await launchReader({ books: [{ ...book, readingOffset: 4_000 }] });
  const transfer = {
    bookId: 'b8',
    title: 'A Winter in the Hills',
    chapterTitle: '',
    fraction: 0.08,
  };
  await watch.setIncomingTransfer({
    ...transfer,
    bookId: book.bookId,
    title: book.title,
    fraction: 0.52,
  });
  await captureScreen('receiving-readable');
  await watch.setIncomingTransfer(transfer);
  await captureScreen('receiving');
  await watch.pressBack();
  await captureScreen('bookshelf-arriving');
});
