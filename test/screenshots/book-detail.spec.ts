import {
  createEpubFile,
  createGbkNovelFile,
  createNovelFile,
  LONGEST_TITLE,
} from '../support/bookFiles';
import { test } from '../support/BookScreens';

test('Book Detail and its sheets', async ({ books }) => {
  await books.importBook(createNovelFile('Moby-Dick', 135, 'Herman Melville'));
  await books.captureScreen('book-detail');
  await books.getRadio('None').click();
  await books.captureScreen('book-detail-none');

  await books.getButton('Rename Moby-Dick').click();
  await books.captureScreen('book-rename');
  await books.getButton('Cancel').click();

  await books.getButton('Book options').click();
  await books.captureScreen('book-options');
  await books.getButton('Delete book').click();
  await books.captureScreen('book-delete');
});

test('range and search in 2,000 chapters', async ({ books, simulator }) => {
  await books.importBook(createNovelFile('The Thousand Nights', 2_000));
  await books.getRadio('Range…').click();
  await books.getTextBox('From').fill('1200');
  await books.getTextBox('To').fill('2500');
  await books.captureScreen('book-range-invalid');
  await books.getTextBox('To').fill('1250');
  await books.captureScreen('book-range');
  await books.getButton('Select 51 chapters').click();
  await books.expectText('Chapter 1201.');
  await books.captureScreen('book-detail-2000-chapters');

  await books.getButton('Search chapters').click();
  await simulator.phone.getByRole('searchbox').fill('winter');
  await books.captureScreen('book-search');
  await simulator.phone.getByRole('searchbox').fill('whale');
  await books.captureScreen('book-search-empty');
});

test('80-character title', async ({ books }) => {
  await books.importBook(createNovelFile(LONGEST_TITLE, 20, 'Daniel Defoe'));
  await books.captureScreen('book-detail-long-title');
});

test('EPUB cover', async ({ books }) => {
  await books.importBook(createEpubFile());
  await books.captureScreen('book-detail-epub');
});

test('encoding picker', async ({ books }) => {
  await books.importBook(createGbkNovelFile('江上夜行', 10));
  await books.getButton('Book options').click();
  await books.getButton(/Text encoding/).click();
  await books.expectText('Big5');
  await books.captureScreen('book-encoding');
});

test('preview', async ({ books }) => {
  await books.importBook(createNovelFile('Moby-Dick', 135, 'Herman Melville'));
  await books.getButton(/Preview Chapter 2\./).click();
  await books.captureScreen('book-preview-text');
  await books.getRadio('On watch').click();
  await books.getRadio('Forerunner 265').click();
  await books.captureScreen('book-preview-typical-screen');
  await books.getRadio('Apple Watch').click();
  await books.getButton('Next page').click();
  await books.captureScreen('book-preview-apple-watch');
});

test('unreadable book', async ({ books, page }) => {
  await books.importBook(createNovelFile('Emma', 3));
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('Disk I/O error');
    };
  });
  await books.getButton(/Preview Chapter 1\./).click();
  await books.expectText('This book couldn’t be read');
  await books.captureScreen('book-read-failure');
});

test('deleted book', async ({ books, simulator }) => {
  await simulator.openPage('/books/deleted');
  await books.captureScreen('book-deleted');
});
