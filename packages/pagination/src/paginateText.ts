import { fillLine, HYPHEN } from './fillLine';
import { getLineTopRange, getLineWidth, type PageLayout } from './PageLayout';
import { type Segment, SegmentReader } from './SegmentReader';

export interface Line {
  /** What to draw: no surrounding white space, and a hyphen where a word had to be split. */
  text: string;
  startOffset: number;
  /** Distance from the top of the screen to the top of the line's glyph box. */
  top: number;
}

/** The pages of a text cover it exactly: `[startOffset, endOffset)`, in UTF-16 code units. */
export interface Page {
  startOffset: number;
  endOffset: number;
  /** Empty only when the whole text is white space. */
  lines: Line[];
  /** Distance from the first line to the position of the line that would follow the last. */
  height: number;
}

const CONTROL_CHARACTER = /\p{Cc}/gu;
const BLANK_LINE = /\n\s*\n/;

function formatLine({ text, breakType }: Segment): string {
  const visibleText = text.replace(CONTROL_CHARACTER, ' ').trim();
  return breakType === 'hyphen' ? visibleText + HYPHEN : visibleText;
}

function getSpacingAfter({ text, breakType }: Segment, layout: PageLayout): number {
  if (breakType !== 'required') return 0;
  return BLANK_LINE.test(text) ? layout.blankLineSpacing : layout.paragraphSpacing;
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
  const reader = new SegmentReader(text);
  let startOffset = baseOffset;

  while (startOffset < baseOffset + text.length) {
    const lines: Line[] = [];
    let top = minTop;
    while (reader.segment && top <= maxTop) {
      const lineOffset = baseOffset + reader.offset;
      const line = fillLine(reader, getLineWidth(layout, top), layout);
      lines.push({ text: formatLine(line), startOffset: lineOffset, top });
      top += layout.lineHeight + getSpacingAfter(line, layout);
    }
    const endOffset = baseOffset + reader.offset;
    yield { startOffset, endOffset, lines, height: top - minTop };
    startOffset = endOffset;
  }
}

/** Returns every page of `iteratePages`. */
export function paginateText(text: string, layout: PageLayout, baseOffset = 0): Page[] {
  return Array.from(iteratePages(text, layout, baseOffset));
}
