import type { TextRange } from '@reader/protocol';
import { range } from 'es-toolkit';
import { generateProse } from '../../../../../../test/support/generateBook';
import { countPassages, readPassage } from './passages';

async function readPassageTexts(chapterText: string) {
  const bookText = `Before${chapterText}After`;
  const chapter = { startOffset: 6, endOffset: 6 + chapterText.length };
  const readText = async ({ startOffset, endOffset }: TextRange) =>
    bookText.slice(startOffset, endOffset);
  const passages = await Promise.all(
    range(countPassages(chapter)).map((index) => readPassage(chapter, index, readText)),
  );
  return passages.map(({ text }) => text);
}

it('shows a short chapter as one passage', async () => {
  expect(await readPassageTexts('Snow fell.')).toEqual(['Snow fell.']);
});

it.each([
  ['prose', generateProse(100_000)],
  ['one word', 'x'.repeat(16_001)],
])('covers a long chapter of %s exactly', async (_name, text) => {
  expect((await readPassageTexts(text)).join('')).toBe(text);
});

it('starts each passage at a paragraph', async () => {
  const texts = await readPassageTexts('Snow fell all night.\n'.repeat(2_000));

  expect(texts.map((text) => text.slice(0, 4))).toEqual(['Snow', 'Snow', 'Snow']);
});

it('never separates a surrogate pair', async () => {
  const texts = await readPassageTexts(`x${'𠮷'.repeat(20_000)}`);

  expect(texts.map((text) => text.slice(-2))).toEqual(['𠮷', '𠮷', '𠮷']);
});
