import { findSplitPoint } from './findSplitPoint';

/** `|` marks the cursor in a passage that starts at book offset 100. */
function findMarkedSplitPoint(markedText: string, chapterStartOffset = 100) {
  const text = markedText.replace('|', '');
  const passage = { text, startOffset: 100, endOffset: 100 + text.length };
  const chapter = { startOffset: chapterStartOffset, endOffset: passage.endOffset };
  return findSplitPoint(chapter, passage, markedText.indexOf('|'));
}

it('returns the book offset of the cursor', () => {
  expect(findMarkedSplitPoint('Fog. |Wind.')?.offset).toBe(105);
});

it('moves from the end of a paragraph to the start of the next', () => {
  expect(findMarkedSplitPoint('Fog.|\n\nWind.')?.offset).toBe(106);
});

it('quotes the first four words', () => {
  expect(findMarkedSplitPoint('Fog. |The wind rose at night.')?.excerpt).toBe('The wind rose at');
});

it.each(['|Fog.', ' \n|Fog.', 'Fog.|', 'Fog.|\n\n'])('has no split point for %j', (markedText) => {
  expect(findMarkedSplitPoint(markedText)).toBeNull();
});

it('splits at the start of a later passage', () => {
  expect(findMarkedSplitPoint('|Fog.', 0)?.offset).toBe(100);
});
