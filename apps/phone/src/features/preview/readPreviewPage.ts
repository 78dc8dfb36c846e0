import type { TextReader } from '@reader/book';
import { iteratePages, type PageLayout } from '@reader/pagination';
import { getRangeLength, type TextRange } from '@reader/protocol';
import {
  findPartLength,
  PART_LOOKAHEAD_LENGTH,
} from '../../../../../packages/protocol/src/transfer/groups/findPartLength';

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

async function readPart(source: PageSource, startOffset: number): Promise<string> {
  const { chapter, maxPartCharCount, readText } = source;
  const limitOffset = startOffset + maxPartCharCount + PART_LOOKAHEAD_LENGTH;
  const text = await readText({ startOffset, endOffset: Math.min(limitOffset, chapter.endOffset) });
  return text.slice(0, findPartLength(text, maxPartCharCount));
}

/** Returns the page after `previousPage`, or the chapter's first page. It lays out only that page. */
export async function readPreviewPage(
  source: PageSource,
  previousPage?: PreviewPage,
): Promise<PreviewPage> {
  const startOffset = previousPage?.endOffset ?? source.chapter.startOffset;
  const restOfPart = previousPage?.remainingText.slice(getRangeLength(previousPage)) ?? '';
  const remainingText = restOfPart === '' ? await readPart(source, startOffset) : restOfPart;
  const [page] = iteratePages(remainingText, source.layout, startOffset);
  return { startOffset, endOffset: page?.endOffset ?? startOffset, remainingText };
}
