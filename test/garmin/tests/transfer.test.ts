import { DEFAULT_READING_PREFS, type GroupProgress } from '@reader/protocol';
import { once, range } from 'es-toolkit';
import { generateChapterTexts } from '../../support/generateBook';
import { createMonkeyCGarmin } from '../createMonkeyCGarmin';
import { sendBook } from '../sendBook';
import { SimulatedWatch } from '../SimulatedWatch';
import {
  installBook,
  joinVisibleText,
  listStorageKeys,
  readFirstBook,
  readWatchState,
  runUntilSettled,
} from '../testHelpers';

jest.useFakeTimers();

const CHAPTERS = generateChapterTexts({ chapterCount: 3, chapterLength: 9_000 });

function callAfterBytes(byteCount: number, callback: () => void) {
  const callOnce = once(callback);
  return ({ ackedByteCount }: GroupProgress) => {
    if (ackedByteCount >= byteCount) callOnce();
  };
}

it.each([256, 1_024, 8_192])('shows the whole text after chunks of %i bytes', async (byteCount) => {
  const watch = new SimulatedWatch();

  await installBook(watch, CHAPTERS, { delivery: { getChunkSizeBytes: () => byteCount } });

  expect(readFirstBook(watch)).toBe(joinVisibleText(CHAPTERS));
});

it.each([
  ['Chinese', '春雨\n' + '风起于青萍之末，浪成于微澜之间。'.repeat(1_000)],
  ['four-byte characters', 'Signs\n' + '𠮷😀'.repeat(3_000)],
  ['one long word', 'x'.repeat(600)],
  ['one-character paragraphs', '一\n'.repeat(4_000)],
  ['lines that look like page headers', 'Numbers\n12\n\f34\n0 1 2 3 4\n$1$ <b>'],
])('shows the whole text of %s in the largest font', async (_name, text) => {
  const watch = new SimulatedWatch();
  const readingPrefs = { ...DEFAULT_READING_PREFS, fontSize: 32, lineSpacing: 2 };

  await installBook(watch, [text], { book: { readingPrefs } });

  expect(readFirstBook(watch)).toBe(joinVisibleText([text]));
});

it('completes a transfer that loses one message in ten', async () => {
  const { fitnessTransport, watch, watchConditions } = createMonkeyCGarmin();
  watchConditions.setState({ lossRate: 0.1 });

  await runUntilSettled(sendBook(fitnessTransport, CHAPTERS));

  watch.restartReader();
  expect(readFirstBook(watch)).toBe(joinVisibleText(CHAPTERS));
});

it('completes a transfer during which the reader restarts', async () => {
  const watch = new SimulatedWatch();
  const onProgress = callAfterBytes(12_000, () => watch.restartReader());

  await installBook(watch, CHAPTERS, { delivery: { onProgress } });

  expect(readFirstBook(watch)).toBe(joinVisibleText(CHAPTERS));
});

it('starts when the wearer opens the reader', async () => {
  const watch = new SimulatedWatch();
  watch.terminateReader();
  const onWaitingForReader = () => setTimeout(() => watch.restartReader(), 20_000);

  await installBook(watch, ['Fog'], { delivery: { onWaitingForReader } });

  expect(readFirstBook(watch)).toBe('Fog');
});

it('fails with storageFull when the quota is lower than documented', async () => {
  const { fitnessTransport, watch } = createMonkeyCGarmin();
  watch.storage.capacityBytes = 25_000;

  const result = runUntilSettled(sendBook(fitnessTransport, CHAPTERS));

  await expect(result).rejects.toMatchObject({ code: 'storageFull' });
  expect(watch.reader.viewStack.toasts).toEqual(['Watch storage is full']);
});

it('keeps one incomplete part and no book after five cancelled transfers', async () => {
  const watch = new SimulatedWatch();

  for (const index of range(5)) {
    const controller = new AbortController();
    const onProgress = callAfterBytes(4_000, () => controller.abort());
    await installBook(watch, [`Book ${index}\n${CHAPTERS[0] ?? ''}`], {
      book: { bookId: `b${index}` },
      delivery: { signal: controller.signal, onProgress },
    });
  }

  expect(listStorageKeys(watch, /^payload:\d+$/)).toHaveLength(1);
  expect(watch.getTexts()).toContain('No books yet');
});

it('replaces the pages of a book that is sent in another font size', async () => {
  const watch = new SimulatedWatch();
  await installBook(watch, ['Fog', 'Wind']);
  const readingPrefs = { ...DEFAULT_READING_PREFS, fontSize: 24 };

  await installBook(watch, ['Fog', 'Wind'], { book: { revision: 2, readingPrefs } });

  expect(listStorageKeys(watch, /^payload:\d+$/)).toEqual(['payload:3', 'payload:4']);
});

it('requests a part again after the watch has lost one of its blocks', async () => {
  const watch = new SimulatedWatch();
  await installBook(watch, CHAPTERS);
  watch.storage.deleteValue('payload:1:2');

  await installBook(watch, CHAPTERS, { book: { revision: 2 } });

  expect(readFirstBook(watch)).toBe(joinVisibleText(CHAPTERS));
});

it.each([
  ['the shortest', 'A'],
  ['the longest', '雨'.repeat(80)],
])('accepts full headers with %s titles', async (_name, title) => {
  const watch = new SimulatedWatch();
  const chapterTexts = range(120).map(() => title);

  await installBook(watch, chapterTexts, { getChaptersPerSend: () => 50 });

  expect(readWatchState(watch).bookState?.storedRanges).toEqual([[0, 120 * title.length]]);
});
