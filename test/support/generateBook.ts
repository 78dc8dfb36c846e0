import type { Chapter, ParsedBook } from '@reader/book';

const WORDS = (
  'the a of and to in was that she he it with had for on at by from harbor lantern morning ' +
  'letter river window garden winter captain village evening silence journey mountain quietly ' +
  'walked remembered answered carried watched opened waited followed narrow distant bright cold'
).split(' ');

/** Returns a seeded generator of numbers in [0, 1). */
export function createRandom(seed: number) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Returns at least `minLength` characters of English-like paragraphs. */
export function generateProse(minLength: number, seed = 1) {
  const getRandom = createRandom(seed);
  const paragraphs: string[] = [];
  let length = 0;
  while (length < minLength) {
    const wordCount = 20 + Math.floor(getRandom() * 60);
    const words = Array.from({ length: wordCount }, () =>
      WORDS.at(Math.floor(getRandom() * WORDS.length)),
    );
    const paragraph = `Then ${words.join(' ')}.`;
    paragraphs.push(paragraph);
    length += paragraph.length;
  }
  return paragraphs.join('\n\n');
}

export interface GeneratedBookSize {
  chapterCount: number;
  /** Minimum characters of each chapter. */
  chapterLength: number;
}

/** Each text starts with a `Chapter N` line. */
export function generateChapterTexts({ chapterCount, chapterLength }: GeneratedBookSize) {
  return Array.from(
    { length: chapterCount },
    (_, index) => `Chapter ${index + 1}\n\n${generateProse(chapterLength, index + 1)}\n\n`,
  );
}

/** Builds a book without the importer. The first line of each text is its chapter's title. */
export function createParsedBook(chapterTexts: string[], title = 'Test Book'): ParsedBook {
  const chapters: Chapter[] = [];
  let offset = 0;
  for (const [index, text] of chapterTexts.entries()) {
    chapters.push({
      id: `c${index}`,
      title: text.slice(0, 80).replace(/\n.*/s, ''),
      startOffset: offset,
      endOffset: offset + text.length,
      wordCount: text.match(/\S+/g)?.length ?? 0,
      manuallyEdited: false,
    });
    offset += text.length;
  }
  return {
    title,
    author: null,
    format: 'txt',
    encoding: 'utf-8',
    text: chapterTexts.join(''),
    chapters,
    outline: { headings: [], blankRunOffsets: [] },
    cover: null,
  };
}
