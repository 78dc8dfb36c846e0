import { type ParsedBook, parseBook, type ParseOptions } from '../src';

/** About 2,000 characters without anything that resembles a heading. */
export const PROSE = 'The tide came in and the boats rose with it. '.repeat(45).trim();

export function importText(
  source: string,
  fileName = 'book.txt',
  options?: ParseOptions,
): Promise<ParsedBook> {
  return parseBook({ fileName, bytes: new TextEncoder().encode(source) }, options);
}

export async function importTitles(source: string, fileName?: string): Promise<string[]> {
  return getTitles(await importText(source, fileName));
}

export function getTitles({ chapters }: Pick<ParsedBook, 'chapters'>): string[] {
  return chapters.map((chapter) => chapter.title);
}

export function getChapterTexts({
  text,
  chapters,
}: Pick<ParsedBook, 'text' | 'chapters'>): string[] {
  return chapters.map((chapter) => text.slice(chapter.startOffset, chapter.endOffset));
}

/** Puts `body` under each heading. */
export function joinSections(headings: string[], body = PROSE): string {
  return headings.map((heading) => `${heading}\n\n${body}\n\n`).join('');
}
