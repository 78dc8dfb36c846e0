import { buildContents } from './buildContents';

const book = { readingOffset: 0, charCount: 300 };
const emptyRecord = { bookmarks: [], readRanges: [] };

/** Chapter `index` covers the offsets from `100 * index`. */
function createChapters(...indexes: number[]) {
  return indexes.map((index) => ({
    id: `c${index}`,
    title: `Chapter ${index + 1}`,
    index,
    startOffset: 100 * index,
    endOffset: 100 * index + 100,
  }));
}

it('gives no progress to a chapter that was skipped', () => {
  const readRanges = [{ startOffset: 100, endOffset: 225 }];

  expect(
    buildContents({ ...book, readingOffset: 225 }, createChapters(0, 1, 2), {
      bookmarks: [],
      readRanges,
    }),
  ).toMatchObject([{ fraction: 0 }, { fraction: 1 }, { fraction: 0.25 }]);
});

it('marks the last chapter as current at the end of the book', () => {
  expect(
    buildContents({ ...book, readingOffset: 300 }, createChapters(0, 1, 2), emptyRecord),
  ).toMatchObject([{ isCurrent: false }, { isCurrent: false }, { isCurrent: true }]);
});

it('lists a bookmark under its chapter', () => {
  const bookmarks = [{ offset: 100, excerpt: 'Fog', createdAt: '2027-01-01T00:00:00.000Z' }];

  const entries = buildContents(book, createChapters(0, 1, 2), { bookmarks, readRanges: [] });

  expect(entries.map(({ type }) => type)).toEqual(['chapter', 'chapter', 'bookmark', 'chapter']);
});

it('marks where text is not on the watch', () => {
  const entries = buildContents(book, createChapters(1), emptyRecord);

  expect(entries.map(({ type }) => type)).toEqual(['gap', 'chapter', 'gap']);
});
