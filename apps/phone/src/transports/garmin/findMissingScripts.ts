import type { GarminFonts, Script } from '@reader/protocol';
import { countBy, uniq } from 'es-toolkit';

/** `other` stands for the scripts that no Garmin font covers, such as Devanagari. */
export type MissingScript = Script | 'other';

const SCRIPT_PATTERNS: [Script, RegExp][] = [
  ['latin', /[\p{Script=Latin}\u02b0-\u02ffµ]/u],
  ['han', /\p{Script=Han}/u],
  ['cyrillic', /\p{Script=Cyrillic}/u],
  ['greek', /\p{Script=Greek}/u],
  ['kana', /[\p{Script=Hiragana}\p{Script=Katakana}ー]/u],
  ['hangul', /\p{Script=Hangul}/u],
  ['thai', /\p{Script=Thai}/u],
  ['arabic', /\p{Script=Arabic}/u],
  ['hebrew', /\p{Script=Hebrew}/u],
];
const NON_ASCII_LETTERS = /[^\P{Letter}A-Za-z]/gu;
/** A few quoted foreign words do not make a book unreadable. */
const MIN_SCRIPT_FRACTION = 0.01;

function getScript(letter: string): MissingScript {
  return SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(letter))?.[0] ?? 'other';
}

/** Returns the scripts of `text` that the watch cannot draw, in the order of their first use. */
export function findMissingScripts(
  text: string,
  fonts: Pick<GarminFonts, 'scripts'>,
): MissingScript[] {
  const letterScripts = (text.match(NON_ASCII_LETTERS) ?? []).map(getScript);
  const letterCounts = countBy(letterScripts, (script) => script);
  const coveredScripts = new Set<MissingScript>(fonts.scripts);
  return uniq(letterScripts).filter(
    (script) =>
      !coveredScripts.has(script) && letterCounts[script] >= text.length * MIN_SCRIPT_FRACTION,
  );
}
