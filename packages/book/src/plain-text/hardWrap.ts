import { getMedian } from '../quantiles';
import { isCjkProse } from '../labels/isCjkProse';
import { parseLabel } from '../labels/parseLabel';
import { endsSentence, isUpperCase } from '../text/characters';
import type { SourceLine } from './sourceLines';

// Lines of verse are usually narrower than this range, and unwrapped paragraphs wider.
export const MIN_WRAP_WIDTH = 50;
const MAX_WRAP_WIDTH = 200;
const WIDTH_TOLERANCE = 6;
const MAX_RAGGED_SHARE = 0.15;
const OVERLONG_FACTOR = 1.5;
const MIN_DOUBLE_SPACED_LINE_COUNT = 10;

const UNCASED_LETTER = /[\u0590-\u06ff\u3040-\u9fff\uac00-\ud7a3]/;
const RULE = /^[-=*_~—─]{4}/;
const LIST_MARKER = /^(?:[-*•·+]|\d{1,3}[.)]|[IVXL]{2,7}\.) /;
const FIRST_WORD = /^[^ \u2e80-\uffff]{0,30}/;

export interface HardWrap {
  /** The typical width of a full line. */
  width: number;
  /** Blank lines between the lines of one paragraph; 1 in a double-spaced file. */
  blankCount: number;
}

function breaksMidSentence(line: SourceLine, nextLine: SourceLine): boolean {
  if (nextLine.hasLowerCaseStart) return true;
  if (nextLine.indentLength > line.indentLength) return false;
  return line.hasIdeographEnd || UNCASED_LETTER.test(line.text.slice(-1));
}

/** Measures the lines that end in mid-sentence. Returns null if `lines` are not hard-wrapped. */
export function measureHardWrap(lines: SourceLine[]): HardWrap | null {
  const widths: number[] = [];
  const blankCounts: number[] = [];
  let previousLine: SourceLine | undefined;
  for (const line of lines) {
    if (
      previousLine &&
      previousLine.width >= MIN_WRAP_WIDTH &&
      breaksMidSentence(previousLine, line)
    ) {
      widths.push(previousLine.width);
      blankCounts.push(line.precedingBlankCount);
    }
    previousLine = line;
  }
  const width = getMedian(widths);
  if (width < MIN_WRAP_WIDTH + WIDTH_TOLERANCE || width > MAX_WRAP_WIDTH) return null;
  const overlongLines = lines.filter((line) => line.width > width * OVERLONG_FACTOR);
  if (overlongLines.length > widths.length) return null;
  // The lines of lower-case notes also seem to end in mid-sentence, but at any width.
  const fullWidths = widths.filter((value) => Math.abs(value - width) <= width * MAX_RAGGED_SHARE);
  if (fullWidths.length <= widths.length / 2) return null;
  const blankCount = widths.length >= MIN_DOUBLE_SPACED_LINE_COUNT ? getMedian(blankCounts) : 0;
  return { width, blankCount };
}

function startsOwnBlock(line: SourceLine, previousLine: SourceLine): boolean {
  if (line.indentLength > previousLine.indentLength + 1) return true;
  if (!line.hasWideStart && (LIST_MARKER.test(line.text) || RULE.test(line.text))) return true;
  if (!previousLine.hasWideStart && RULE.test(previousLine.text)) return true;
  if (previousLine.hasIdeographEnd || !endsSentence(previousLine.text)) return false;
  if (line.indentLength > previousLine.indentLength) return true;
  return !isCjkProse(line.text) && parseLabel(line.text)?.kind === 'chapter';
}

/** A line is full if the first word of the next line would not have fitted. */
function isFull(line: SourceLine, nextLine: SourceLine, wrap: HardWrap): boolean {
  const freeWidth = wrap.width - WIDTH_TOLERANCE - line.width;
  return freeWidth <= 0 || (FIRST_WORD.exec(nextLine.text)?.[0].length ?? 0) >= freeWidth;
}

function isUnfinished({ text }: SourceLine): boolean {
  return /[a-zà-ÿа-я,]/.test(text.slice(-1));
}

/** `isInParagraph` says that `previousLine` itself continued the line before it. */
export function continuesParagraph(
  line: SourceLine,
  previousLine: SourceLine,
  wrap: HardWrap,
  isInParagraph: boolean,
): boolean {
  if (line.precedingBlankCount > wrap.blankCount) return false;
  if (line.hasLowerCaseStart && (isInParagraph || previousLine.width >= MIN_WRAP_WIDTH))
    return true;
  if (previousLine.width > wrap.width * OVERLONG_FACTOR) return false;
  if (previousLine.text.endsWith(',') && isUpperCase(previousLine.text + line.text)) return true;
  const isWrapped =
    isFull(previousLine, line, wrap) || (isInParagraph && isUnfinished(previousLine));
  return isWrapped && !startsOwnBlock(line, previousLine);
}
