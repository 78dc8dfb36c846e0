import { parseLabel } from '../labels/parseLabel';
import { getMedian, getQuantile } from '../quantiles';
import { hasFrequentLineBreaks, type LineBreaks, sampleLineBreaks } from './sampleLineBreaks';
import { measureFirstWord, type SourceLine } from './sourceLines';

// Lines of verse are usually narrower than this range, and unwrapped paragraphs wider.
export const MIN_WRAP_WIDTH = 50;
const MAX_WRAP_WIDTH = 200;
const WIDTH_TOLERANCE = 6;
const OVERLONG_FACTOR = 1.5;
const MAX_RAGGED_SHARE = 0.15;
const MIN_DOUBLE_SPACED_LINE_COUNT = 10;

export const MIN_NARROW_MARGIN = 40;
const MIN_NARROW_LINE_WIDTH = 25;
const MIN_NARROW_LINE_COUNT = 20;
const MARGIN_QUANTILE = 0.95;
const MIN_FORCED_BREAK_SHARE = 0.85;
/** A double-width character and the punctuation mark that has to stay with it. */
const WIDE_WORD_WIDTH = 4;

export interface HardWrap {
  /** A line of at least this width is full. */
  minWidth: number;
  /** A wider line was not wrapped. */
  maxWidth: number;
  /** Blank lines between the lines of one paragraph; 1 in a double-spaced file. */
  blankCount: number;
}

/** The lines of lower-case notes also seem to end in mid-sentence, but at any width. */
function isWideProse({ widths }: LineBreaks, width: number): boolean {
  if (width < MIN_WRAP_WIDTH + WIDTH_TOLERANCE) return false;
  const fullWidths = widths.filter((value) => Math.abs(value - width) <= width * MAX_RAGGED_SHARE);
  return fullWidths.length > widths.length / 2;
}

/** Narrow prose differs from verse in that a line ends only where the next word would not fit. */
function isNarrowProse({ widths, nextLines }: LineBreaks): boolean {
  const margin = getQuantile(widths, MARGIN_QUANTILE);
  if (widths.length < MIN_NARROW_LINE_COUNT || margin < MIN_NARROW_MARGIN) return false;
  // The entries of a Chinese table of contents are all equally wide, too.
  if (parseLabel(nextLines[nextLines.length >> 1]?.text ?? '')) return false;
  const forcedLines = nextLines.filter((line, index) => {
    const wordWidth = line.hasWideStart ? WIDE_WORD_WIDTH : measureFirstWord(line);
    return (widths[index] ?? 0) + wordWidth >= margin;
  });
  return forcedLines.length >= widths.length * MIN_FORCED_BREAK_SHARE;
}

function measureProse(
  lines: SourceLine[],
  minLineWidth: number,
  isProse: (lineBreaks: LineBreaks, width: number) => boolean,
): HardWrap | null {
  const lineBreaks = sampleLineBreaks(lines, minLineWidth);
  const { widths, nextLines, stride } = lineBreaks;
  const width = getMedian(widths);
  if (width > MAX_WRAP_WIDTH || !isProse(lineBreaks, width)) return null;
  const maxWidth = width * OVERLONG_FACTOR;
  if (lines.filter((line) => line.width > maxWidth).length > widths.length * stride) return null;
  const blankCounts = nextLines.map((line) => line.precedingBlankCount);
  const blankCount = widths.length >= MIN_DOUBLE_SPACED_LINE_COUNT ? getMedian(blankCounts) : 0;
  return { minWidth: width - WIDTH_TOLERANCE, maxWidth, blankCount };
}

/** Returns null if `lines` are not hard-wrapped. */
export function measureHardWrap(lines: SourceLine[]): HardWrap | null {
  const wrap = measureProse(lines, MIN_WRAP_WIDTH, isWideProse);
  if (wrap || !hasFrequentLineBreaks(lines, MIN_NARROW_LINE_WIDTH)) return wrap;
  return measureProse(lines, MIN_NARROW_LINE_WIDTH, isNarrowProse);
}
