import { type Chapter, mergeWithNextChapter, splitChapter } from '@reader/book';
import { getWatchId } from '@reader/phone/src/storage/rows/watch';
import { createGarminTransport } from '@reader/phone/src/transports/garmin/createGarminTransport';
import { range } from 'es-toolkit';
import { FAKE_GARMIN_DEVICE_ID } from '../../fakes/garmin/createFakeFitnessTransport';
import { startTestPhone } from '../../fakes/transfer/startTestPhone';
import { createGroupSource } from '../../fakes/transfer/testGroups';
import { createMonkeyCGarmin } from '../createMonkeyCGarmin';
import { losePowerAfterEachWrite } from '../losePowerAfterEachWrite';
import { SimulatedWatch } from '../SimulatedWatch';
import { getPageLines, installBook } from '../testHelpers';

jest.useFakeTimers();

const CHAPTER_TEXTS = ['Fog\nSun\n', 'Ice\n', 'Sea\n', 'Sky\n'];
const SPLIT_REVISION = {
  book: { revision: 2 },
  chapters: [{ id: 'split', title: 'Sun', index: 1, startOffset: 4, endOffset: 8 }],
};

/** Opens the first book, and returns the chapter number in the footer of each page. */
function readChapterNumbers(watch: SimulatedWatch) {
  const chapterNumbers: number[] = [];
  watch.pressButtons('start');
  while (getPageLines(watch).length > 0) {
    chapterNumbers.push(Number(watch.getTexts().at(-2)?.replace('Ch. ', '')));
    watch.pressButtons('down');
  }
  return chapterNumbers;
}

/** Sends the whole book before and after the edit. The phone's queue omits unchanged chapters. */
async function sendEditedBook(editChapters: (chapters: Chapter[]) => Promise<Chapter[]>) {
  const garmin = createMonkeyCGarmin();
  const phone = await startTestPhone([createGarminTransport(garmin)]);
  await phone.watchRegistry.refreshWatches();
  phone.database.entitlement.updateValue({ tier: 'lifetime' });
  const watchId = getWatchId('fitness', FAKE_GARMIN_DEVICE_ID);
  const bookId = await phone.addBook(CHAPTER_TEXTS);
  const originalChapters = await phone.bookRepository.loadChapters(bookId);

  for (const chapters of [originalChapters, await editChapters(originalChapters)]) {
    await phone.bookRepository.saveChapters(bookId, chapters);
    const chapterIds = chapters.map(({ id }) => id);
    await phone.transferQueue.enqueueTransfer({ watchId, bookId, chapterIds });
    await jest.advanceTimersByTimeAsync(90_000);
  }
  return garmin.watch;
}

it('renumbers the chapters after a split', async () => {
  const { readText } = createGroupSource(CHAPTER_TEXTS);

  const watch = await sendEditedBook((chapters) => splitChapter(chapters, 'c0', 4, readText));

  expect(readChapterNumbers(watch)).toEqual([1, 2, 3, 4, 5]);
});

it('renumbers the chapters after a merge', async () => {
  const watch = await sendEditedBook(async (chapters) => mergeWithNextChapter(chapters, 'c0'));

  expect(readChapterNumbers(watch)).toEqual([1, 2, 3]);
});

it('renumbers a chapter between two edits of one group', async () => {
  const { readText } = createGroupSource(CHAPTER_TEXTS);

  const watch = await sendEditedBook((chapters) =>
    splitChapter(mergeWithNextChapter(chapters, 'c2'), 'c0', 4, readText),
  );

  expect(readChapterNumbers(watch)).toEqual([1, 2, 3, 4]);
});

it('keeps the numbers of the chapters after missing text', async () => {
  const watch = new SimulatedWatch();
  const chapters = createGroupSource(CHAPTER_TEXTS).chapters.filter(({ id }) => id !== 'c1');
  await installBook(watch, CHAPTER_TEXTS, { chapters });

  await installBook(watch, CHAPTER_TEXTS, {
    book: { revision: 2 },
    chapters: chapters.slice(0, 1),
  });

  watch.pressButtons('start', 'down', 'down');
  expect(watch.getTexts()).toEqual(['Sea', '10:09', 'Ch. 3', '100%']);
});

it('completes an interrupted renumbering on the next attempt', async () => {
  // One step covers 40 chapters.
  const chapterTexts = ['Fog\nSun\n', ...Array<string>(43).fill('Ice\n')];
  const watch = new SimulatedWatch();
  await installBook(watch, chapterTexts);
  const watches = await losePowerAfterEachWrite(watch, () =>
    installBook(watch, chapterTexts, SPLIT_REVISION),
  );

  for (const restartedWatch of watches) {
    await installBook(restartedWatch, chapterTexts, SPLIT_REVISION);
    expect(readChapterNumbers(restartedWatch)).toEqual(range(1, 46));
  }
});
