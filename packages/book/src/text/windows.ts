import type { Task } from '../Task';
import { snapToGrapheme } from './graphemes';

/** The amount of text that one step of a `Task` processes. */
export const WINDOW_LENGTH = 32 * 1024;
/** Parsing dense Markdown, HTML or XML costs far more per character. */
export const MARKUP_WINDOW_LENGTH = 8 * 1024;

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
  return findBreakOffset(text, startOffset + length * 0.75, startOffset + length);
}

/** Yields consecutive parts of `text`, each with the fraction of `text` that ends with it. */
export function* splitIntoWindows(
  text: string,
  length = WINDOW_LENGTH,
): Generator<[window: string, fraction: number]> {
  let startOffset = 0;
  while (startOffset < text.length) {
    const endOffset = findWindowEnd(text, startOffset, length);
    yield [text.slice(startOffset, endOffset), endOffset / text.length];
    startOffset = endOffset;
  }
}

export function* mapWindows(text: string, transformWindow: (text: string) => string): Task<string> {
  const parts: string[] = [];
  for (const [windowText, fraction] of splitIntoWindows(text)) {
    parts.push(transformWindow(windowText));
    yield fraction;
  }
  return parts.join('');
}
