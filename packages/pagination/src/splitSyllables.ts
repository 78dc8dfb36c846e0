const VOWELS = 'aeiouyà-æè-ïò-öø-ýаеёиоуыэюяіїє';
const VOWEL = `[${VOWELS}]`;
const NON_VOWEL = `[^${VOWELS}]`;
/** Letters that belong to the consonant before them. */
const MODIFIERS = 'hьъ';
const FIRST_CONSONANT_OF_CLUSTER = `${NON_VOWEL}[${MODIFIERS}]?(?=[^${VOWELS}${MODIFIERS}])`;
const SYLLABLE = new RegExp(
  `${NON_VOWEL}*${VOWEL}+(?:${NON_VOWEL}*$|${FIRST_CONSONANT_OF_CLUSTER})?`,
  'gi',
);
/** Excludes addresses, identifiers and numbers, whose meaning a hyphen would change. */
const PUNCTUATED_WORD = /^\p{P}*[\p{Lu}\p{Ll}]{4,40}(?:['’]\p{Ll})?[\p{P}\s]*$/u;

/**
 * Splits a Latin or Cyrillic word at approximate syllable boundaries, without a dictionary.
 * Any other text is returned as one element.
 */
export function splitSyllables(text: string): string[] {
  if (!PUNCTUATED_WORD.test(text)) return [text];
  return text.match(SYLLABLE) ?? [text];
}
