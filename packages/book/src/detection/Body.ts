import type { Heading } from '../BookContent';
import { containsCjk } from '../text/characters';
import { createExcerptTitle, stripDecoration } from '../text/titles';

const SEARCH_LENGTH = 40_000;
const MIN_LICENCE_LENGTH = 500;
const HEADER_END =
  /^(?:\*{3} ?START OF TH(?:E|IS) PROJECT GUTENBERG|\*END\*? ?THE SMALL PRINT).*\n+/im;
const LICENCE_START = /^(?:\*{3} ?)?(?:The )?End of (?:th(?:e|is) )?Project Gutenberg/im;
const LICENCE_TITLE = /^The Full Project Gutenberg License/im;
/** A CJK character carries about as much as this many letters of an alphabet. */
const CJK_DENSITY = 3;

/** The part of the text that is the book itself, without a distributor's header and licence. */
export interface Body {
  /** The whole text. */
  text: string;
  startOffset: number;
  endOffset: number;
  /** Multiplies a length before it is compared with a threshold. */
  density: number;
  licence: Heading | null;
}

function findLicence(text: string): Heading | null {
  const tail = text.slice(-SEARCH_LENGTH);
  const index = tail.search(LICENCE_START);
  if (index <= 0 || tail.length - index < MIN_LICENCE_LENGTH) return null;
  const title = LICENCE_TITLE.exec(tail)?.[0] ?? stripDecoration(createExcerptTitle(tail, index));
  return { offset: text.length - tail.length + index, level: 1, title };
}

export function findBody(text: string): Body {
  const licence = findLicence(text);
  const endOffset = licence?.offset ?? text.length;
  const headerEnd = HEADER_END.exec(text.slice(0, Math.min(SEARCH_LENGTH, endOffset)));
  const startOffset = headerEnd ? headerEnd.index + headerEnd[0].length : 0;
  const middleOffset = (startOffset + endOffset) / 2;
  const density = containsCjk(text.slice(middleOffset, middleOffset + 100)) ? CJK_DENSITY : 1;
  return { text, startOffset, endOffset, density, licence };
}
