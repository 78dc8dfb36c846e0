import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { type Line, type Page, paginateText } from '@reader/pagination';
import type { PayloadEncoder } from '@reader/protocol';
import type { GarminPageLayout } from './createGarminPageLayout';

/** With the page headers and line feeds of the largest font, a part stays below 64 KB. */
const MAX_PART_CHAR_COUNT = 8_000;
/**
 * A page must be shorter than one storage block of the watch. Only a run of hundreds of combining
 * marks reaches this length.
 */
const MAX_PAGE_LENGTH = 1_900;

/** An empty line would read as a paragraph break. */
function getLineText({ text }: Line): string {
  return text.padEnd(1);
}

/**
 * Returns the offsets between the start of each line and the end of the previous one, or the start
 * of the page. The watch measures a line in code points.
 */
function listLineGaps({ startOffset, lines }: Page): number[] {
  const endOffsets = lines.map((line) => line.startOffset + Array.from(getLineText(line)).length);
  return lines.map((line, index) => line.startOffset - (endOffsets[index - 1] ?? startOffset));
}

/** Returns 1 for a text whose lines mostly break at a space, and 0 for one such as Chinese. */
function findLineBreakLength(pages: Page[]): number {
  const gaps = pages.flatMap((page) => listLineGaps(page).slice(1));
  const countGaps = (length: number): number => gaps.filter((gap) => gap === length).length;
  return countGaps(0) > countGaps(1) ? 0 : 1;
}

/** The watch needs the offset of each line to omit replaced text. Few lines have to state it. */
function formatPage(page: Page, lineHeight: number, lineBreakLength: number): string {
  const corrections = listLineGaps(page).map((gap, index) =>
    index === 0 ? gap : gap - lineBreakLength,
  );
  const lines = page.lines.map((line, index) => {
    const previousTop = page.lines[index - 1]?.top ?? line.top;
    const paragraphBreak = Math.round(line.top - previousTop) > lineHeight ? '\n' : '';
    const correction = corrections[index] ? `${corrections[index]}\t` : '';
    return paragraphBreak + correction + getLineText(line);
  });
  return `\f${page.startOffset}\n${lines.join('\n')}`.slice(0, MAX_PAGE_LENGTH);
}

/** Returns the payload format that docs/garmin.md describes and `PartReader.mc` reads. */
export function formatPages(text: string, layout: GarminPageLayout): string {
  const { fontIndex, lineHeight, paragraphSpacing, screen, insets } = layout;
  const pages = paginateText(text, layout);
  const top = Math.round(pages[0]?.lines[0]?.top ?? insets.top);
  const left = screen.shape === 'round' ? 0 : insets.edge;
  const lineBreakLength = findLineBreakLength(pages);
  const layoutLine = [fontIndex, lineHeight, paragraphSpacing, top, left, lineBreakLength].join(
    ' ',
  );
  const formattedPages = pages.map((page) => formatPage(page, lineHeight, lineBreakLength));
  return `${layoutLine}${formattedPages.join('')}\f${text.length}\n`;
}

export function createPageEncoder(layout: GarminPageLayout): PayloadEncoder {
  const { screen, fontIndex, glyphHeight, lineHeight } = layout;
  return {
    layoutKey: [screen.width, screen.height, fontIndex, glyphHeight, lineHeight].join('-'),
    maxPartCharCount: MAX_PART_CHAR_COUNT,
    encodePart: (text) => utf8fromStringLoose(formatPages(text, layout)),
  };
}
