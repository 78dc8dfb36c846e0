import { parseChapterRange } from './parseChapterRange';

it('converts chapter numbers to indexes', () => {
  expect(parseChapterRange('1', '2000', 2_000)).toEqual({
    first: { index: 0 },
    last: { index: 1_999 },
  });
});

it('accepts full-width digits', () => {
  expect(parseChapterRange('１２', '20', 20).first).toEqual({ index: 11 });
});

it.each(['', '0', '21', '1.5', '-1', '1e1', 'ten'])('rejects "%s" for 20 chapters', (text) => {
  expect(parseChapterRange(text, '20', 20).first).toEqual({ error: 'outOfRange' });
});

it('rejects a range that ends before it starts', () => {
  expect(parseChapterRange('5', '4', 20).last).toEqual({ error: 'reversed' });
});
