import { dropRightWhile } from 'es-toolkit';
import { breakLine, HYPHEN, skipWhiteSpace } from './breakLine';
import { getLineTopRange, getLineWidth, getMaxLineWidth, type PageLayout } from './PageLayout';

export interface Line {
  /**
   * What to draw: no surrounding white space, and a hyphen where a word had to be split. Empty on
   * a line of a round page that is too narrow for the next word.
   */
  text: string;
  startOffset: number;
  /** Distance from the top of the screen to the top of the line's glyph box. */
  top: number;
}

/** The pages of a text cover it exactly: `[startOffset, endOffset)`, in UTF-16 code units. */
export interface Page {
  startOffset: number;
  endOffset: number;
  /** Consecutive, starting at the same `top` on every page. */
  lines: Line[];
  /** Distance from the first line to the position of the line that would follow the last. */
  height: number;
}

const CONTROL_CHARACTER = /[\p{Cc}\p{Zl}\p{Zp}]/gu;

function formatLine(sourceText: string, isHyphenated: boolean): string {
  const visibleText = sourceText.replace(CONTROL_CHARACTER, ' ').trim();
  return isHyphenated ? visibleText + HYPHEN : visibleText;
}

function getSpacingAfter(sourceText: string, layout: PageLayout): number {
  const lineFeedIndex = sourceText.indexOf('\n');
  if (lineFeedIndex === -1) return 0;
  const hasBlankLine = sourceText.includes('\n', lineFeedIndex + 1);
  return hasBlankLine ? layout.blankLineSpacing : layout.paragraphSpacing;
}

/** Lays out one page per step. `baseOffset` is the book offset of the start of `text`. */
export function* iteratePages(
  text: string,
  layout: PageLayout,
  baseOffset = 0,
): Generator<Page, undefined> {
  if (!(layout.lineHeight > 0)) {
    throw new RangeError(`layout.lineHeight must be positive, got ${layout.lineHeight}`);
  }
  const { minTop, maxTop } = getLineTopRange(layout);
  const maxLineWidth = getMaxLineWidth(layout);
  const { metrics, fontSize } = layout;
  let pageOffset = 0;
  let offset = skipWhiteSpace(text, 0);

  while (pageOffset < text.length) {
    const lines: Line[] = [];
    let top = minTop;
    while (offset < text.length && top <= maxTop) {
      const bounds = { metrics, fontSize, lineWidth: getLineWidth(layout, top), maxLineWidth };
      const { endOffset, isHyphenated } = breakLine(text, offset, bounds);
      const sourceText = text.slice(offset, endOffset);
      lines.push({
        text: formatLine(sourceText, isHyphenated),
        startOffset: baseOffset + offset,
        top,
      });
      top += layout.lineHeight + getSpacingAfter(sourceText, layout);
      offset = endOffset;
    }
    yield {
      startOffset: baseOffset + pageOffset,
      endOffset: baseOffset + offset,
      lines: dropRightWhile(lines, (line) => line.text === ''),
      height: top - minTop,
    };
    pageOffset = offset;
  }
}

/** Returns every page of `iteratePages`. */
export function paginateText(text: string, layout: PageLayout, baseOffset = 0): Page[] {
  return Array.from(iteratePages(text, layout, baseOffset));
}
