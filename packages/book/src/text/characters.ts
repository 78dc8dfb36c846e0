/** Character class contents: kana and the ideographs of the Basic Multilingual Plane. */
export const CJK_LETTERS = '\\u3040-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff';
export const CJK_PUNCTUATION =
  '\\u3000-\\u303f\\ufe30-\\ufe6f\\uff01-\\uff0f\\uff1a-\\uff20\\uff3b-\\uff40\\uff5b-\\uff65';
/** The scripts from here on are double-width and have no letter case. */
export const FIRST_WIDE_CHARACTER = '\u2e80';

const CJK_CHARACTER = new RegExp(`[${CJK_LETTERS}${CJK_PUNCTUATION}]`);
const SENTENCE_END = /[.!?…。．！？][ "'”’»«)\]」』）]*$/;
const LINE_END = /\r{1,2}\n|[\r\v\f\x85\u2028\u2029]/g;
// C0 and C1 controls other than whitespace; soft hyphen, zero-width space, word joiner and BOM.
const INVISIBLE_CHARACTERS =
  /[^\t\n -~\xa0-\xac\xae-\u200a\u200c-\u205f\u2061-\ufefe\uff00-\ufffd]/g;

/** Chinese and Japanese, which put no spaces between words. Korean does. */
export function containsCjk(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-4));
}

export function startsLowerCase(text: string): boolean {
  const initial = text.charAt(0);
  return initial < FIRST_WIDE_CHARACTER && initial !== initial.toUpperCase();
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Unifies line ends and composes accents, which some watch fonts cannot place separately. */
export function normalizeCharacters(text: string): string {
  return removeInvisibleCharacters(text.replace(LINE_END, '\n')).normalize('NFC');
}

/** Removes the differences of letter case, accents and character width. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  const decomposedText = lowerCaseText.normalize('NFKD');
  return decomposedText.replace(/[\u0300-\u036f]/g, '');
}

/** Returns only the folded letters and digits, by which two printings of a title compare equal. */
export function getComparisonKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]+/gu, '');
}
