/** The scripts from this code unit on are double-width and have no letter case. */
export const FIRST_WIDE_CODE = 0x2e80;

// Punctuation, kana and the ideographs of the Basic Multilingual Plane.
const CJK_CHARACTER =
  /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\ufe30-\ufe6f\uff01-\uff0f\uff1a-\uff20\uff3b-\uff40\uff5b-\uff65]/;
const SENTENCE_END = /[.!?…。．！？][ "'”’»«)\]」』）]*$/;
const COMMON_LOWER_CASE_LETTER = /[a-zа-я]/;
const LINE_ENDS = '\r\v\f\x85\u2028\u2029';
// C0 and C1 controls other than tab and line feed; soft hyphen, zero-width space, line and
// paragraph separators, word joiner and BOM.
const INVISIBLE_CHARACTERS =
  /[^\t\n -~\xa0-\xac\xae-\u200a\u200c-\u2027\u202a-\u205f\u2061-\ufefe\uff00-\ufffd]/g;

/** The most common Chinese and Japanese characters. Without a JIT, this is faster than a pattern. */
export function isUnifiedIdeograph(code: number): boolean {
  return code >= 0x4e00 && code <= 0x9fff;
}

/** Chinese and Japanese, which put no spaces between words. Korean does. */
export function containsCjk(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-4));
}

export function startsLowerCase(text: string): boolean {
  const initial = text.charAt(0);
  return initial !== initial.toUpperCase();
}

export function isUpperCase(text: string): boolean {
  if (COMMON_LOWER_CASE_LETTER.test(text)) return false;
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** A character that ends a line becomes `\n`. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, (character) =>
    LINE_ENDS.includes(character) ? '\n' : '',
  );
}

/** Unifies line ends and composes accents, which some watch fonts cannot place separately. */
export function normalizeCharacters(text: string): string {
  const unixText = text.replaceAll('\r\r\n', '\n').replaceAll('\r\n', '\n');
  return removeInvisibleCharacters(unixText).normalize('NFC');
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
