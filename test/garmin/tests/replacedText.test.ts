import { range } from 'es-toolkit';
import { SimulatedWatch } from '../SimulatedWatch';
import { installBook, joinVisibleText, openBook, readFirstBook } from '../testHelpers';

jest.useFakeTimers();

/** Sends a range of `text` again, as a chapter of its own. */
function resendRange(watch: SimulatedWatch, text: string, startOffset: number, endOffset: number) {
  return installBook(watch, [text], {
    book: { revision: 2 },
    chapters: [{ id: 'split', title: 'Split', index: 0, startOffset, endOffset }],
  });
}

async function readAfterResending(text: string, startOffset: number, endOffset: number) {
  const watch = new SimulatedWatch();
  await installBook(watch, [text]);
  await resendRange(watch, text, startOffset, endOffset);
  return readFirstBook(watch);
}

/** Returns the offset of every seventh code point. */
function listSplitOffsets(text: string) {
  const codePoints = Array.from(text);
  return range(7, codePoints.length, 7).map((count) => codePoints.slice(0, count).join('').length);
}

it('does not repeat the paragraphs of a page whose middle was sent again', async () => {
  expect(await readAfterResending('Fog\nSun\nIce\n', 4, 8)).toBe('FogSunIce');
});

it('does not repeat the words of a line whose middle was sent again', async () => {
  expect(await readAfterResending('Fog Sun Ice', 4, 8)).toBe('FogSunIce');
});

describe.each([
  ['English', 'Fog\n\n' + 'The harbor was closed all night, and nobody came.  '.repeat(3)],
  ['hyphenated words', 'A well-known—and incomprehensibilities-laden—tale. '.repeat(3)],
  ['indented Chinese', '\u3000\u3000风起于青萍之末，浪成于微澜之间。渡船九点离岸。\n'.repeat(3)],
  ['four-byte characters', 'Signs 𠮷😀 and 😀 more '.repeat(5)],
])('a paragraph of %s that is split in two', (_name, text) => {
  it('is shown once after its first half is sent again', async () => {
    for (const offset of listSplitOffsets(text)) {
      expect(await readAfterResending(text, 0, offset)).toBe(joinVisibleText([text]));
    }
  });

  it('is shown once after its second half is sent again', async () => {
    for (const offset of listSplitOffsets(text)) {
      expect(await readAfterResending(text, offset, text.length)).toBe(joinVisibleText([text]));
    }
  });
});

it('cuts the longest line within the watchdog limit', async () => {
  const text = `a${'\u0301'.repeat(1_880)} b`;

  expect(await readAfterResending(text, 0, text.length - 1)).toBe(joinVisibleText([text]));
});

it('keeps a remaining line at the height for which it was measured', async () => {
  const watch = await openBook(['Fog\nSun\nIce']);
  const lineBox = watch.getTextBoxes().find(({ text }) => text === 'Ice');
  watch.pressButtons('back');

  await resendRange(watch, 'Fog\nSun\nIce', 0, 8);

  watch.pressButtons('start', 'down');
  expect(watch.getTextBoxes()).toContainEqual(lineBox);
});

it('starts the excerpt of a bookmark at the remaining text', async () => {
  const watch = new SimulatedWatch();
  await installBook(watch, ['Fog\nSun Ice\nSea']);
  await resendRange(watch, 'Fog\nSun Ice\nSea', 0, 8);
  watch.pressButtons('start', 'down');

  watch.holdScreen();

  expect(watch.storage.exportJson()['bookmarks:b1']).toMatchObject({ excerpts: ['Ice Sea'] });
});
