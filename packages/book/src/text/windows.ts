import type { Task } from '../Task';
import { snapToGrapheme } from './graphemes';

/** The amount of text that one step of a `Task` processes. */
export const WINDOW_LENGTH = 32 * 1024;
/** Parsing dense Markdown, HTML or XML costs far more per character. */
export const MARKUP_WINDOW_LENGTH = 8 * 1024;

const MIN_WINDOW_SHARE = 0.75;
const SOURCE_BLANK_LINE = /\n[ \t\r]{0,100}\n|\r[ \t]{0,100}\r(?=[^\r\n])/;
const SEPARATORS = ['\n\n', '\n', '. ', '。', '! ', '? ', '！', '？', ' ', '，'];

/** Returns the offset after the last of the strongest separators in `[minOffset, maxOffset)`. */
export function findBreakOffset(text: string, minOffset: number, maxOffset: number): number {
  const searchedText = text.slice(minOffset, maxOffset);
  for (const separator of SEPARATORS) {
    const index = searchedText.lastIndexOf(separator);
    if (index >= 0) return minOffset + index + separator.length;
  }
  return snapToGrapheme(text, maxOffset);
}

export function findWindowEnd(text: string, startOffset: number, length: number): number {
  if (startOffset + length >= text.length) return text.length;
  return findBreakOffset(text, startOffset + length * MIN_WINDOW_SHARE, startOffset + length);
}

/** Yields consecutive parts of `text`, each with the fraction of `text` that ends with it. */
export function* splitIntoWindows(
  text: string,
  length: number,
): Generator<[window: string, fraction: number]> {
  let startOffset = 0;
  while (startOffset < text.length) {
    const endOffset = findWindowEnd(text, startOffset, length);
    yield [text.slice(startOffset, endOffset), endOffset / text.length];
    startOffset = endOffset;
  }
}

/** Returns an offset near the end of `text`, whose line ends need not be normalized. */
function findSourceBreak(text: string): number {
  const minOffset = Math.floor(text.length * MIN_WINDOW_SHARE);
  const match = SOURCE_BLANK_LINE.exec(text.slice(minOffset));
  if (match) return minOffset + match.index + match[0].length;
  return findBreakOffset(text, minOffset, text.length - 1);
}

/** Moves each cut between `chunks` back to a separator, and transforms the resulting windows. */
export function* mapWindows(
  chunks: string[],
  transformWindow: (text: string) => string,
): Task<string[]> {
  const windows: string[] = [];
  let remainder = '';
  for (const [index, chunk] of chunks.entries()) {
    const text = remainder + chunk;
    const endOffset = index < chunks.length - 1 ? findSourceBreak(text) : text.length;
    windows.push(transformWindow(text.slice(0, endOffset)));
    remainder = text.slice(endOffset);
    yield (index + 1) / chunks.length;
  }
  return windows;
}
