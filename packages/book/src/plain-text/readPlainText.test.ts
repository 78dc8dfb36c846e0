import { range } from 'es-toolkit';
import { importText } from '../../test/importText';

const WRAPPED_LINES = [
  'The ferry left before dawn, and by the time that the sun had cleared',
  'the hills we were far out on the water with nothing to look at except',
  'Norway and the long wake that followed us all the way across the grey',
  'sea.',
];
const CHINESE_SENTENCE = '天还没有亮，渡船就离开了码头。';
const CHINESE_TITLE = '老船夫雾里辞渡口 小书生雨中过长桥';

async function normalizeText(source: string) {
  return (await importText(source)).text;
}

it.each([
  ['collapses blank runs', '\n\nFog.\n\n \n\n\nWind.\n\n', 'Fog.\n\nWind.'],
  ['drops control characters', 'Fo\u0007g and\u200b wind.\u001a', 'Fog and wind.'],
  ['collapses runs of spaces', '   Fog.   Wind.\tRain.', 'Fog. Wind. Rain.'],
  ['collapses padding', `Fog.${'\u3000'.repeat(20_000)}Wind.`, 'Fog. Wind.'],
  ['composes accents', 'cafe\u0301', 'caf\u00e9'],
  ['expands ligatures', 'The ﬁrst ﬂight', 'The first flight'],
  ['removes emphasis underscores', 'It was _not_ my _own fault_.', 'It was not my own fault.'],
  ['keeps other underscores', 'Set max_line_count to ____.', 'Set max_line_count to ____.'],
  ['removes ruby', '夕方｜折戸《おりど》の蔭《かげ》に', '夕方折戸の蔭に'],
  ['keeps Chinese book titles', '他读《论语》。', '他读《论语》。'],
  ['removes Aozora annotations', '雪だ［＃「雪だ」に傍点］。', '雪だ。'],
  [
    'removes an Aozora legend with trailing spaces',
    `${'-'.repeat(30)} \n【テキスト中に現れる記号について】 \n《》：ルビ \n${'-'.repeat(30)} \n雪だ。`,
    '雪だ。',
  ],
  ['decodes an annotated character', '※［＃「口＋世」、U+546D、1-2］だ', '呭だ'],
  ['keeps emoji sequences', '👩‍👩‍👧', '👩‍👩‍👧'],
])('%s', async (_, source, expectedText) => {
  expect(await normalizeText(source)).toBe(expectedText);
});

it('joins wrapped prose and keeps the lines of verse', async () => {
  const source = `${WRAPPED_LINES.join('\n')}\n\n    The wind is up,\n    the sail is torn,\n    And we go on.`;

  expect(await normalizeText(source)).toBe(
    `${WRAPPED_LINES.join(' ')}\n\nThe wind is up,\nthe sail is torn,\nAnd we go on.`,
  );
});

it('keeps the items of a list apart in a wrapped file', async () => {
  const list = '- A coil of rope that was long enough to reach the bottom of the well\n- A lamp';

  expect(await normalizeText(`${WRAPPED_LINES.join('\n')}\n\n${list}`)).toContain(list);
});

it('starts a paragraph at an indented line of a wrapped file', async () => {
  const fullLines = WRAPPED_LINES.slice(0, 3);

  expect(await normalizeText(`${fullLines.join('\n')}\n   Night fell.`)).toBe(
    `${fullLines.join(' ')}\nNight fell.`,
  );
});

it('joins wrapped Chinese without spaces', async () => {
  const line = '山外青山楼外楼'.repeat(5);

  expect(await normalizeText(`${line}\n${line}\n完。`)).toBe(`${line}${line}完。`);
});

it('joins prose that is wrapped as narrowly as verse', async () => {
  const paragraph = Array<string>(10).fill(WRAPPED_LINES.join(' ')).join(' ');

  expect(await normalizeText(paragraph.replace(/(.{1,44})(?: |$)/g, '$1\n'))).toBe(paragraph);
});

it('keeps the lines of verse that start in lower case', async () => {
  const stanza = [
    'The ferry left the pier before the morning,',
    'and all the hills were grey behind us,',
    'no gull came out to follow in the wake,',
    'no lamp was lit on the shore.',
  ].join('\n');
  const source = Array<string>(10).fill(stanza).join('\n\n');

  expect(await normalizeText(source)).toBe(source);
});

it('joins Chinese that is wrapped at 22 characters', async () => {
  const paragraph = CHINESE_SENTENCE.repeat(50);

  expect(await normalizeText(paragraph.replace(/.{22}/g, '$&\n'))).toBe(paragraph);
});

it('joins a Chinese paragraph that is wrapped more narrowly than its neighbors', async () => {
  const wideParagraph = CHINESE_SENTENCE.repeat(20);
  const narrowParagraph = CHINESE_SENTENCE.repeat(3);
  const source = [
    wideParagraph.replace(/.{35}/g, '$&\n'),
    narrowParagraph.replace(/.{24}/g, '$&\n'),
  ].join('\n\n');

  expect(await normalizeText(source)).toBe(`${wideParagraph}\n\n${narrowParagraph}`);
});

it('does not take equally long contents entries for wrapped prose', async () => {
  const source = range(10, 40)
    .map((number) => `第${number}回 ${CHINESE_TITLE}`)
    .join('\n');

  expect(await normalizeText(source)).toBe(source);
});

it('does not join a Chinese heading that fills its line to the prose under it', async () => {
  const heading = `第一回 ${CHINESE_TITLE}\n`;
  const paragraph = CHINESE_SENTENCE.repeat(50);

  expect(await normalizeText(heading + paragraph.replace(/.{22}/g, '$&\n'))).toBe(
    heading + paragraph,
  );
});

it('joins the lines of a double-spaced file', async () => {
  const lines = Array<string>(12).fill(
    'and the long wake followed us all the way across the grey sea',
  );

  expect(await normalizeText(lines.join('\n\n'))).toBe(lines.join(' '));
});

it.each(['\r\n', '\r', '  \n'])(
  'normalizes a long file whose lines end in %j alike',
  async (lineEnd) => {
    const source =
      `${WRAPPED_LINES.join('\n').replace('cleared\nthe', '_cleared\nthe_')}\n\n`.repeat(5000);

    expect(await normalizeText(source.replaceAll('\n', lineEnd))).toBe(await normalizeText(source));
  },
);

it('keeps unwrapped paragraphs on their own lines', async () => {
  const source = 'The ferry left before dawn, and we were soon far out on the water.\n'
    .repeat(5)
    .trim();

  expect(await normalizeText(source)).toBe(source);
});

it('keeps lower-case notes on their own lines', async () => {
  const source = [
    'pick up the parcel from the post office before friday evening',
    'ask the bank whether the rate is fixed for two years or for five, and what it costs to leave',
    'renew passport',
  ].join('\n');

  expect(await normalizeText(source)).toBe(source);
});
