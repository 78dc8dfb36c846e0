import { FINAL_SUFFIXES, KIND_BY_KEYWORD } from '../languages/vocabulary';
import { foldText, startsLowerCase } from '../text/characters';
import type { Label } from './Label';
import { parseNumeral } from './parseNumeral';
import { parseSpelledNumber } from './parseSpelledNumber';

const MAX_LABEL_LENGTH = 48;
const MAX_COMPOUND_LENGTH = 120;
const MAX_KEYWORD_INDEX = 4;
const WORD = /[\u0300-\u036fa-zA-ZÀ-ɏЀ-ӿⅠ-ⅿ'’]+|\d+(?:st|nd|rd|th|er|e|-?я)?/g;
const FILLER_WORDS = new Set(['the', 'no', 'nr', 'number']);
const FINAL_SUFFIX = new RegExp(`^,? (?:${FINAL_SUFFIXES.join('|')})(?:[.:]|$)`);

interface NumberMatch extends Pick<Label, 'value' | 'system'> {
  /** The index of the first word after the number. */
  endIndex: number;
}

function readNumber(words: string[], index: number): NumberMatch | null {
  const startIndex = FILLER_WORDS.has(words[index] ?? '') ? index + 1 : index;
  const numeral = parseNumeral(words[startIndex]?.replace(/(\d)\D+$/, '$1') ?? '');
  if (numeral) return { value: numeral.value, system: numeral.system, endIndex: startIndex + 1 };
  const number = parseSpelledNumber(words.slice(startIndex));
  return (
    number && { value: number.value, system: 'spelled', endIndex: startIndex + number.wordCount }
  );
}

function skipWords(line: string, wordCount: number): string {
  const lastWord = [...line.matchAll(WORD)][wordCount - 1];
  return lastWord ? line.slice(lastWord.index + lastWord[0].length) : line;
}

/** "Chapter 3" and "Book the Third", also after the name of a part: "Act I, Scene 3". */
function readNumberAfter(line: string, words: string[], keywordIndex: number): NumberMatch | null {
  if (keywordIndex > 0) {
    if (line.length > MAX_COMPOUND_LENGTH) return null;
    const label = skipWords(line, keywordIndex);
    const followsName =
      /^ ?[.,:•·/|—–-]/.test(label) || KIND_BY_KEYWORD.get(words[0] ?? '') === 'part';
    const isChapter = KIND_BY_KEYWORD.get(words[keywordIndex] ?? '') === 'chapter';
    if (!followsName || !isChapter || /^\P{L}*\p{Ll}/u.test(label)) return null;
  }
  return readNumber(words, keywordIndex + 1);
}

/** "Drittes Kapitel", "3. Kapitel" and "The Third Book". */
function readNumberBefore(line: string, words: string[], keywordIndex: number): NumberMatch | null {
  const number = readNumber(words.slice(0, keywordIndex), 0);
  if (number?.endIndex !== keywordIndex) return null;
  // "IV. Story of a Door" is a numeral and a title that happens to start with a keyword.
  const startsTitle =
    number.system !== 'spelled' && /^ \p{L}/u.test(skipWords(line, keywordIndex + 1));
  const isChapter = KIND_BY_KEYWORD.get(words[keywordIndex] ?? '') === 'chapter';
  return startsTitle && !isChapter ? null : { ...number, endIndex: keywordIndex + 1 };
}

/** "Chapter the Last", or a misspelled number. */
function readUnknownNumber(words: string[]): NumberMatch | null {
  const isWordPair = words.filter((word) => !FILLER_WORDS.has(word)).length === 2;
  return isWordPair ? { value: null, system: 'spelled', endIndex: words.length } : null;
}

function continuesSentence(remainder: string): boolean {
  const continues = /^[,;]|^[.:]\d/.test(remainder) || startsLowerCase(remainder.trimStart());
  return continues && !FINAL_SUFFIX.test(foldText(remainder));
}

function readLabel(line: string, words: string[], keywordIndex: number): Label | null {
  const keyword = words[keywordIndex] ?? '';
  const kind = KIND_BY_KEYWORD.get(keyword);
  if (!kind || kind === 'caption') return null;
  const number =
    readNumberAfter(line, words, keywordIndex) ??
    readNumberBefore(line, words, keywordIndex) ??
    (kind === 'chapter' ? readUnknownNumber(words) : null);
  if (!number) return null;
  const remainder = skipWords(line, number.endIndex);
  return {
    kind,
    style: keyword,
    value: number.value,
    system: number.system,
    hasTitle: /\p{L}/u.test(remainder),
    resemblesProse: continuesSentence(remainder),
  };
}

/** The last keyword of a line names the smallest unit, so it is tried first. */
export function parseKeywordLabel(line: string): Label | null {
  const words: string[] = foldText(line.slice(0, MAX_LABEL_LENGTH)).match(WORD) ?? [];
  for (let index = Math.min(MAX_KEYWORD_INDEX, words.length - 1); index >= 0; index--) {
    const label = readLabel(line, words, index);
    if (label) return label;
  }
  return null;
}
