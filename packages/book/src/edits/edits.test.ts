import { sumBy } from 'es-toolkit';
import { getChapterTexts, getTitles, importText, joinSections } from '../../test/importText';
import {
  mergeWithNextChapter,
  type ParsedBook,
  redetectChapters,
  renameChapter,
  splitChapter,
  type TextReader,
} from '..';

const SOURCE = 'Chapter 1\nFog rose. Wind blew.\nChapter 2\nRain.\nChapter 3\nSnow.';

function getChapterId({ chapters }: Pick<ParsedBook, 'chapters'>, index: number) {
  return chapters[index]?.id ?? '';
}

function createReader({ text }: ParsedBook): TextReader {
  return async ({ startOffset, endOffset }) => text.slice(startOffset, endOffset);
}

function splitFirstChapter(book: ParsedBook, offset: number, readText = createReader(book)) {
  return splitChapter(book.chapters, getChapterId(book, 0), offset, readText);
}

describe('splitChapter', () => {
  it('creates two manually edited chapters', async () => {
    const book = await importText('Chapter 1\nFog rose. Wind blew.');

    expect(await splitFirstChapter(book, 19)).toMatchObject([
      { title: 'Chapter 1', startOffset: 0, endOffset: 20, wordCount: 4, manuallyEdited: true },
      { title: 'Wind blew.', startOffset: 20, endOffset: 30, wordCount: 2, manuallyEdited: true },
    ]);
  });

  it('snaps to the start of a grapheme', async () => {
    const book = await importText('ab👩‍👩‍👧cd');

    const chapters = await splitFirstChapter(book, 6);

    expect(getChapterTexts({ ...book, chapters })).toEqual(['ab', '👩‍👩‍👧cd']);
  });

  it.each([0, 30, 31, 500, NaN])(
    'refuses the offset %d, which leaves one side empty',
    async (offset) => {
      await expect(splitFirstChapter(await importText(SOURCE), offset)).rejects.toMatchObject({
        code: 'emptyChapter',
      });
    },
  );

  it.each([1000, 999_000])('reads little of a long chapter to split it at %i', async (offset) => {
    const book = await importText(`Chapter 1\n${'Fog rose. '.repeat(100_000)}`);
    const readText = jest.fn(createReader(book));

    await splitFirstChapter(book, offset, readText);

    expect(
      sumBy(readText.mock.calls, ([range]) => range.endOffset - range.startOffset),
    ).toBeLessThan(3000);
  });
});

describe('mergeWithNextChapter', () => {
  it('joins two ranges under the first title', async () => {
    const book = await importText(SOURCE);

    expect(mergeWithNextChapter(book.chapters, getChapterId(book, 1))).toMatchObject([
      { title: 'Chapter 1', manuallyEdited: false },
      { title: 'Chapter 2', endOffset: SOURCE.length, wordCount: 6, manuallyEdited: true },
    ]);
  });

  it('refuses the last chapter', async () => {
    const book = await importText(SOURCE);

    expect(() => mergeWithNextChapter(book.chapters, getChapterId(book, 2))).toThrow(
      'is the last chapter',
    );
  });
});

describe('renameChapter', () => {
  it('changes only the title and the edit flag', async () => {
    const book = await importText(SOURCE);

    const [renamed] = renameChapter(book.chapters, getChapterId(book, 0), ' The\n Fog ');

    expect(renamed).toEqual({ ...book.chapters[0], title: 'The Fog', manuallyEdited: true });
  });

  it('refuses a blank title', async () => {
    const book = await importText(SOURCE);

    expect(() => renameChapter(book.chapters, getChapterId(book, 0), ' ')).toThrow(
      'must not be blank',
    );
  });

  it('refuses an unknown chapter', () => {
    expect(() => renameChapter([], 'abc', 'Fog')).toThrow('chapterId "abc"');
  });
});

describe('redetectChapters', () => {
  it('restores the imported chapters and their ids', async () => {
    const book = await importText(SOURCE);
    const chapters = mergeWithNextChapter(book.chapters, getChapterId(book, 0));

    expect(await redetectChapters({ ...book, chapters }, 'automatic')).toEqual(book.chapters);
  });

  it.each([
    [
      'numbered',
      'a.md',
      joinSections(['# Fog\n\n### Chapter 1', '# Wind', '### Chapter 2']),
      ['Chapter 1', 'Chapter 2'],
    ],
    [
      'markdown',
      'a.txt',
      '# Fog\nChapter 1\nGrey.\nChapter 2\nDamp.\n# Wind\nCold.',
      ['Fog', 'Wind'],
    ],
    ['blankLines', 'a.txt', 'Fog.\n\nGrey.\n\n\nWind.\n\nCold.', ['Fog.', 'Wind.']],
    ['blankLines', 'a.txt', 'Fog.\nGrey.\n\nWind.\nCold.', ['Fog.', 'Wind.']],
  ] as const)(
    'applies the %s preset to %s (%#)',
    async (preset, fileName, source, expectedTitles) => {
      const chapters = await redetectChapters(await importText(source, fileName), preset);

      expect(getTitles({ chapters })).toEqual(expectedTitles);
    },
  );

  it('rejects a preset that finds no heading', async () => {
    await expect(redetectChapters(await importText(SOURCE), 'markdown')).rejects.toMatchObject({
      code: 'noMatches',
    });
  });
});
