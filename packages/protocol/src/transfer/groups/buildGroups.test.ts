import {
  buildTestGroup,
  buildTestGroups,
  createGroupSource,
  plainTextEncoder,
} from '../../../../../test/fakes/transfer/testGroups';
import { MAX_HEADER_BYTES } from '../../messages';
import { getRangeLength } from '../textRanges';
import { buildGroups } from './buildGroups';
import { listParts } from './listParts';

it('puts chaptersPerSend chapters into each group', async () => {
  const groups = await buildTestGroups(['A', 'B', 'C', 'D', 'E'], { getChaptersPerSend: () => 2 });

  const titles = groups.map(({ header }) => header.chapters.map(({ title }) => title));
  expect(titles).toEqual([['A', 'B'], ['C', 'D'], ['E']]);
});

it('splits a chapter into parts of at most 16,000 characters', async () => {
  const { header } = await buildTestGroup(['x'.repeat(40_000)]);

  expect(listParts(header).map(getRangeLength)).toEqual([16_000, 16_000, 8_000]);
});

it('ends a group inside a chapter after 256,000 characters', async () => {
  const groups = await buildTestGroups(['x'.repeat(300_000)]);

  expect(groups.map(({ payloads }) => payloads.length)).toEqual([16, 3]);
});

it.each([
  ['2,001 chapters with long Chinese titles', Array<string>(2_001).fill('章'.repeat(80))],
  ['a chapter of 200 parts', ['x'.repeat(20_000)]],
])('keeps each header within 8 KB for %s', async (_description, chapterTexts) => {
  const longestId = 'i'.repeat(40);
  const groups = await buildTestGroups(chapterTexts, {
    book: { title: '\u0001'.repeat(80), transferId: longestId, bookId: longestId },
    getChaptersPerSend: () => 50,
    encoder: { ...plainTextEncoder, maxPartCharCount: 100 },
  });

  const headerSizes = groups.map(({ header }) =>
    Buffer.byteLength(JSON.stringify({ ...header, requestId: longestId })),
  );
  expect(Math.max(...headerSizes)).toBeLessThanOrEqual(MAX_HEADER_BYTES);
});

it('sends only the given ranges, under the range of the whole chapter', async () => {
  const { header } = await buildTestGroup(['abcd', 'efgh'], {
    ranges: [{ startOffset: 6, endOffset: 8 }],
  });

  expect(header.chapters).toMatchObject([
    { startOffset: 4, endOffset: 8, parts: [{ startOffset: 6, endOffset: 8 }] },
  ]);
});

it('reads no text beyond the requested group', async () => {
  const source = createGroupSource(['abcd', 'efgh'], { getChaptersPerSend: () => 1 });
  const readText = jest.spyOn(source, 'readText');

  await buildGroups(source).next();

  expect(readText.mock.calls).toEqual([[{ startOffset: 0, endOffset: 4 }]]);
});
