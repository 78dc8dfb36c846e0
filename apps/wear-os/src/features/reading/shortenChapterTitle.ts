const REDUNDANT_PREFIX = /^chapter\s+(?=(?:\d+|[ivxlc]+)[.:]?\s+\S)/i;

/** A row has room for about 18 characters, so "Chapter 3. The Inn" becomes "3. The Inn". */
export function shortenChapterTitle(title: string): string {
  return title.replace(REDUNDANT_PREFIX, '');
}
