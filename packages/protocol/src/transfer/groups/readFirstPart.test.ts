import { readFirstPart } from './readFirstPart';

function readPart(text: string, maxCharCount: number) {
  return readFirstPart(
    async ({ startOffset, endOffset }) => text.slice(startOffset, endOffset),
    { startOffset: 0, endOffset: text.length },
    maxCharCount,
  );
}

it.each([
  ['keeps a text of exactly the limit', 'ab cd\nefgh', 'ab cd\nefgh'],
  ['prefers a paragraph break to a later space', 'abcdef\ng hijk', 'abcdef\n'],
  ['keeps a blank line with its paragraph', 'abcdef\n\nghijk', 'abcdef\n\n'],
  ['does not start the next part with a blank line', 'abcde\nfgh\n\nijk', 'abcde\n'],
  ['does not leave a heading alone', 'I\nabc de fghij', 'I\nabc de '],
  ['cuts Chinese text after a sentence', '春雨落下来了。风也起来了。', '春雨落下来了。'],
  ['cuts at the limit without any break', 'abcdefghijklm', 'abcdefghij'],
  ['keeps a combining accent with its letter', 'abcdefghie\u0301k', 'abcdefghi'],
  ['keeps an emoji sequence whole', 'abcdefgh👩‍🚀', 'abcdefgh'],
  ['keeps a skin tone with its emoji', 'abcdefgh👍🏽', 'abcdefgh'],
  ['keeps a flag whole', '🇫🇷🇩🇪🇯🇵', '🇫🇷🇩🇪'],
  ['cuts a grapheme over the limit between code points', '👨‍👩‍👧‍👦', '👨‍👩‍👧\u200d'],
])('%s', async (_description, text, expectedPart) => {
  expect(await readPart(text, 10)).toBe(expectedPart);
});
