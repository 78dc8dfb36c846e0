import { range } from 'es-toolkit';
import {
  getChapterTexts,
  importText,
  importTitles,
  joinSections,
  PROSE,
} from '../../test/importText';

const STANZA = 'The wind is up,\nThe sail is torn,\nThe night is long,\nAnd we go on.';

describe('numbered headings', () => {
  it.each([
    [['I', 'II', 'III']],
    [['1. Fog', '2. Wind', '3. Rain']],
    [['I. Fog', 'II. Wind', 'III', 'IV']],
    [['One', 'Two', 'Three']],
    [['Letter 1', 'Letter 2', ...range(1, 7).map((number) => `Chapter ${number}`)]],
    [['Rozdział 1', 'Rozdział 2', 'Rozdział 3']],
    [['Prologue', 'Chapter 1', 'Chapter 2', 'Epilogue: Home']],
    [['楔子', '第一章 风', '第二章 雨', '番外一 晴']],
    [['1話 雪', '2話 春が来た。', '3話 雨']],
    [['第301章 风', '第302章 雨', '第303章 雪']],
  ])('finds %j', async (headings) => {
    expect(await importTitles(joinSections(headings))).toEqual(headings);
  });

  it.each([
    ['a repeated number', ['Chapter 1', 'Chapter 2', 'Chapter 2', 'Chapter 3']],
    ['a misspelled number', ['Erstes Kapitel', 'Zweiets Kapitel', 'Drittes Kapitel']],
    ['a misspelled keyword', ['CHAPTER I', 'CHAPTEK II', 'CHAPTER III']],
    ['a misprinted numeral', ['I', 'II', 'III', 'VI', 'V', 'VI']],
  ])('keeps a heading with %s', async (_, headings) => {
    expect(await importTitles(joinSections(headings))).toEqual(headings);
  });

  it.each(['', 'The Salt Road\n\n'])('finds exactly 30 chapters after %j', async (titleLine) => {
    const headings = range(1, 31).map((number) => `Chapter ${number}`);

    expect(await importTitles(titleLine + joinSections(headings))).toEqual(headings);
  });

  it('finds 2,001 chapters of one sentence each', async () => {
    const headings = range(1, 2002).map((number) => `第${number}章`);

    expect(await importTitles(headings.map((heading) => `${heading}\n风起。\n`).join(''))).toEqual(
      headings,
    );
  });

  it('finds chapters of very different lengths', async () => {
    expect(await importTitles(`Chapter 1\nFog.\nChapter 2\n${PROSE.repeat(50)}`)).toEqual([
      'Chapter 1',
      'Chapter 2',
    ]);
  });

  it('appends the titles on the following lines', async () => {
    const source = joinSections(['CHAPTER I\nFog', 'CHAPTER II.\n\nWind']);

    expect(await importTitles(source)).toEqual(['CHAPTER I: Fog', 'CHAPTER II. Wind']);
  });

  it('joins a part heading to its first chapter', async () => {
    const source = joinSections(['ACT I\n\nSCENE I', 'SCENE II', 'ACT II\n\nSCENE I']);

    expect(await importTitles(source)).toEqual(['ACT I · SCENE I', 'SCENE II', 'ACT II · SCENE I']);
  });

  it('splits at the 話 that each 章 groups', async () => {
    const source = joinSections([
      '第一章 旅\n\n第1話 雪',
      '第2話 風',
      '第二章 都\n\n第3話 雨',
      '第4話 霧',
    ]);

    expect(await importTitles(source)).toEqual([
      '第一章 旅 · 第1話 雪',
      '第2話 風',
      '第二章 都 · 第3話 雨',
      '第4話 霧',
    ]);
  });

  it('takes no title from the first paragraph of a double-spaced file', async () => {
    const source = joinSections(
      ['Chapter 1\n\n“Fog!”', 'Chapter 2\n\n“Wind!”'],
      `${PROSE}\n\n${PROSE}`,
    );

    expect(await importTitles(source.replaceAll('\n', '\n\n'))).toEqual(['Chapter 1', 'Chapter 2']);
  });

  it('finds a heading that runs into its first paragraph', async () => {
    const source = `第一章 风\n风起。\n第二章 雨${'雨下了一夜。'.repeat(30)}\n雨停。\n第三章 雪\n雪落。`;

    expect(await importTitles(source)).toHaveLength(3);
  });
});

describe('repeated headings', () => {
  const headings = ['Chapter 1', 'Chapter 2', 'Chapter 3'];

  it.each([
    ['under a date', 'Updated on 3 March, 12:00,'],
    ['as a running head', PROSE],
  ])('ignores a heading that is printed again %s', async (_, textBetween) => {
    const source = joinSections(
      headings.map((heading) => `${heading}\n\n${textBetween}\n\n${heading}`),
    );

    expect(await importTitles(source)).toEqual(headings);
  });

  it('names the number once in the title', async () => {
    const source = joinSections(headings.map((heading) => `${heading}\n\n${heading}: Fog`));

    expect(await importTitles(source)).toEqual([
      'Chapter 1: Fog',
      'Chapter 2: Fog',
      'Chapter 3: Fog',
    ]);
  });
});

describe('lines that only resemble headings', () => {
  it('ignores Chinese prose that starts with an ordinal', async () => {
    const source = '第一章 开学\n第二节课迟到了。\n第三回合他输了。\n第二章 放学\n天黑了。';

    expect(await importTitles(source)).toEqual(['第一章 开学', '第二章 放学']);
  });

  it.each([
    ['years', joinSections(['1914', '1915', '1916'])],
    ['stanza numbers', joinSections(['1', '2', '3', '4'], STANZA)],
    ['page numbers', joinSections(['1', '2', '3', '4'], `${PROSE} The boats`)],
    ['a numbered list', `1. Rope\n2. Lamp\n3. Bread\n\n${PROSE}`],
    [
      'Japanese dialogue',
      ['寒い', '雪だ', '帰ろう', 'ええ']
        .map((speech) => `${'雪が降った。'.repeat(50)}\n「${speech}」\n`)
        .join('')
        .repeat(2),
    ],
    ['speaker names', joinSections(['GUARD', 'KING'], PROSE.slice(0, 449)).repeat(6)],
  ])('does not split at %s', async (_, source) => {
    expect(await importTitles(source)).toHaveLength(1);
  });

  it('ignores a summary of the first chapter in an introduction', async () => {
    const source = joinSections([
      'Introduction',
      'Chapter 1. The story opens at sea.',
      'Chapter 1',
      'Chapter 2',
    ]);

    expect(await importTitles(source)).toEqual(['Introduction', 'Chapter 1', 'Chapter 2']);
  });

  it('leaves numbered sections inside their chapters', async () => {
    const source = joinSections(['Chapter 1', 'I', 'II', 'Chapter 2', 'I', 'II']);

    expect(await importTitles(source)).toEqual(['Chapter 1', 'Chapter 2']);
  });
});

describe('a printed table of contents', () => {
  it('is not a run of chapters', async () => {
    const book = await importText(
      'Contents\nChapter 1\nChapter 2\n\n  Chapter 1\nFog.\n\n  Chapter 2\nWind.',
    );

    expect(getChapterTexts(book)).toEqual([
      'Contents\nChapter 1\nChapter 2\n\nChapter 1\nFog.\n\n',
      'Chapter 2\nWind.',
    ]);
  });

  it('is not confused with a last act of short scenes', async () => {
    const source =
      joinSections(['SCENE I', 'SCENE II', 'SCENE III', 'SCENE IV'], PROSE.repeat(4)) +
      joinSections(['SCENE I', 'SCENE II'], PROSE.repeat(9)) +
      joinSections(['SCENE I', 'SCENE II', 'SCENE III']);

    expect(await importTitles(source)).toHaveLength(9);
  });

  it('loses to headings in another style', async () => {
    const contents = 'Chapter 1\nChapter 2\nChapter 3\n\n';

    expect(await importTitles(contents + joinSections(['I', 'II', 'III']))).toEqual([
      'I',
      'II',
      'III',
    ]);
  });

  it('is one chapter at the end of the book', async () => {
    const source = `${joinSections(['Chapter 1', 'Chapter 2'])}Contents\n\nChapter 1\nChapter 2`;

    expect(await importTitles(source)).toEqual(['Chapter 1', 'Chapter 2', 'Contents']);
  });

  it('gives no parts that the book itself does not head', async () => {
    const contents = ['Part I', 'Part II', 'Part III']
      .map((part) => `${part}\n\nAt sea.\n\n`)
      .join('');

    expect(await importTitles(contents + joinSections(['I', 'II', 'III']))).toEqual([
      'I',
      'II',
      'III',
    ]);
  });

  it('gives the undivided stories around those that have chapters', async () => {
    const source =
      'Contents\n\nFog\nWind\nRain\nSnow\n\n' +
      joinSections(['FOG', 'WIND\n\nI', 'II', 'III', 'RAIN\n\nI', 'II', 'III', 'SNOW']).replace(
        /^I/gm,
        'Chapter I',
      );

    const titles = await importTitles(source);

    expect([titles[0], titles[1], titles.at(-1)]).toEqual(['FOG', 'WIND · Chapter I', 'SNOW']);
  });

  it('tells titles from other short lines', async () => {
    const contents = 'Contents\n\nFog 1\nWind 9\nRain 17\n\n';

    expect(
      await importTitles(contents + joinSections(['Fog', 'Wind', 'No Entry', 'Rain'])),
    ).toEqual(['Fog', 'Wind', 'Rain']);
  });
});

describe('unnumbered titles', () => {
  it('finds titles in capitals', async () => {
    expect(await importTitles(joinSections(['FOG', 'WIND', 'RAIN']))).toEqual([
      'FOG',
      'WIND',
      'RAIN',
    ]);
  });

  it('prefers the lines with the most space above them', async () => {
    const source = joinSections(['\n\n\n\nFOG', 'THE HARBOR MASTER', '\n\n\nWIND', '\n\n\nRAIN']);

    expect(await importTitles(source)).toEqual(['FOG', 'WIND', 'RAIN']);
  });

  it('finds a title in quotation marks that space sets apart', async () => {
    const titles = ['Fog', '“Who Goes There?”', 'Wind', 'Rain'];

    expect(await importTitles(joinSections(titles, `${PROSE}\n\n\n`))).toEqual(titles);
  });

  it('names the front matter after the author if a later chapter has the title of the book', async () => {
    const source = `Title: Wind\nAuthor: Anonymous\n\n${PROSE}\n\n${joinSections(['FOG', 'WIND', 'RAIN'])}`;

    expect(await importTitles(source)).toEqual(['Anonymous', 'FOG', 'WIND', 'RAIN']);
  });

  it('finds a bulleted title that is a question', async () => {
    const source = joinSections(
      ['☆、初见', '☆、你是谁？', '☆、夜雨', '☆、重逢', '☆、远行'],
      '风起了。\n'.repeat(200),
    );

    expect(await importTitles(source)).toEqual(['初见', '你是谁？', '夜雨', '重逢', '远行']);
  });

  it('finds Aozora heading annotations', async () => {
    const headings = ['霧', '風', '雨'].map((title) => `${title}［＃「${title}」は中見出し］`);

    expect(await importTitles(joinSections(headings, '雪が降った。'.repeat(50)))).toEqual([
      '霧',
      '風',
      '雨',
    ]);
  });

  it('finds Markdown headings in a .txt file', async () => {
    expect(await importTitles('# Fog\nGrey.\n## Wind\nCold.')).toEqual(['Fog', 'Wind']);
  });
});
