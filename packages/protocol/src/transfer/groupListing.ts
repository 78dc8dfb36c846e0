import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { CryptoProvider } from '@reader/platform';
import type { ChapterHeader } from '../messages';

/** Returns the text whose UTF-8 bytes give a group's SHA-256 `hash`. */
export function formatGroupListing(chapters: readonly ChapterHeader[]): string {
  let listing = '';
  for (const { id, startOffset, endOffset, title, parts } of chapters) {
    listing += `${id} ${startOffset} ${endOffset} ${title}\n`;
    for (const part of parts) {
      listing += `${part.startOffset} ${part.endOffset} ${part.hash}\n`;
    }
  }
  return listing;
}

export function hashGroupListing(
  chapters: readonly ChapterHeader[],
  cryptoProvider: CryptoProvider,
): Promise<string> {
  return cryptoProvider.hashSha256(utf8fromStringLoose(formatGroupListing(chapters)));
}
