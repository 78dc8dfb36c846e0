import { iteratePages, type Page, type PageLayout } from '@reader/pagination';
import type { TextPart, WatchLibrary } from '@reader/protocol';
import { containsOffset } from './progress';

/** The part being read and its two neighbors. */
const MAX_CACHED_PART_COUNT = 3;

export interface BookPage extends Page {
  part: TextPart;
}

interface CachedPart {
  part: TextPart;
  pages: BookPage[];
  remainingPages: Iterator<Page, undefined>;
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
