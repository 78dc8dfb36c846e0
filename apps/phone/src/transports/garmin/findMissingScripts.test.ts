import { findMissingScripts } from './findMissingScripts';

it.each([
  ['春雨', ['han']],
  ['雨がふる', ['han', 'kana']],
  ['Hello नमस्ते', ['other']],
  ['It’s 5 µm — café, Привет, λόγος… 😀', []],
])('finds in "%s" the scripts %j', (text, expected) => {
  expect(findMissingScripts(text, { scripts: ['latin', 'cyrillic', 'greek'] })).toEqual(expected);
});

it('accepts Chinese for a watch with Han fonts', () => {
  expect(findMissingScripts('春雨', { scripts: ['latin', 'han'] })).toEqual([]);
});

it('ignores one foreign word in a long text', () => {
  expect(findMissingScripts(`${'Rain fell. '.repeat(50)}春雨`, { scripts: ['latin'] })).toEqual([]);
});
