import { writeJsonFile } from '@reader/platform';
import {
  DEFAULT_READING_PREFS,
  type ReadingPrefs,
  type WatchReceiver,
  type WatchScreen,
} from '@reader/protocol';
import type { PhoneConnectionState } from '@reader/wear-os/src/connection/PhoneConnection';
import {
  INITIAL_READER_STATE,
  READER_STATE_PATH,
  type ReaderState,
} from '@reader/wear-os/src/storage/readerStateFormat';
import { createParsedBook } from '../../support/generateBook';
import { MemoryFileStore } from '../MemoryFileStore';
import { buildTestGroups } from '../transfer/testGroups';
import { openTestReceiver, storeGroups } from '../transfer/testReceiver';
import { createFakePhoneConnection } from './createFakePhoneConnection';
import { createFakeReaderServices } from './createFakeReaderServices';

export interface TestBook {
  bookId?: string;
  title?: string;
  /** The first line of each text is its chapter's title. */
  chapterTexts: string[];
  /** Zero-based indexes of the chapters to send. The default is all. */
  sentIndexes?: number[];
  readingOffset?: number;
}

/** Serializable as JSON, so that a browser test can pass it to its page. */
export interface TestWatchOptions {
  screen?: WatchScreen;
  locale?: string;
  books?: TestBook[];
  prefs?: Partial<ReadingPrefs>;
  readerState?: Partial<ReaderState>;
  connectionState?: Partial<PhoneConnectionState>;
}

export async function sendTestBook(
  receiver: WatchReceiver,
  { bookId = 'b1', title = 'Test Book', chapterTexts, sentIndexes, readingOffset }: TestBook,
  prefs?: Partial<ReadingPrefs>,
) {
  const chapters = createParsedBook(chapterTexts)
    .chapters.map((chapter, index) => ({ ...chapter, index }))
    .filter(({ index }) => sentIndexes?.includes(index) ?? true);
  const book = { bookId, title, readingPrefs: { ...DEFAULT_READING_PREFS, ...prefs } };
  await storeGroups(receiver, await buildTestGroups(chapterTexts, { book, chapters }));
  if (readingOffset !== undefined) await receiver.library.saveReadingOffset(bookId, readingOffset);
}

/** A watch whose real receiver holds `books`, and whose wearer has seen the gesture hint. */
export async function createTestWatch({
  screen = { shape: 'round', width: 227, height: 227 },
  locale = 'en-US',
  books = [],
  prefs,
  readerState,
  connectionState,
}: TestWatchOptions = {}) {
  const fileStore = new MemoryFileStore();
  const receiver = await openTestReceiver({ fileStore, screen });
  for (const book of books) await sendTestBook(receiver, book, prefs);
  const state = { ...INITIAL_READER_STATE, hasSeenGestureHint: true, ...readerState };
  await writeJsonFile(fileStore, READER_STATE_PATH, state);

  return {
    ...createFakeReaderServices({ fileStore, screen, locale }),
    fileStore,
    receiver,
    connection: createFakePhoneConnection(connectionState),
  };
}

export type TestWatch = Awaited<ReturnType<typeof createTestWatch>>;
