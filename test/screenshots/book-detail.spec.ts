import {
  createEpubFile,
  createGbkNovelFile,
  createNovelFile,
  LONGEST_TITLE,
} from '../support/bookFiles';
import { test } from '../support/PhoneScreens';

test.beforeEach(({ simulator }) => simulator.openPage());

test('Book Detail and its sheets', async ({ screens }) => {
  await screens.importBook(createNovelFile('Moby-Dick', 135, { author: 'Herman Melville' }));
  await screens.captureScreen('book-detail');
  await screens.selectOption('None');
  await screens.captureScreen('book-detail-none');

  await screens.pressButton('Rename Moby-Dick');
  await screens.captureScreen('book-rename');
  await screens.pressButton('Cancel');

  await screens.pressButton('Book options');
  await screens.captureScreen('book-options');
  await screens.pressButton('Delete book');
  await screens.captureScreen('book-delete');
});

test('range and search in 2,000 chapters', async ({ screens, simulator }) => {
  await screens.importBook(createNovelFile('The Thousand Nights', 2_000));
  await screens.selectOption('Range…');
  await screens.getTextBox('From').fill('1200');
  await screens.getTextBox('To').fill('2500');
  await screens.captureScreen('book-range-invalid');
  await screens.getTextBox('To').fill('1250');
  await screens.captureScreen('book-range');
  await screens.pressButton('Select 51 chapters');
  await screens.captureScreen('book-detail-2000-chapters', 'Chapter 1201.');

  await screens.pressButton('Search chapters');
  await simulator.phone.getByRole('searchbox').fill('winter');
  await screens.captureScreen('book-search');
  await simulator.phone.getByRole('searchbox').fill('whale');
  await screens.captureScreen('book-search-empty');
});

test('80-character title', async ({ screens }) => {
  await screens.importBook(createNovelFile(LONGEST_TITLE, 20, { author: 'Daniel Defoe' }));
  await screens.captureScreen('book-detail-long-title');
});

test('EPUB cover', async ({ screens }) => {
  await screens.importBook(createEpubFile());
  await screens.captureScreen('book-detail-epub');
});

test('encoding picker', async ({ screens }) => {
  await screens.importBook(createGbkNovelFile('江上夜行', 10));
  await screens.pressButton('Book options');
  await screens.pressButton(/Text encoding/);
  await screens.captureScreen('book-encoding', 'Big5');
});

test('preview', async ({ screens }) => {
  await screens.importBook(createNovelFile('Moby-Dick', 135, { author: 'Herman Melville' }));
  await screens.pressButton(/Preview Chapter 2\./);
  await screens.captureScreen('book-preview-text');
  await screens.selectOption('On watch');
  await screens.selectOption('Forerunner 265');
  await screens.captureScreen('book-preview-typical-screen');
  await screens.selectOption('Apple Watch');
  await screens.pressButton('Next page');
  await screens.captureScreen('book-preview-apple-watch');
});

test('unreadable book', async ({ screens, simulator }) => {
  await screens.importBook(createNovelFile('Emma', 3));
  await simulator.breakStorage('get');
  await screens.pressButton(/Preview Chapter 1\./);
  await screens.captureScreen('book-read-failure', 'This book couldn’t be read');
});

test('deleted book', async ({ screens, simulator }) => {
  await simulator.openPage('/books/deleted');
  await screens.captureScreen('book-deleted');
});
