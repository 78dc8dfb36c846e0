import {
  countRangesWithin,
  findOverlappingRanges,
  intersectRanges,
  mergeRanges,
  overlayRanges,
  subtractRanges,
} from './textRanges';

const createRange = (startOffset: number, endOffset: number) => ({ startOffset, endOffset });

it('does not count a touching range as overlapping', () => {
  const ranges = [createRange(0, 5), createRange(5, 8), createRange(8, 9)];

  expect(findOverlappingRanges(ranges, createRange(5, 8))).toEqual([createRange(5, 8)]);
});

it.each([
  [createRange(0, 9), 3],
  [createRange(1, 8), 1],
  [createRange(6, 7), 0],
])('counts the ranges within %j as %i', (bounds, expectedCount) => {
  const ranges = [createRange(0, 5), createRange(5, 8), createRange(8, 9)];

  expect(countRangesWithin(ranges, bounds)).toBe(expectedCount);
});

it('merges unordered ranges that touch or overlap', () => {
  const ranges = [createRange(9, 12), createRange(3, 6), createRange(0, 3), createRange(4, 5)];

  expect(mergeRanges(ranges)).toEqual([createRange(0, 6), createRange(9, 12)]);
});

it('subtracts several ranges from one', () => {
  const remainders = subtractRanges([createRange(0, 10)], [createRange(2, 4), createRange(8, 20)]);

  expect(remainders).toEqual([createRange(0, 2), createRange(4, 8)]);
});

it('intersects ranges', () => {
  const ranges = intersectRanges([createRange(0, 4), createRange(6, 10)], [createRange(2, 7)]);

  expect(ranges).toEqual([createRange(2, 4), createRange(6, 7)]);
});

it('overlays a lower revision and yields to a higher one', () => {
  const oldRanges = [
    { ...createRange(0, 4), revision: 1 },
    { ...createRange(4, 8), revision: 3 },
  ];

  expect(overlayRanges(oldRanges, [{ ...createRange(2, 6), revision: 2 }])).toEqual([
    { ...createRange(0, 2), revision: 1 },
    { ...createRange(2, 4), revision: 2 },
    { ...createRange(4, 8), revision: 3 },
  ]);
});
