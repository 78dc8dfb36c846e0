import { generateChapterTexts } from '../../../test/support/generateBook';
import { getChapterTexts, getTitles, importText, joinSections } from '../test/importText';
import { checkBookFile, MAX_FILE_BYTES } from './checkBookFile';
import { IMPORT_STEPS, type ImportProgress, parseBook } from './parseBook';

const novel = generateChapterTexts({ chapterCount: 30, chapterLength: 20_000 }).join('');

describe('bad input', () => {
  it.each([
    ['no bytes', ''],
    ['only whitespace', ' \r\n\t\u3000\n'],
    ['only a BOM', '\uFEFF'],
  ])('rejects a file with %s as empty', async (_, source) => {
    await expect(importText(source)).rejects.toMatchObject({
      code: 'emptyFile',
      message: 'File is empty',
    });
  });

  it('rejects Markdown that has only markup as empty', async () => {
    await expect(importText('<!-- draft -->\n\n---\n', 'a.md')).rejects.toMatchObject({
      code: 'emptyFile',
    });
  });

  it('rejects an image with a .txt extension', async () => {
    const bytes = Buffer.from('89504e470d0a1a0a0000000d4948445200000010000000100806000000', 'hex');

    await expect(parseBook({ fileName: 'a.txt', bytes })).rejects.toMatchObject({
      code: 'binaryFile',
    });
  });

  it.each(['paper.pdf', 'txt', 'notes.txt.zip'])('refuses the name %s', (fileName) => {
    expect(() => checkBookFile({ fileName, sizeBytes: 10 })).toThrow('fileName must end in');
  });

  it('refuses more than 20 MB by size alone', () => {
    expect(() => checkBookFile({ fileName: 'a.txt', sizeBytes: MAX_FILE_BYTES + 1 })).toThrow(
      '20 MB',
    );
  });

  it('accepts exactly 20 MB', () => {
    expect(checkBookFile({ fileName: 'a.txt', sizeBytes: MAX_FILE_BYTES })).toBe('txt');
  });
});

describe('variants of one file', () => {
  const source = joinSections(['Chapter One', 'Chapter Two', 'Epilogue']);

  it.each([
    ['CRLF line ends', source.replaceAll('\n', '\r\n'), 'a.txt'],
    ['CR line ends', source.replaceAll('\n', '\r'), 'a.txt'],
    ['a BOM', `\uFEFF${source}`, 'a.txt'],
    ['trailing spaces', source.replaceAll('\n', ' \t \n'), 'a.txt'],
    ['an upper-case extension', source, 'A.TXT'],
  ])('gives the same chapters with %s', async (_, variant, fileName) => {
    const expectedTexts = getChapterTexts(await importText(source));

    expect(getChapterTexts(await importText(variant, fileName))).toEqual(expectedTexts);
  });

  it.each([
    [source.toUpperCase(), ['CHAPTER ONE', 'CHAPTER TWO', 'EPILOGUE']],
    [source.toLowerCase(), ['chapter one', 'chapter two', 'epilogue']],
  ])('gives the same chapters in another letter case (%#)', async (variant, expectedTitles) => {
    expect(getTitles(await importText(variant))).toEqual(expectedTitles);
  });
});

describe('progress', () => {
  async function recordProgress() {
    const reports: ImportProgress[] = [];
    await importText(novel, 'a.txt', { onProgress: (progress) => reports.push(progress) });
    return reports;
  }

  it('completes the three steps in order', async () => {
    const completions = (await recordProgress()).filter(({ fraction }) => fraction === 1);

    expect(completions.map(({ step }) => step)).toEqual([
      'detectEncoding',
      'parse',
      'splitChapters',
    ]);
  });

  it.each(IMPORT_STEPS)('rises through intermediate fractions in %s', async (step) => {
    const reports = (await recordProgress()).filter((report) => report.step === step);
    const fractions = reports.map(({ fraction }) => fraction);

    expect(fractions.length).toBeGreaterThan(8);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });

  it.each(IMPORT_STEPS)('can be cancelled during %s', async (step) => {
    const controller = new AbortController();
    const onProgress = (progress: ImportProgress) => {
      if (progress.step === step && progress.fraction > 0) controller.abort();
    };

    const result = importText(novel, 'a.txt', { signal: controller.signal, onProgress });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('metadata', () => {
  it.each([
    ['the_salt-road (1).txt', 'The salt road'],
    ['Twenty-One Nights.TXT', 'Twenty-One Nights'],
    ['《山海记》全本.txt', '山海记'],
    ['Trip plan 1a2b3c4d5e6f47a8b9c0d1e2f3a4b5c6.md', 'Trip plan'],
    ['.txt', '.txt'],
  ])('titles %s as "%s"', async (fileName, expectedTitle) => {
    expect((await importText('Snow fell.', fileName)).title).toBe(expectedTitle);
  });

  it.each([
    [
      'Title: The Salt Road\r\n\r\nAuthor: Anonymous\r\n\r\nSnow fell.',
      'The Salt Road',
      'Anonymous',
    ],
    ['《山海记》\n作者：佚名\n\n风起。', '山海记', '佚名'],
    ['《山海记》作者：佚名\n\n风起。', '山海记', '佚名'],
    ['雪の道\n作者不詳\n\n［＃２字下げ］雪が降った。', '雪の道', '作者不詳'],
  ])('reads the header of %j', async (source, title, author) => {
    expect(await importText(source)).toMatchObject({ title, author });
  });

  it.each([
    ['Snow fell\non the town.', 5],
    ['他走进房间。', 6],
    ['他用 iPhone\u3000读书。', 6],
    ['눈이 내렸다', 2],
    ['Snow\xa0fell.', 2],
  ])('counts the words of %j', async (source, expectedCount) => {
    expect((await importText(source)).chapters[0]?.wordCount).toBe(expectedCount);
  });
});
