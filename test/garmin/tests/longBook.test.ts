import { range } from 'es-toolkit';
import { VENU_X1 } from '../deviceProfiles';
import { estimateByteCount } from '../interpreter/estimateByteCount';
import { getFocusedText, selectRow } from '../selectRow';
import { SimulatedWatch, type WatchOptions } from '../SimulatedWatch';
import { getPageLines, installBook, listStorageKeys } from '../testHelpers';

jest.useFakeTimers();

const CHAPTERS = range(1, 2_001).map((number) => `Chapter ${String(number).padStart(4, '0')}\n`);
let storedValues: object;

beforeAll(async () => {
  const watch = new SimulatedWatch();
  await installBook(watch, CHAPTERS, { getChaptersPerSend: () => 50 });
  storedValues = watch.storage.exportJson();
});

function createWatchWithLongBook(options?: WatchOptions) {
  const watch = new SimulatedWatch(options);
  watch.storage.importJson(storedValues);
  return watch;
}

it('reaches chapter 1,337 of 2,000 through "Go to"', () => {
  const watch = createWatchWithLongBook();
  watch.pressButtons('start', 'start');

  selectRow(watch, 'Go to');
  selectRow(watch, 'Chapter 1301');
  selectRow(watch, 'Chapter 1337');

  expect(getPageLines(watch)).toEqual(['Chapter 1337']);
});

it('retains less than 32 KB of data while the contents are open', () => {
  const watch = createWatchWithLongBook();

  watch.pressButtons('start', 'start', 'start', 'down');

  const { app, globals, viewStack } = watch.reader;
  expect(getFocusedText(watch)).toContain('Chapter 0002');
  expect(estimateByteCount([app, globals, viewStack.entries.map(({ view }) => view)])).toBeLessThan(
    32_768,
  );
});

it('renumbers the last of 2,000 chapters after the first two are merged', async () => {
  // The footer of a round screen has no room for four digits.
  const watch = createWatchWithLongBook({ profile: VENU_X1 });

  await installBook(watch, CHAPTERS, {
    book: { revision: 2 },
    chapters: [{ id: 'merged', title: 'Merged', index: 0, startOffset: 0, endOffset: 26 }],
  });

  watch.pressButtons('start', 'start');
  for (const row of ['Go to', 'Chapter 1951', 'Chapter 2000']) selectRow(watch, row);
  expect(watch.getTexts()).toContain('Ch. 1999');
});

it('replaces 2,000 chapters with one merged chapter', async () => {
  const watch = createWatchWithLongBook();

  await installBook(watch, [CHAPTERS.join('')], { book: { revision: 2 } });

  watch.pressButtons('start', 'start', 'start');
  expect(watch.getTexts()).toEqual(['10:09', 'Contents', 'Chapter 0001', '0%']);
  expect(listStorageKeys(watch, /^payload:\d+$/)).toHaveLength(4);
});
