import { getChapterTexts, importText, importTitles, PROSE } from '../../test/importText';

it.each([
  ['emphasis', 'A **bold** and _quiet_ ~~old~~ `word`', 'A bold and quiet old word'],
  ['links', '[Home](https://example.com) and [more][1]\n\n[1]: /more', 'Home and more'],
  ['footnotes', '风[^1]\n\n[^1]: 东风。', '风[^1]\n\n[^1]: 东风。'],
  ['images', '![A map](map.png)', 'A map'],
  ['bullet lists', '- Rope\n- Lamp', '• Rope\n• Lamp'],
  ['numbered lists', '3. Rope\n\n4. Lamp', '3. Rope\n4. Lamp'],
  ['tables', '| Day | Wind |\n| - | - |\n| Mon | 4 |', 'Day | Wind\nMon | 4'],
  ['HTML', '<p>Fog &amp; <b>wind</b></p><script>run()</script>', 'Fog & wind'],
  ['unknown tags', 'Return List<Item> here.', 'Return List<Item> here.'],
  ['an unclosed tag', 'The <title> tag.\n\nWind.', 'The <title> tag.\n\nWind.'],
  ['an unclosed comment', '<!-- Fog.\n\nWind.', '<!-- Fog.\n\nWind.'],
  ['a line in angle brackets', '<Status Window>\nLevel 3', '<Status Window>\nLevel 3'],
  ['Markdown inside HTML', '<aside>\nBring **cash**.\n\n</aside>', 'Bring cash.'],
  ['adjacent images', '![Fog](a.png)![Wind](b.png)', 'Fog Wind'],
  ['an embedded image', `![A map](data:image/png;base64,${'A'.repeat(50_000)})`, 'A map'],
  ['an empty table cell', '| Day | | Wind |\n| - | - | - |', 'Day | | Wind'],
  ['a speaker in brackets', '[Guard]: Halt!', '[Guard]: Halt!'],
  ['wiki links', '[[Fog]], [[Notes/Wind|wind]], ![[map.png|300]]', 'Fog, wind, map.png'],
  ['highlights', 'If a == b, ==stop==.', 'If a == b, stop.'],
  ['a callout', '> [!note] Fog\n> Grey. ^ab12cd', 'note: Fog\nGrey.'],
  ['bold Chinese that ends in punctuation', '**注意：**风大。', '注意：风大。'],
  ['one paragraph per line', `${PROSE}\n${PROSE}`, `${PROSE}\n${PROSE}`],
  ['code', '```\nif a < b:\n    stop()\n```', 'if a < b:\n    stop()'],
  ['verse', 'The wind is up,\nThe sail is torn.', 'The wind is up,\nThe sail is torn.'],
  ['wrapped prose', `${'word '.repeat(14)}and\nmore.`, `${'word '.repeat(14)}and more.`],
  ['wrapped Chinese', '他走进\n房间。', '他走进房间。'],
])('converts %s to plain text', async (_, source, expectedText) => {
  expect((await importText(source, 'a.md')).text).toBe(expectedText);
});

it('starts chapters at #, ## and setext headings only', async () => {
  const source = '# Fog\nGrey.\n\n## Wind\nCold.\n\n### Gusts\nBrief.\n\nRain\n----\nWet.';

  expect(await importTitles(source, 'a.md')).toEqual(['Fog', 'Wind', 'Rain']);
});

it('starts no chapter inside a code block', async () => {
  const book = await importText('# Shell\n\nUse C# here.\n\n```\n# list files\nls\n```', 'a.md');

  expect(getChapterTexts(book)).toEqual(['Shell\n\nUse C# here.\n\n# list files\nls']);
});

it('creates no empty chapter for a title directly above a section', async () => {
  expect(await importTitles('# Title\n## Section\nText.', 'a.md')).toEqual(['Title · Section']);
});

it('reads front matter as metadata', async () => {
  const book = await importText('---\ntitle: 1999\nauthor: Anonymous\n---\nSnow fell.', 'a.md');

  expect(book).toMatchObject({ title: '1999', author: 'Anonymous', text: 'Snow fell.' });
});

it('keeps text between two rules that is not front matter', async () => {
  expect((await importText('---\nFog.\n\n---\nWind.', 'a.md')).text).toBe('Fog.\n\nWind.');
});

it('takes the title from the only top-level heading', async () => {
  expect((await importText('# Tides\n\n## Fog\nGrey.', 'README.md')).title).toBe('Tides');
});

describe('a file that is parsed in several segments', () => {
  it('resolves a link that is defined at the end', async () => {
    const book = await importText(`[Home][1]\n\n${`${PROSE}\n\n`.repeat(50)}[1]: /home`, 'a.md');

    expect(book.text.slice(0, 5)).toBe('Home\n');
  });

  it.each([
    ['list', '- Rope\n'.repeat(5000), '• Rope '.repeat(5000)],
    ['table', `a | b\n-|-\n${'**Mon** | 4\n'.repeat(5000)}`, `a | b ${'Mon | 4 '.repeat(5000)}`],
    ['quotation', '> Fog fell.\n'.repeat(5000), 'Fog fell. '.repeat(5000)],
    ['line', 'Fog _fell_. '.repeat(5000), 'Fog fell. '.repeat(5000)],
  ])('keeps each word of a long %s once', async (_, source, expectedWords) => {
    const { text } = await importText(source, 'a.md');

    expect(text.replace(/\s+/g, ' ')).toBe(expectedWords.trim());
  });

  it('does not reopen a code block that many link definitions follow', async () => {
    const source = `# Shell\n\n~~~\nls\n~~~\n${'[1]: /home\n'.repeat(2000)}\n# End\nDone.`;

    expect(await importTitles(source, 'a.md')).toEqual(['Shell', 'End']);
  });

  it('starts no chapter inside a long code block', async () => {
    const source = `# Shell\n\n\`\`\`\n${'# comment\nls\n\n'.repeat(8000)}\`\`\`\n\n# End\nDone.`;

    expect(await importTitles(source, 'a.md')).toEqual(['Shell', 'End']);
  });
});
