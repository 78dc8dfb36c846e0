import { foldText, getComparisonKey } from '../text/characters';
import { chinese } from './chinese';
import { english } from './english';
import { french } from './french';
import { german } from './german';
import { italian } from './italian';
import { japanese } from './japanese';
import { korean } from './korean';
import type { Language } from './Language';
import { portuguese } from './portuguese';
import { russian } from './russian';
import { spanish } from './spanish';

/** A book's language is never identified: the words of all languages apply to every book. */
export const LANGUAGES = [
  english,
  french,
  german,
  spanish,
  italian,
  portuguese,
  russian,
  chinese,
  japanese,
  korean,
];

export type KeywordKind = 'chapter' | 'part' | 'section' | 'caption';
export type TitleKind = 'front' | 'story' | 'back' | 'contents';

export function splitList(list = ''): string[] {
  return list ? foldText(list).split(/,\s*/) : [];
}

function indexWords<Kind>(
  kinds: Kind[],
  getList: (language: Language, kind: Kind) => string | undefined,
): Map<string, Kind> {
  const kindByWord = new Map<string, Kind>();
  for (const kind of kinds) {
    const words = LANGUAGES.flatMap((language) => splitList(getList(language, kind)));
    for (const word of words) kindByWord.set(getComparisonKey(word), kind);
  }
  return kindByWord;
}

/** Keys are folded words. */
export const KIND_BY_KEYWORD = indexWords<KeywordKind>(
  ['caption', 'section', 'part', 'chapter'],
  (language, kind) => language[`${kind}Words`],
);

/** Keys come from `getComparisonKey`. */
export const KIND_BY_TITLE = indexWords<TitleKind>(
  ['front', 'back', 'story', 'contents'],
  (language, kind) => language[`${kind}Titles`],
);

export const FINAL_SUFFIXES = LANGUAGES.flatMap(({ finalSuffixes }) => splitList(finalSuffixes));
