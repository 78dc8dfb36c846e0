import type { PageLayout } from '@reader/pagination';
import { createSerialRunner, type TextRange, type WatchLibrary } from '@reader/protocol';
import { createStore } from 'zustand/vanilla';
import { type BookPage, PageSource } from './PageSource';

export interface ReadingPosition {
  /** Stays the same when another layout moves the page boundaries. */
  offset: number;
  /** Null at the end of the book, and where the text is not on the watch. */
  page: BookPage | null;
  /** `page` and up to `neighborCount` pages on each side of it, in reading order. */
  nearbyPages: BookPage[];
}

interface SessionState {
  /** Null until the first page has loaded. */
  position: ReadingPosition | null;
  /** The last move failed to read a part. */
  hasFailed: boolean;
}

interface SessionOptions {
  library: WatchLibrary;
  bookId: string;
  layout: PageLayout;
  neighborCount: number;
}

/** Moves through one book in one layout. Moves run in call order and never reject. */
export class ReadingSession {
  readonly state = createStore<SessionState>(() => ({ position: null, hasFailed: false }));
  private readonly pageSource: PageSource;
  private readonly runExclusively = createSerialRunner();
  private offset: number;

  constructor(private readonly options: SessionOptions) {
    const { library, bookId, layout } = options;
    this.pageSource = new PageSource(library, bookId, layout);
    const book = library.findBook(bookId);
    this.offset = Math.max(book?.readingOffset ?? 0, book?.storedRanges[0]?.startOffset ?? 0);
  }

  /** Loads the current position, which may have arrived or become readable since the last move. */
  loadPosition(): Promise<void> {
    return this.turnPages(0);
  }

  /** A negative `pageCount` turns back. The end of each stored range counts as one page. */
  turnPages(pageCount: number): Promise<void> {
    return this.runExclusively(() => this.movePosition(pageCount)).catch(() =>
      this.state.setState({ hasFailed: true }),
    );
  }

  private async movePosition(pageCount: number): Promise<void> {
    for (let index = 0; index < Math.abs(pageCount); index++) {
      const page = await this.pageSource.loadPage(this.offset);
      this.offset = pageCount > 0 ? this.getNextOffset(page) : await this.getPreviousOffset(page);
    }
    const page = await this.pageSource.loadPage(this.offset);
    const nearbyPages = page ? await this.loadNearbyPages(page) : [];
    this.state.setState({
      position: { offset: this.offset, page, nearbyPages },
      hasFailed: false,
    });
  }

  private getStoredRanges(): TextRange[] {
    const { library, bookId } = this.options;
    return library.findBook(bookId)?.storedRanges ?? [];
  }

  private getNextOffset(page: BookPage | null): number {
    if (page) return page.endOffset;
    const nextRange = this.getStoredRanges().find((range) => range.startOffset > this.offset);
    return nextRange?.startOffset ?? this.offset;
  }

  private async getPreviousOffset(page: BookPage | null): Promise<number> {
    const startOffset = page?.startOffset ?? this.offset;
    const range = this.getStoredRanges().findLast((stored) => stored.startOffset < startOffset);
    if (!range) return this.offset;
    if (page && range.endOffset < startOffset) return range.endOffset;
    const previousPage = await this.pageSource.loadPage(Math.min(startOffset, range.endOffset) - 1);
    return previousPage?.startOffset ?? this.offset;
  }

  private async loadNearbyPages(page: BookPage): Promise<BookPage[]> {
    const pages = [page];
    let firstPage: BookPage | null = page;
    let lastPage: BookPage | null = page;
    for (let index = 0; index < this.options.neighborCount; index++) {
      firstPage &&= await this.pageSource.loadPage(firstPage.startOffset - 1);
      lastPage &&= await this.pageSource.loadPage(lastPage.endOffset);
      if (firstPage) pages.unshift(firstPage);
      if (lastPage) pages.push(lastPage);
    }
    return pages;
  }
}
