import { measureText } from '@reader/pagination';
import { MAX_PART_PAYLOAD_BYTES } from '@reader/protocol';
import { FAKE_GARMIN_DISPLAY } from '../../../../../../test/fakes/garmin/fakeGarminDisplay';
import { createGarminPageLayout } from './createGarminPageLayout';
import { createPageEncoder, formatPages } from './createPageEncoder';

function createLayout(fontSize: number, lineSpacing = 1.3) {
  return createGarminPageLayout(FAKE_GARMIN_DISPLAY, { fontSize, lineSpacing });
}

it.each([
  [12, 0],
  [15, 0],
  [18, 1],
  [32, 4],
])('maps fontSize %i to font %i', (fontSize, fontIndex) => {
  expect(createLayout(fontSize).fontIndex).toBe(fontIndex);
});

it('measures an accented letter as its base letter', () => {
  const { metrics, fontSize } = createLayout(15);

  expect(measureText('íÉ', metrics, fontSize)).toBe(measureText('iE', metrics, fontSize));
});

it('writes the layout line, the pages and the length of the text', () => {
  expect(formatPages('Fog\n\nIt rained.\n', createLayout(15))).toBe(
    '0 38 12 77 0 1\f0\nFog\n\n1\tIt rained.\f16\n',
  );
});

it('corrects the offset of an indented line', () => {
  expect(formatPages('  Fog\n   Rain', createLayout(15))).toContain('\n2\tFog\n\n3\tRain\f');
});

it.each([
  ['English', 'It rained all night. '],
  ['Chinese', '渡船九点离岸。'],
])('needs no offset correction within a paragraph of %s', (_language, sentence) => {
  expect(formatPages(sentence.repeat(50), createLayout(15))).not.toContain('\t');
});

it('has one layoutKey for the font sizes that share a font', () => {
  const layoutKeys = [14, 15, 18].map((size) => createPageEncoder(createLayout(size)).layoutKey);

  expect(layoutKeys).toEqual(['416-416-0-34-38', '416-416-0-34-38', '416-416-1-43-48']);
});

it('keeps the longest Chinese part within the payload limit', () => {
  const encoder = createPageEncoder(createLayout(32, 2));

  const payload = encoder.encodePart('雨'.repeat(encoder.maxPartCharCount));

  expect(payload.length).toBeLessThan(MAX_PART_PAYLOAD_BYTES);
});
