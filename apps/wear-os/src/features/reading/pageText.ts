import type { BookPage } from './PageSource';

/** Returns at most `maxLength` code points from the start of `page`, as one paragraph. */
export function getExcerpt({ part, startOffset }: BookPage, maxLength: number): string {
  const text = part.text
    .slice(startOffset - part.startOffset)
    .replace(/\s+/g, ' ')
    .trim();
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}

/** Returns the end of the chapter's heading line, or 0 when the page's part has none. */
export function getHeadingEndOffset({ part }: BookPage): number {
  if (part.startOffset !== part.chapter.startOffset) return 0;
  const lineLength = part.text.indexOf('\n');
  const isHeading =
    lineLength > 0 && part.chapter.title.includes(part.text.slice(0, lineLength).trim());
  return isHeading ? part.startOffset + lineLength : 0;
}
