import {
  createEpubFile,
  createGbkNovelFile,
  createNovelFile,
  LONGEST_TITLE,
} from '../support/bookFiles';
import { test } from '../support/BookScreens';

const UNDO_PERIOD_MS = 8_000;

test('empty library', async ({ books }) => {
  await books.captureScreen('library-empty');
});

test('books, sort, search and deletion', async ({ books, simulator }) => {
  await books.importBooks([
    createNovelFile(LONGEST_TITLE, 20, 'Daniel Defoe'),
    createGbkNovelFile('江上夜行', 100),
    createEpubFile(),
    createNovelFile('Pride and Prejudice', 61, 'Jane Austen'),
    createNovelFile('Moby-Dick', 135, 'Herman Melville'),
  ]);
  await books.captureScreen('library');

  await books.getButton(/Sort by/).click();
  await books.captureScreen('library-sort');
  await books.getRadio('Title').click();

  await books.getButton('Search your library').click();
  await simulator.phone.getByRole('searchbox').fill('and');
  await books.captureScreen('library-search');
  await simulator.phone.getByRole('searchbox').fill('Ulysses');
  await books.captureScreen('library-search-empty');
  await books.getButton('Done').click();

  await books.swipeBookLeft(/Pride and Prejudice/);
  await books.captureScreen('library-swipe');
  await books.dropTimers(UNDO_PERIOD_MS);
  await books.getButton('Delete Pride and Prejudice').click();
  await books.captureScreen('library-undo');
});

test('books on watches', async ({ books, simulator }) => {
  await books.grantLifetimePlan();
  await books.importBook(createNovelFile('Pride and Prejudice', 6, 'Jane Austen'));
  await books.sendToWatch('Apple Watch');
  for (const name of ['Edit chapters', 'Merge with next', 'Save'])
    await books.getButton(name).click();
  await books.expectText('Apple Watch · Outdated');
  await books.captureScreen('book-detail-outdated');
  await books.goBack();

  await books.importBook(createNovelFile('Moby-Dick', 35, 'Herman Melville'));
  await books.sendToWatch('Apple Watch');
  await books.getRadio('Range…').click();
  await books.getTextBox('To').fill('3');
  await books.getButton('Select 3 chapters').click();
  await books.sendToWatch('Forerunner 265');
  await books.readOnGarmin('Moby-Dick');
  await simulator.page.reload();
  await books.expectText('Reading now');
  await books.captureScreen('book-detail-on-watch');

  await books.getButton(/Preview Chapter 2\./).click();
  await books.getRadio('On watch').click();
  await books.captureScreen('book-preview-garmin');
  await books.goBack();
  await books.goBack();
  await books.captureScreen('library-reading');

  await simulator.setCondition('Garmin', 'Slow link', true);
  await books.importBook(createNovelFile('Candide', 30, 'Voltaire'));
  await books.getRadio('All').click();
  await books.startTransfer('Forerunner 265');
  await books.getButton('Minimize').click();
  await books.goBack();
  await books.expectText('Sending to Forerunner 265');
  await books.captureScreen('library-sending');

  await simulator.setCondition('Garmin', 'Storage full', true);
  await books.expectText('Forerunner 265 · Stopped');
  await books.captureScreen('library-sending-stopped');
});
