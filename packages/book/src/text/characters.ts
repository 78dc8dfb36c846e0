// Punctuation, kana and the ideographs of the Basic Multilingual Plane.
const CJK_CHARACTER =
  /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\ufe30-\ufe6f\uff01-\uff0f\uff1a-\uff20\uff3b-\uff40\uff5b-\uff65]/;
const SENTENCE_END = /[.!?…。．！？][ "'”’»«)\]」』）]*$/;
const COMMON_LOWER_CASE_LETTER = /[a-zа-я]/;
const NON_ASCII_CHARACTER = /[\x80-\uffff]/;
const COMBINING_ACCENT = /[\u0300-\u036f]/g;
const ASCII_PUNCTUATION = /[^a-zA-Z\d\x80-\uffff]+/g;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]+/gu;
// The second pass finishes the "\r\r\n" of a file that was converted twice.
const LINE_ENDS = ['\r\n', '\r\n', '\r', '\v', '\f', '\x85', '\u2028', '\u2029'];
// Ends at a noncharacter, or a control character other than tab and line feed. Without a JIT, two
// small classes match faster than their union.
const PRINTABLE_RUN = /(?:[\xa0-\ufffd]+|[\t\n -~]+)+/g;
// Soft hyphen, zero-width space, word joiner and BOM.
const ZERO_WIDTH_CHARACTER = /[\xad\u200b\u2060\ufeff]/g;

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

export function removeInvisibleCharacters(text: string): string {
  const printableText = text.match(PRINTABLE_RUN)?.join('') ?? '';
  return printableText.replace(ZERO_WIDTH_CHARACTER, '');
}

/** Unifies line ends and composes accents, which some watch fonts cannot place separately. */
export function normalizeCharacters(text: string): string {
  // Without a JIT, these substring searches cost less than one pattern that finds the same.
  const unixText = LINE_ENDS.reduce((result, lineEnd) => result.replaceAll(lineEnd, '\n'), text);
  return removeInvisibleCharacters(unixText).normalize('NFC');
}

/** Removes the differences of letter case, accents and character width. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText.normalize('NFKD').replace(COMBINING_ACCENT, '');
}

/** Returns only the folded letters and digits, by which two printings of a title compare equal. */
export function getComparisonKey(text: string): string {
  const key = foldText(text).replace(ASCII_PUNCTUATION, '');
  // Unicode property classes are slow without a JIT.
  return NON_ASCII_CHARACTER.test(key) ? key.replace(NON_ALPHANUMERIC, '') : key;
}
