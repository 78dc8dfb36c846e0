import type { EncodingPreview } from '@reader/book';
import { sortBy } from 'es-toolkit';

/** The replacement character and private-use characters, which a wrong encoding produces. */
const UNDECODED_CHARACTER_PATTERN = /[\ufffd\ue000-\uf8ff]/g;

/** Puts the current encoding first, followed by the others from the fewest decoding errors. */
export function sortPreviews(
  previews: readonly EncodingPreview[],
  currentEncoding?: string,
): EncodingPreview[] {
  return sortBy(previews, [
    ({ encoding }) => (encoding === currentEncoding ? 0 : 1),
    ({ text }) => text.match(UNDECODED_CHARACTER_PATTERN)?.length ?? 0,
  ]);
}
