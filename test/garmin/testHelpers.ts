import { encodeGarminMessage } from '@reader/phone/src/transports/garmin/createGarminLink';
import {
  DEFAULT_READING_PREFS,
  type ReadingPrefs,
  splitIntoChunks,
  type TransferGroup,
  type WatchMessage,
} from '@reader/protocol';
import { createMonkeyCGarmin } from './createMonkeyCGarmin';
import { sendBook, type SendOptions } from './sendBook';
import { SimulatedWatch } from './SimulatedWatch';

/** Runs Jest's fake timers until `promise` settles. */
export async function runUntilSettled<Result>(promise: Promise<Result>) {
  const status = { isSettled: false };
  void Promise.allSettled([promise]).then(() => (status.isSettled = true));
  while (!status.isSettled) await jest.advanceTimersByTimeAsync(1_000);
  return promise;
}

/** Sends a book and waits until the transfer screen has given way to the bookshelf. */
export async function installBook(
  watch: SimulatedWatch,
  chapterTexts: string[],
  options?: SendOptions,
) {
  const { fitnessTransport } = createMonkeyCGarmin({ watch });
  await runUntilSettled(sendBook(fitnessTransport, chapterTexts, options));
  // The screen closes 60 s after `saved`, which follows the last `ack`.
  await jest.advanceTimersByTimeAsync(65_000);
}

export async function openBook(
  chapterTexts: string[],
  prefs?: Partial<ReadingPrefs>,
  watch = new SimulatedWatch(),
) {
  await installBook(watch, chapterTexts, {
    book: { readingPrefs: { ...DEFAULT_READING_PREFS, ...prefs } },
  });
  watch.pressButtons('start');
  return watch;
}

/** Delivers one message without a phone, and returns what the watch transmits within 20 s. */
function collectTransmissions(watch: SimulatedWatch, message: unknown) {
  const replies: WatchMessage[] = [];
  watch.communications.onTransmit = (reply) => replies.push(reply);
  watch.communications.receiveMessage(message);
  jest.advanceTimersByTime(20_000);
  return replies;
}

/** Returns the answers to `message`, without the `bookState` that precedes each `saved`. */
export function exchangeMessage(watch: SimulatedWatch, message: unknown) {
  return collectTransmissions(watch, message).filter(({ type }) => type !== 'bookState');
}

export function readWatchState(watch: SimulatedWatch) {
  const replies = collectTransmissions(watch, { type: 'hello', protocolVersion: 1 });
  const watchInfo = replies.findLast((reply) => reply.type === 'watchInfo');
  if (!watchInfo) throw new Error('The watch did not answer hello');
  return { watchInfo, bookState: replies.findLast((reply) => reply.type === 'bookState') };
}

/** Returns the header and the chunks of `group` as the link carries them. */
export function createGroupMessages(group: TransferGroup, chunkSizeBytes = 256) {
  const chunks = splitIntoChunks(group, { requestId: 'r1', chunkSizeBytes, isTextOnly: true });
  return { header: { ...group.header, requestId: 'r1' }, chunks: chunks.map(encodeGarminMessage) };
}

/** Returns the lines of the open page, without the clock and the footer. */
export function getPageLines(watch: SimulatedWatch) {
  const texts = watch.getTexts();
  return texts.slice(0, Math.max(texts.indexOf('10:09'), 0));
}

/** Turns pages until one has no book text, and returns the lines of each. */
function readRemainingPages(watch: SimulatedWatch) {
  const pages: string[][] = [];
  while (getPageLines(watch).length > 0) {
    pages.push(getPageLines(watch));
    watch.pressButtons('down');
  }
  return pages;
}

/** Pagination changes white space and adds hyphens, and nothing else. */
export function joinVisibleText(texts: string[] | string[][]) {
  return texts.flat().join('').replace(/[\s-]/g, '');
}

/** Opens the first book on the bookshelf and reads it to its end. */
export function readFirstBook(watch: SimulatedWatch) {
  watch.pressButtons('start');
  return joinVisibleText(readRemainingPages(watch));
}

export function listStorageKeys(watch: SimulatedWatch, pattern: RegExp) {
  return Object.keys(watch.storage.exportJson()).filter((key) => pattern.test(key));
}
