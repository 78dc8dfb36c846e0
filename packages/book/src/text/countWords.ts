import type { Task } from '../Task';
import { CJK_LETTERS, CJK_PUNCTUATION } from './characters';
import { WINDOW_LENGTH } from './windows';

const WORD = new RegExp(`[^\\s${CJK_LETTERS}${CJK_PUNCTUATION}]+|[${CJK_LETTERS}]`, 'g');

/** Each Chinese or Japanese character is one word, as in those languages' own word counts. */
export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

/** Returns 1 if a cut at `offset` turns one word into two, otherwise 0. */
export function countCutWords(text: string, offset: number): number {
  const before = text.charAt(offset - 1);
  const after = text.charAt(offset);
  return countWords(before) + countWords(after) - countWords(before + after);
}

export function* countWordsInSteps(text: string): Task<number> {
  let wordCount = countWords(text.slice(0, WINDOW_LENGTH));
  for (let offset = WINDOW_LENGTH; offset < text.length; offset += WINDOW_LENGTH) {
    yield offset / text.length;
    wordCount += countWords(text.slice(offset, offset + WINDOW_LENGTH));
    wordCount -= countCutWords(text, offset);
  }
  return wordCount;
}
