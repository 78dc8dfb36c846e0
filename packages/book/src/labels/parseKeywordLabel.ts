import { KIND_BY_KEYWORD } from '../languages/vocabulary';
import { foldText, startsLowerCase } from '../text/characters';
import type { Label } from './Label';
import { type Numeral, parseNumeral } from './parseNumeral';
import { parseSpelledNumber } from './parseSpelledNumber';

const MAX_LABEL_LENGTH = 48;
const MAX_NUMBER_WORD_COUNT = 4;
const WORD = /[\u0300-\u036fa-zA-ZªºÀ-ɏЀ-ӿⅠ-ⅿ]+|\d+(?:st|nd|rd|th|er|e|-?я)?/g;
const FILLER_WORDS = new Set(['the', 'no', 'nr', 'number']);

interface NumberMatch extends Numeral {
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
  WORD.lastIndex = 0;
  for (let index = 0; index < wordCount; index++) WORD.test(line);
  return line.slice(WORD.lastIndex);
}

/** Reads "Chapter 3", "Book the Third", "Drittes Kapitel" and "3. Kapitel". */
export function parseKeywordLabel(line: string): Label | null {
  const words: string[] = foldText(line.slice(0, MAX_LABEL_LENGTH)).match(WORD) ?? [];
  const keywordIndex = words
    .slice(0, MAX_NUMBER_WORD_COUNT + 1)
    .findIndex((word) => KIND_BY_KEYWORD.has(word));
  if (keywordIndex < 0) return null;
  const keyword = words[keywordIndex] ?? '';
  const kind = KIND_BY_KEYWORD.get(keyword);
  if (!kind || kind === 'caption') return null;

  const number =
    keywordIndex === 0 ? readNumber(words, 1) : readNumber(words.slice(0, keywordIndex), 0);
  if (!number) {
    const isWordPair = words.filter((word) => !FILLER_WORDS.has(word)).length === 2;
    if (!isWordPair) return null;
    return {
      kind,
      style: keyword,
      value: null,
      system: 'spelled',
      hasTitle: false,
      resemblesProse: false,
    };
  }
  if (number.endIndex < keywordIndex) return null;

  const remainder = skipWords(line, Math.max(number.endIndex, keywordIndex + 1));
  const hasTitle = /\p{L}/u.test(remainder);
  // "IV. Story of the Door" is a numeral and a title that happens to start with a keyword.
  if (
    keywordIndex > 0 &&
    number.system !== 'spelled' &&
    kind !== 'chapter' &&
    /^ \p{L}/u.test(remainder)
  )
    return null;
  const resemblesProse =
    /^[,;'’]|^[.:]\d/.test(remainder) || startsLowerCase(remainder.trimStart());
  return {
    kind,
    style: keyword,
    value: number.value,
    system: number.system,
    hasTitle,
    resemblesProse,
  };
}
