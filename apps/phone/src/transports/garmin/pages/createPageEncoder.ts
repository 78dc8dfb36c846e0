import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { type Page, paginateText } from '@reader/pagination';
import type { PayloadEncoder } from '@reader/protocol';
import type { GarminPageLayout } from './createGarminPageLayout';

/** With the page headers and line feeds of the largest font, a part stays below 64 KB. */
const MAX_PART_CHAR_COUNT = 8_000;
/**
 * A page must be shorter than one storage block of the watch. Only a run of hundreds of combining
 * marks reaches this length.
 */
const MAX_PAGE_LENGTH = 1_900;
const INDENTATION_CHARACTER = /[^\S\n]/;

/** A paragraph starts before its indentation, as a chapter does. */
function findParagraphStart(text: string, firstLineOffset: number): number {
  let offset = firstLineOffset;
  while (INDENTATION_CHARACTER.test(text.charAt(offset - 1))) offset--;
  return offset;
}

/** Lists the length of each paragraph but the last, so that the watch can omit replaced ones. */
function formatParagraphLengths(pageOffset: number, breakOffsets: number[]): string {
  return breakOffsets
    .map((offset, index) => `\t${offset - (breakOffsets[index - 1] ?? pageOffset)}`)
    .join('');
}

function formatPage(text: string, { startOffset, lines }: Page, lineHeight: number): string {
  const linesAfterBreak = lines.filter(
    ({ top }, index) => Math.round(top - (lines[index - 1]?.top ?? top)) > lineHeight,
  );
  // A line of control characters has no text, and an empty line would read as a paragraph break.
  const body = lines
    .map((line) => (linesAfterBreak.includes(line) ? '\n' : '') + line.text.padEnd(1))
    .join('\n');
  const breakOffsets = linesAfterBreak.map((line) => findParagraphStart(text, line.startOffset));
  const lengths = formatParagraphLengths(startOffset, breakOffsets);
  return `\f${startOffset}\n${body}`.slice(0, MAX_PAGE_LENGTH - lengths.length) + lengths;
}

/** Returns the payload format that docs/garmin.md describes and `PartReader.mc` reads. */
export function formatPages(text: string, layout: GarminPageLayout): string {
  const { fontIndex, lineHeight, paragraphSpacing, screen, insets } = layout;
  const pages = paginateText(text, layout);
  const top = Math.round(pages[0]?.lines[0]?.top ?? insets.top);
  const left = screen.shape === 'round' ? 0 : insets.edge;
  const layoutLine = [fontIndex, lineHeight, paragraphSpacing, top, left].join(' ');
  const formattedPages = pages.map((page) => formatPage(text, page, lineHeight));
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
