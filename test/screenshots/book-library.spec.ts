import {
  createEpubFile,
  createGbkNovelFile,
  createNovelFile,
  LONGEST_TITLE,
} from '../support/bookFiles';
import { test } from '../support/PhoneScreens';
import type { Simulator } from '../support/simulatorTest';

const UNDO_PERIOD_MS = 8_000;

/** Turns some pages and closes the book, which reports the position to the phone. */
async function readOnGarmin(simulator: Simulator, title: string) {
  const watch = simulator.getScreen('Garmin');
  await watch.getByRole('button', { name: title }).first().click();
  await watch.getByRole('button', { name: 'Got it' }).click();
  for (let turnCount = 0; turnCount < 16; turnCount++) {
    await watch.getByRole('button', { name: 'Next page' }).click();
  }
  await simulator.page.keyboard.press('Escape');
}

test.beforeEach(({ simulator }) => simulator.openPage());

test('empty library', async ({ screens }) => {
  await screens.captureScreen('library-empty');
});

test('books, sort, search and deletion', async ({ screens, simulator }) => {
  await screens.importBooks([
    createNovelFile(LONGEST_TITLE, 20, { author: 'Daniel Defoe' }),
    createGbkNovelFile('江上夜行', 100),
    createEpubFile(),
    createNovelFile('Pride and Prejudice', 61, { author: 'Jane Austen' }),
    createNovelFile('Moby-Dick', 135, { author: 'Herman Melville' }),
  ]);
  await screens.captureScreen('library');

  await screens.pressButton(/Sort by/);
  await screens.captureScreen('library-sort');
  await screens.selectOption('Title');

  await screens.pressButton('Search your library');
  await simulator.phone.getByRole('searchbox').fill('and');
  await screens.captureScreen('library-search');
  await simulator.phone.getByRole('searchbox').fill('Ulysses');
  await screens.captureScreen('library-search-empty');
  await screens.pressButton('Done');

  await screens.swipeBookLeft(/Pride and Prejudice/);
  await screens.captureScreen('library-swipe');
  await simulator.dropTimers(UNDO_PERIOD_MS);
  await screens.pressButton('Delete Pride and Prejudice');
  await screens.captureScreen('library-undo');
});

test('books on watches', async ({ screens, simulator }) => {
  await simulator.presetConditions('store', {
    ownedPlans: [{ plan: 'lifetime', expiresAt: null }],
  });
  await simulator.openPage();
  await screens.importBook(createNovelFile('Pride and Prejudice', 6, { author: 'Jane Austen' }));
  await screens.completeTransfer('Apple Watch');
  for (const name of ['Edit chapters', 'Merge with next', 'Save']) await screens.pressButton(name);
  await screens.captureScreen('book-detail-outdated', 'Apple Watch · Outdated');
  await screens.pressButton('Back');

  await screens.importBook(createNovelFile('Moby-Dick', 35, { author: 'Herman Melville' }));
  await screens.completeTransfer('Apple Watch');
  await screens.selectOption('Range…');
  await screens.getTextBox('To').fill('3');
  await screens.pressButton('Select 3 chapters');
  await screens.completeTransfer('Forerunner 265');
  await readOnGarmin(simulator, 'Moby-Dick');
  await screens.selectOption('Next 5');
  await screens.pressButton('Back');
  await screens.pressButton(/Moby-Dick/);
  await screens.captureScreen('book-detail-on-watch', 'Reading now');

  await screens.pressButton(/Preview Chapter 2\./);
  await screens.selectOption('On watch');
  await screens.captureScreen('book-preview-garmin');
  await screens.pressButton('Back');
  await screens.pressButton('Back');
  await screens.captureScreen('library-reading');

  await simulator.setCondition('Garmin', 'Slow link', true);
  await screens.importBook(createNovelFile('Candide', 30, { author: 'Voltaire' }));
  await screens.selectOption('All');
  await screens.pressSendChapters();
  await screens.sendTo('Forerunner 265');
  await screens.pressButton('Minimize');
  await screens.pressButton('Back');
  await screens.captureScreen('library-sending', 'Sending to Forerunner 265');

  await simulator.setCondition('Garmin', 'Storage full', true);
  await screens.captureScreen('library-sending-stopped', 'Forerunner 265 · Stopped');
});
