import { getMedian } from '../quantiles';
import { parseLabel } from '../labels/parseLabel';
import { endsSentence, isUpperCase } from '../text/characters';
import type { SourceLine } from './sourceLines';

// Lines of verse are usually narrower than this range, and unwrapped paragraphs wider.
export const MIN_WRAP_WIDTH = 50;
const MAX_WRAP_WIDTH = 200;
const WIDTH_TOLERANCE = 6;
const OVERLONG_FACTOR = 1.5;
const MIN_DOUBLE_SPACED_LINE_COUNT = 10;

const UNCASED_LETTER = /[\u0590-\u06ff\u3040-\u9fff\uac00-\ud7a3]/;
const LIST_MARKER = /^(?:[-*•·+]|\d{1,3}[.)]|[IVXL]{2,7}\.) /;
const RULE = /^[-=*_~—─]{4}/;
const FIRST_WORD = /^[^ \u2e80-\uffff]{0,30}/;

export interface HardWrap {
  /** The typical width of a full line. */
  width: number;
  /** Blank lines between the lines of one paragraph; 1 in a double-spaced file. */
  blankCount: number;
}

function breaksMidSentence(line: SourceLine, nextLine: SourceLine): boolean {
  if (nextLine.hasLowerCaseStart) return true;
  return nextLine.indentLength <= line.indentLength && UNCASED_LETTER.test(line.text.slice(-1));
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
  const blankCount = widths.length >= MIN_DOUBLE_SPACED_LINE_COUNT ? getMedian(blankCounts) : 0;
  return { width, blankCount };
}

function startsOwnBlock(line: SourceLine, previousLine: SourceLine): boolean {
  if (line.indentLength > previousLine.indentLength + 1 || LIST_MARKER.test(line.text)) return true;
  if (RULE.test(line.text) || RULE.test(previousLine.text)) return true;
  if (!endsSentence(previousLine.text)) return false;
  return line.indentLength > previousLine.indentLength || parseLabel(line.text)?.kind === 'chapter';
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
  const firstWordLength = FIRST_WORD.exec(line.text)?.[0].length ?? 0;
  const isFull = previousLine.width + firstWordLength >= wrap.width - WIDTH_TOLERANCE;
  const isUnfinished = isInParagraph && /[a-zà-ÿа-я,]/.test(previousLine.text.slice(-1));
  return (isFull || isUnfinished) && !startsOwnBlock(line, previousLine);
}
