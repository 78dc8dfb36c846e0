import { sumBy } from 'es-toolkit';
import type { Task } from '../Task';
import { WINDOW_LENGTH } from './windows';

// Kana, ideographs, their punctuation and the full-width forms.
const CJK_RUN = /[\u3001-\u9fff\uff01-\uff65]+/;
const SPACED_WORD = /[^ \n]+/g;

/** Without a JIT, `split` is several times faster than a regular expression. */
function countSpacedWords(line: string): number {
  const words = line.split(' ');
  return words.includes('') ? words.filter(Boolean).length : words.length;
}

/** Each Chinese or Japanese character or punctuation mark is one word, as in a word processor. */
export function countWords(text: string): number {
  const otherRuns = text.split(CJK_RUN);
  const spacedText = otherRuns.join(' ').replaceAll('\u3000', ' ').replaceAll('\xa0', ' ');
  if (otherRuns.length === 1)
    return sumBy(spacedText.split('\n').filter(Boolean), countSpacedWords);
  const cjkCharacterCount = text.length - spacedText.length + otherRuns.length - 1;
  return cjkCharacterCount + (spacedText.match(SPACED_WORD)?.length ?? 0);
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
