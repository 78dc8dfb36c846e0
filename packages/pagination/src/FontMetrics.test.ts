import { type FontMetrics, measureText } from './FontMetrics';

const metrics: FontMetrics = {
  unitsPerEm: 1000,
  advanceByCodePoint: { 0x69: 300 },
  fallbackRanges: [{ firstCodePoint: 0x4e00, lastCodePoint: 0x9fff, advance: 1000 }],
  defaultAdvance: 1200,
};

it('scales the advances of the font to fontSize', () => {
  expect(measureText('ii', metrics, 10)).toBe(6);
});

it('uses the fallback range of a code point that the font lacks', () => {
  expect(measureText('雨', metrics, 10)).toBe(10);
});

it('counts a surrogate pair as one default advance', () => {
  expect(measureText('🐋', metrics, 10)).toBe(12);
});
