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

function formatPage({ startOffset, lines }: Page, { lineHeight }: GarminPageLayout): string {
  const formattedLines = lines.map(({ text, top }, index) => {
    const previousTop = lines[index - 1]?.top ?? top;
    const startsParagraph = Math.round(top - previousTop) > lineHeight;
    return startsParagraph ? `\n${text}` : text;
  });
  return `\f${startOffset}\n${formattedLines.join('\n')}`.slice(0, MAX_PAGE_LENGTH);
}

/** Returns the payload format that docs/garmin.md describes and `PartReader.mc` reads. */
export function formatPages(text: string, layout: GarminPageLayout): string {
  const { fontIndex, lineHeight, paragraphSpacing, screen, insets } = layout;
  const pages = paginateText(text, layout);
  const top = Math.round(pages[0]?.lines[0]?.top ?? insets.top);
  const left = screen.shape === 'round' ? 0 : insets.edge;
  const layoutLine = [fontIndex, lineHeight, paragraphSpacing, top, left].join(' ');
  return `${layoutLine}${pages.map((page) => formatPage(page, layout)).join('')}\f${text.length}\n`;
}

export function createPageEncoder(layout: GarminPageLayout): PayloadEncoder {
  const { screen, fontIndex, glyphHeight, lineHeight } = layout;
  return {
    layoutKey: [screen.width, screen.height, fontIndex, glyphHeight, lineHeight].join('-'),
    maxPartCharCount: MAX_PART_CHAR_COUNT,
    encodePart: (text) => utf8fromStringLoose(formatPages(text, layout)),
  };
}
