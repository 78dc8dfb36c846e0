import { normalizeCharacters } from '../text/characters';
import { removeAozoraMarkup } from './aozora';

// The word boundaries spare snake_case identifiers, and the first class spares "____".
const EMPHASIS = /_(?<!\w_)([^_\s][^_]{0,2000})_(?!\w)/g;
const INNER_SPACE_RUN = / {2}(?<=\S {2}) *|\t(?<=\S ?\t)[ \t]*/g;
// No indentation is this long, and such a run could fill a whole chapter.
const PADDING = /[^\S\n]{200,}/g;
const PADDING_STARTS = [' ', '\t', '\xa0', '\u3000'].map((space) => space.repeat(50));
// Text from a PDF has "ﬁ" and "ﬂ", which watch fonts lack.
const LIGATURE = /[\ufb00-\ufb06]/g;

/** Removes markup and invisible characters. Lines and their indentation stay as they are. */
export function cleanSource(source: string): string {
  let text = removeAozoraMarkup(normalizeCharacters(source));
  // A substring search costs far less than a regular expression that finds nothing.
  if (text.includes('_')) text = text.replace(EMPHASIS, '$1');
  if (text.includes('  ') || text.includes('\t')) text = text.replace(INNER_SPACE_RUN, ' ');
  if (PADDING_STARTS.some((padding) => text.includes(padding))) text = text.replace(PADDING, ' ');
  if (text.includes('ﬁ') || text.includes('ﬂ') || text.includes('ﬀ')) {
    text = text.replace(LIGATURE, (ligature) => ligature.normalize('NFKC'));
  }
  return text;
}
