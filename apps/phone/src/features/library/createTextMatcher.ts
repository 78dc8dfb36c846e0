import { deburr } from 'es-toolkit';

const ACCENTED_LETTER_PATTERN = /[\u00c0-\u024f\u0300-\u036f]+/g;

function foldText(text: string): string {
  // `deburr` is slow on Hermes, so it gets only the letters that it can change.
  return text.toLowerCase().replace(ACCENTED_LETTER_PATTERN, deburr);
}

/** Returns a test for texts that contain `query`, ignoring letter case and accents. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const foldedQuery = foldText(query.trim());
  return (text) => foldedQuery === '' || foldText(text).includes(foldedQuery);
}
