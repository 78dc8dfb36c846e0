import type { NumberWords } from '../languages/Language';
import { LANGUAGES, splitList } from '../languages/vocabulary';

const PREFIX_LENGTH = 2;

interface NumberGrammar {
  valueByStem: Map<string, number>;
  /** Matches consecutive stems, each as long as possible. */
  stemPattern: RegExp;
  /** The first letters of the stems, which reject most words without running `stemPattern`. */
  prefixes: Set<string>;
}

export interface SpelledNumber {
  value: number;
  wordCount: number;
}

function compileGrammar({ units, tens, affixes }: NumberWords): NumberGrammar {
  const valueByStem = new Map<string, number>();
  const addStems = (entry: string, value: number): void => {
    for (const stem of entry.split(/\s+/)) valueByStem.set(stem, value);
  };
  splitList(units).forEach((entry, index) => addStems(entry, index + 1));
  splitList(tens).forEach((entry, index) => addStems(entry, (index + 2) * 10));
  const prefixes = new Set([...valueByStem.keys()].map((stem) => stem.slice(0, PREFIX_LENGTH)));
  splitList(affixes).forEach((entry) => addStems(entry, 0));
  const stems = [...valueByStem.keys()].sort((first, second) => second.length - first.length);
  return { valueByStem, stemPattern: new RegExp(stems.join('|'), 'gy'), prefixes };
}

const GRAMMARS = LANGUAGES.flatMap(({ numberWords }) =>
  numberWords ? [compileGrammar(numberWords)] : [],
);

function addStemValue(total: number, stemValue: number): number {
  // "two hundred" and "quatre-vingt" multiply; "vierundzwanzig" is one word and has been summed.
  const isMultiplier = stemValue === 100 || (stemValue === 20 && total === 4);
  return isMultiplier && total > 0 ? total * stemValue : total + stemValue;
}

function parseWord(word: string, { stemPattern, valueByStem }: NumberGrammar): number | null {
  const stems = word.match(stemPattern);
  if (stems?.join('') !== word) return null;
  let total = 0;
  for (const stem of stems) {
    const value = valueByStem.get(stem) ?? 0;
    total = value === 100 ? addStemValue(total, value) : total + value;
  }
  return total;
}

function parseWords(words: string[], grammar: NumberGrammar): SpelledNumber {
  const number = { value: 0, wordCount: 0 };
  for (const [index, word] of words.entries()) {
    const wordValue = parseWord(word, grammar);
    if (wordValue === null) break;
    if (wordValue === 0) continue;
    // In "Chapter One Two Friends", the second number belongs to the title.
    if (number.value % 10 !== 0 && wordValue < 20) break;
    number.value = addStemValue(number.value, wordValue);
    number.wordCount = index + 1;
  }
  return number;
}

/** Reads the longest cardinal or ordinal number at the start of the folded `words`. */
export function parseSpelledNumber(words: string[]): SpelledNumber | null {
  const prefix = words[0]?.slice(0, PREFIX_LENGTH) ?? '';
  let longest: SpelledNumber | null = null;
  for (const grammar of GRAMMARS) {
    if (!grammar.prefixes.has(prefix)) continue;
    const number = parseWords(words, grammar);
    if (number.wordCount > (longest?.wordCount ?? 0)) longest = number;
  }
  return longest;
}
