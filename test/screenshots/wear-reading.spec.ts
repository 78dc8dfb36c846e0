import { testEachVariant } from './wear-variants';

testEachVariant('pages', async ({ watch, text, book, launchReader, captureScreen }) => {
  await launchReader({ books: [book], readerState: { hasSeenGestureHint: false } });
  await watch.pressButton(book.title);
  await captureScreen('page-hint');
  await watch.pressButton(text.hint.dismiss);
  await captureScreen('page-chapter-start');
  await watch.pressButton(text.reader.nextPage);
  await watch.holdButton(text.reader.nextPage);
  await captureScreen('page-bookmarked');

  const openBook = {
    books: [{ ...book, readingOffset: 150 }],
    readerState: { openBookId: book.bookId },
  };
  const prefsByName = {
    'page-size-12': { fontSize: 12 },
    'page-size-32': { fontSize: 32 },
    'page-sepia': { theme: 'sepia' },
    'page-dimmed': { brightness: 0.4, lineSpacing: 1 },
  } as const;
  for (const [name, prefs] of Object.entries(prefsByName)) {
    await launchReader({ ...openBook, prefs });
    await captureScreen(name);
  }
  await launchReader({
    ...openBook,
    prefs: { theme: 'light' },
    readerState: { ...openBook.readerState, pageShape: 'square' },
  });
  await captureScreen('page-light-square');
});

testEachVariant('auto-paging', async ({ watch, text, book, launchReader, captureScreen }) => {
  await launchReader({
    books: [{ ...book, readingOffset: 150 }],
    readerState: { openBookId: book.bookId },
  });
  await watch.pressButton(text.reader.menu);
  await watch.pressButton(text.autoPaging.title);
  await captureScreen('auto-paging');
  await watch.pressButton('10');
  await captureScreen('auto-paging-interval');
  await watch.pressBack();
  await watch.selectOption(text.autoPaging.modes.page);
  await watch.page.waitForTimeout(2_500);
  await captureScreen('auto-paging-countdown');
  await watch.rotateCrown(1);
  await captureScreen('auto-paging-paused');
  await watch.pressButton(text.reader.menu);
  await watch.pressButton(text.autoPaging.title);
  await watch.selectOption(text.autoPaging.modes.scroll);
  await watch.page.waitForTimeout(2_000);
  await captureScreen('auto-paging-scroll');
});

testEachVariant('notices', async ({ watch, text, book, launchReader, captureScreen }) => {
  const readerState = { openBookId: book.bookId };
  const bookEnd = book.chapterTexts.join('').length;
  const chapterEnd = book.chapterTexts.slice(0, 1).join('').length;
  await launchReader({ books: [{ ...book, readingOffset: bookEnd }], readerState });
  await captureScreen('notice-end');
  await launchReader({
    books: [{ ...book, sentIndexes: [0], readingOffset: chapterEnd }],
    readerState,
  });
  await captureScreen('notice-missing-chapter');
  await launchReader({
    books: [{ ...book, sentIndexes: [0, 3], readingOffset: chapterEnd }],
    readerState,
  });
  await captureScreen('notice-skipped-chapters');
  await watch.pressButton(text.reader.menu);
  await watch.pressButton(text.contents.title);
  await captureScreen('contents-partial');

  await launchReader({ books: [book], readerState });
  await watch.page.evaluate(() => (window.testWatch.fileStore.capacityBytes = 0));
  await watch.rotateCrown(1);
  await captureScreen('notice-storage-full');

  await launchReader({ books: [book] });
  await watch.page.evaluate(() => {
    window.testWatch.fileStore.readBytes = () => Promise.reject(new Error('I/O error'));
  });
  await watch.pressButton(book.title);
  await captureScreen('notice-read-error');
});

testEachVariant('contents', async ({ watch, text, book, launchReader, captureScreen }) => {
  const readingOffset = book.chapterTexts.slice(0, 3).join('').length - 1;
  await launchReader({
    books: [{ ...book, readingOffset }],
    readerState: { openBookId: book.bookId },
  });
  await watch.rotateCrown(6);
  await watch.holdButton(text.reader.nextPage);
  await watch.pressButton(text.reader.menu);
  await watch.screen.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen('menu');
  await watch.pressButton(text.contents.title);
  await captureScreen('contents');
  await watch.rotateCrown(1);
  await captureScreen('contents-bookmark');
  await watch.pressButton(text.contents.removeBookmark);
  await captureScreen('contents-remove-bookmark');
});

testEachVariant('settings', async ({ watch, text, book, screen, launchReader, captureScreen }) => {
  await launchReader({
    books: [{ ...book, readingOffset: 150 }],
    readerState: { openBookId: book.bookId },
  });
  await watch.pressButton(text.reader.menu);
  await watch.pressButton(text.settings.title);
  await captureScreen('settings');

  const labelsByName = {
    'settings-font-size': text.settings.fontSize,
    'settings-line-spacing': text.settings.lineSpacing,
    'settings-brightness': text.settings.brightness,
    ...(screen.shape === 'round' && { 'settings-page-shape': text.settings.pageShape }),
  };
  for (const [name, label] of Object.entries(labelsByName)) {
    await watch.pressButton(label);
    await captureScreen(name);
    await watch.pressBack();
  }
  await watch.rotateCrown(10);
  await captureScreen('settings-end');
  await watch.pressButton(text.settings.theme);
  await watch.selectOption(text.settings.themes.sepia);
  await captureScreen('settings-theme');
});
