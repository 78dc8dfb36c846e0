import { sumBy } from 'es-toolkit';
import type { Task } from '../Task';
import { CJK_LETTERS, CJK_PUNCTUATION, containsCjk } from './characters';
import { WINDOW_LENGTH } from './windows';

const CJK_RUN = new RegExp(`[${CJK_LETTERS}]+`, 'g');
const SPACED_WORD = new RegExp(`[^ \\n${CJK_PUNCTUATION}]+`, 'g');

/** Without a JIT, `split` is several times faster than a regular expression. */
function countSpacedWords(line: string): number {
  const words = line.split(' ');
  return words.includes('') ? words.filter(Boolean).length : words.length;
}

/** Each Chinese or Japanese character is one word, as in those languages' own word counts. */
export function countWords(text: string): number {
  if (!containsCjk(text)) return sumBy(text.split('\n').filter(Boolean), countSpacedWords);
  const otherRuns = text.split(CJK_RUN);
  const cjkLetterCount = text.length - otherRuns.join('').length;
  return cjkLetterCount + (otherRuns.join(' ').match(SPACED_WORD)?.length ?? 0);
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
