import { generateProse } from '../../../../test/support/generateBook';
import {
  getChapterTexts,
  importText,
  importTitles,
  joinSections,
  PROSE,
} from '../../test/importText';

it('keeps a dedication in the first chapter', async () => {
  const book = await importText('For my sister.\n\nChapter 1\nSnow fell.');

  expect(book.chapters).toMatchObject([{ title: 'Chapter 1', startOffset: 0 }]);
});

it('makes longer front matter a chapter with the title of the book', async () => {
  const source = `${PROSE}\n\n${joinSections(['Chapter 1', 'Chapter 2'])}`;

  expect(await importTitles(source, 'Tides.txt')).toEqual(['Tides', 'Chapter 1', 'Chapter 2']);
});

it('makes a trailing licence its own chapter', async () => {
  const licence = `*** END OF THE PROJECT GUTENBERG EBOOK TIDES ***\n\n${PROSE}`;

  const book = await importText(joinSections(['Chapter 1', 'Chapter 2']) + licence);

  expect(getChapterTexts(book)[2]).toBe(licence);
});

it('creates no chapter for a last heading without text', async () => {
  expect(await importTitles('Chapter 1\nFog.\nChapter 2\nWind.\nChapter 3')).toEqual([
    'Chapter 1',
    'Chapter 2',
  ]);
});

it('truncates a title to 80 code units at a grapheme boundary', async () => {
  expect(await importTitles(`# ${'🌧'.repeat(60)}\n\nRain.`, 'a.md')).toEqual([
    `${'🌧'.repeat(39)}…`,
  ]);
});

describe('text without headings', () => {
  it.each([
    ['paragraphs', generateProse(80_000)],
    ['one line', 'Snow fell. '.repeat(7300)],
    ['no separator at all', 'x'.repeat(80_000)],
  ])('is cut into blocks of about 8,000 characters when it has %s', async (_, source) => {
    const lengths = getChapterTexts(await importText(source)).map((text) => text.length);

    expect(Math.min(...lengths)).toBeGreaterThan(6000);
    expect(Math.max(...lengths)).toBeLessThan(9000);
  });

  it('is cut at paragraph breaks', async () => {
    const texts = getChapterTexts(await importText(generateProse(24_000)));

    expect(texts.map((text) => text.endsWith('.\n\n'))).toEqual([true, true, false]);
  });
});
