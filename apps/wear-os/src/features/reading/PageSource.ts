import { iteratePages, type Page, type PageLayout } from '@reader/pagination';
import type { TextPart, WatchChapter, WatchLibrary } from '@reader/protocol';
import { containsOffset } from './progress';

/** The part being read and its two neighbors. */
const MAX_CACHED_PART_COUNT = 3;

type ChapterPart = TextPart & { chapter: WatchChapter };

export interface BookPage extends Page {
  part: ChapterPart;
}

interface CachedPart {
  part: ChapterPart;
  pages: BookPage[];
  remainingPages: Iterator<Page, undefined>;
}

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

/**
 * The pages of one book in one layout. A part is laid out from its start, so a page is the same
 * however it was reached, and only as far as the requested offset.
 */
export class PageSource {
  private cachedParts: CachedPart[] = [];

  constructor(
    private readonly library: Pick<WatchLibrary, 'readPart'>,
    private readonly bookId: string,
    private readonly layout: PageLayout,
  ) {}

  /** Resolves with null when `offset` is not on the watch. */
  async loadPage(offset: number): Promise<BookPage | null> {
    const cachedPart =
      this.cachedParts.find(({ part }) => containsOffset(part, offset)) ??
      (await this.loadPart(offset));
    if (!cachedPart) return null;

    const { part, pages, remainingPages } = cachedPart;
    while ((pages.at(-1)?.endOffset ?? part.startOffset) <= offset) {
      const page = remainingPages.next().value;
      if (!page) throw new RangeError(`The part's text ends before offset ${offset}`);
      pages.push({ ...page, part });
    }
    return pages.findLast((page) => page.startOffset <= offset) ?? null;
  }

  private async loadPart(offset: number): Promise<CachedPart | null> {
    const part = await this.library.readPart(this.bookId, offset);
    if (!part) return null;
    const remainingPages = iteratePages(part.text, this.layout, part.startOffset);
    const cachedPart = { part, pages: [], remainingPages };
    this.cachedParts = [cachedPart, ...this.cachedParts].slice(0, MAX_CACHED_PART_COUNT);
    return cachedPart;
  }
}
