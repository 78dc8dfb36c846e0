import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

interface EpubParts {
  /** The content of each document's `body`, by file name, in spine order. */
  documents: Record<string, string>;
  metadata?: string;
  /** Manifest items besides the documents. */
  items?: string;
  /** Further files, by archive path. */
  files?: Record<string, string | Uint8Array>;
}

export function createEpub({
  documents,
  metadata = '',
  items = '',
  files = {},
}: EpubParts): Uint8Array {
  const names = Object.keys(documents);
  const contentByPath: Record<string, string | Uint8Array> = {
    'META-INF/container.xml': '<container><rootfile full-path="OPS/book.opf"/></container>',
    'OPS/book.opf': `<package>
      <metadata>${metadata}</metadata>
      <manifest>${items}${names.map((name) => `<item id="${name}" href="${encodeURI(name)}"/>`).join('')}</manifest>
      <spine>${names.map((name) => `<itemref idref="${name}"/>`).join('')}</spine>
    </package>`,
    ...files,
  };
  // Alphabetical order in the archive, so that only the spine gives the reading order.
  for (const [name, body] of Object.entries(documents).sort()) {
    contentByPath[`OPS/${name}`] =
      `<html><head><title>Page</title></head><body>${body}</body></html>`;
  }
  return zipSync(
    mapValues(contentByPath, (content) =>
      typeof content === 'string' ? strToU8(content) : content,
    ),
  );
}
