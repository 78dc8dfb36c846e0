import { utf8fromString } from '@exodus/bytes/utf8.js';
import {
  buildGroups,
  DEFAULT_CHAPTERS_PER_SEND,
  DEFAULT_READING_PREFS,
  deflateEncoder,
  type Delivery,
  type GroupSource,
  MAX_PART_CHAR_COUNT,
  type PayloadEncoder,
  type TransferGroup,
} from '@reader/protocol';
import { noop } from 'es-toolkit';
import { createParsedBook } from '../../support/generateBook';
import { softwareCryptoProvider } from '../softwareCryptoProvider';

/** Its payload sizes follow directly from the text, which keeps expected values readable. */
export const plainTextEncoder: PayloadEncoder = {
  layoutKey: null,
  maxPartCharCount: MAX_PART_CHAR_COUNT,
  encodePart: (text) => utf8fromString(text),
};

export type GroupOverrides = Partial<Omit<GroupSource, 'book'>> & {
  book?: Partial<GroupSource['book']>;
};

/** The source of transfer `t1` of book `b1`. The first line of each text is a chapter title. */
export function createGroupSource(
  chapterTexts: string[],
  overrides: GroupOverrides = {},
): GroupSource {
  const { text, title, chapters } = createParsedBook(chapterTexts);
  return {
    chapters: chapters.map((chapter, index) => ({ ...chapter, index })),
    readText: async ({ startOffset, endOffset }) => text.slice(startOffset, endOffset),
    getChaptersPerSend: () => DEFAULT_CHAPTERS_PER_SEND,
    encoder: deflateEncoder,
    cryptoProvider: softwareCryptoProvider,
    ...overrides,
    book: {
      transferId: 't1',
      bookId: 'b1',
      revision: 1,
      title,
      charCount: text.length,
      readingPrefs: DEFAULT_READING_PREFS,
      ...overrides.book,
    },
  };
}

export async function buildTestGroups(chapterTexts: string[], overrides?: GroupOverrides) {
  const groups: TransferGroup[] = [];
  for await (const group of buildGroups(createGroupSource(chapterTexts, overrides))) {
    groups.push(group);
  }
  return groups;
}

export async function buildTestGroup(chapterTexts: string[], overrides?: GroupOverrides) {
  const [group] = await buildTestGroups(chapterTexts, overrides);
  if (!group) throw new Error('chapterTexts must not be empty');
  return group;
}

export function createTestDelivery(source: GroupSource, overrides?: Partial<Delivery>): Delivery {
  return {
    transferId: source.book.transferId,
    signal: new AbortController().signal,
    readGroups: () => buildGroups(source),
    getChunkSizeBytes: () => 256,
    onWaitingForReader: noop,
    onStart: noop,
    onProgress: noop,
    ...overrides,
  };
}
