import type { Label } from '../labels/Label';

const LINE_FEED_CODE = 0x0a;

/** A non-blank line of the normalized text. */
export interface Line {
  text: string;
  offset: number;
  /** The offset of the next non-blank line. */
  nextOffset: number;
  hasBlankBefore: boolean;
  hasBlankAfter: boolean;
  label: Label | null;
}

export interface NumberedLine extends Line {
  label: Label;
}

export function isNumbered(line: Line): line is NumberedLine {
  return line.label !== null;
}

/** Reads the line that starts at `offset`, without parsing its label. */
export function readLine(text: string, offset: number): Line {
  const lineBreakOffset = text.indexOf('\n', offset);
  const endOffset = lineBreakOffset < 0 ? text.length : lineBreakOffset;
  const hasBlankAfter = text.charCodeAt(endOffset + 1) === LINE_FEED_CODE;
  return {
    text: text.slice(offset, endOffset),
    offset,
    nextOffset: lineBreakOffset < 0 ? endOffset : endOffset + (hasBlankAfter ? 2 : 1),
    hasBlankBefore: offset === 0 || text.charCodeAt(offset - 2) === LINE_FEED_CODE,
    hasBlankAfter,
    label: null,
  };
}

export function sortByOffset<Item extends { offset: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => first.offset - second.offset);
}

/** Returns the index of the first of the sorted `lines` after `offset`, or their count. */
export function findIndexAfter(lines: Line[], offset: number): number {
  let lowIndex = 0;
  let highIndex = lines.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((lines[middleIndex]?.offset ?? Infinity) > offset) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Returns the length of the text under each of the sorted `lines`. */
export function measureBodies(lines: Line[], endOffset: number): number[] {
  return lines.map((line, index) => (lines[index + 1]?.offset ?? endOffset) - line.nextOffset);
}
