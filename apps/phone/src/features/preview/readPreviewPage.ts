import type { TextReader } from '@reader/book';
import { iteratePages, type PageLayout } from '@reader/pagination';
import { getRangeLength, readFirstPart, type TextRange } from '@reader/protocol';

export interface PageSource {
  chapter: TextRange;
  layout: PageLayout;
  /** A transfer cuts the chapter into parts of at most this length, and each starts a new page. */
  maxPartCharCount: number;
  readText: TextReader;
}

export interface PreviewPage extends TextRange {
  /** The text from the start of the page to the end of its part. */
  remainingText: string;
}

/** Returns the page after `previousPage`, or the chapter's first page. It lays out only that page. */
export async function readPreviewPage(
  { chapter, layout, maxPartCharCount, readText }: PageSource,
  previousPage?: PreviewPage,
): Promise<PreviewPage> {
  const startOffset = previousPage?.endOffset ?? chapter.startOffset;
  const restOfPart = previousPage?.remainingText.slice(getRangeLength(previousPage)) ?? '';
  const remainingText =
    restOfPart === ''
      ? await readFirstPart(readText, { ...chapter, startOffset }, maxPartCharCount)
      : restOfPart;
  const [page] = iteratePages(remainingText, layout, startOffset);
  return { startOffset, endOffset: page?.endOffset ?? startOffset, remainingText };
}
