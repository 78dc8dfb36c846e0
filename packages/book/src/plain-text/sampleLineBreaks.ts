import type { SourceLine } from './sourceLines';

const SAMPLE_STRIDE = 5;
const MIN_SAMPLE_COUNT = 40;

/** The widths of the lines that end in mid-sentence, and the line that follows each. */
export interface LineBreaks {
  widths: number[];
  nextLines: SourceLine[];
  /** One line in this many was examined. */
  stride: number;
}

function isHebrewArabicOrHangul(code: number): boolean {
  return (code >= 0x0590 && code <= 0x06ff) || (code >= 0xac00 && code <= 0xd7a3);
}

function breaksMidSentence(line: SourceLine, nextLine: SourceLine): boolean {
  if (nextLine.hasLowerCaseStart) return true;
  if (nextLine.indentLength > line.indentLength) return false;
  return line.endsInCjkLetter || isHebrewArabicOrHangul(line.text.charCodeAt(line.text.length - 1));
}

function findLineBreaks(lines: SourceLine[], minWidth: number, stride: number): LineBreaks {
  const widths: number[] = [];
  const nextLines: SourceLine[] = [];
  for (let index = 1; index < lines.length; index += stride) {
    const line = lines[index - 1];
    const nextLine = lines[index];
    if (line && nextLine && line.width >= minWidth && breaksMidSentence(line, nextLine)) {
      widths.push(line.width);
      nextLines.push(nextLine);
    }
  }
  return { widths, nextLines, stride };
}

/** A cheap test that can miss a few line breaks, but not a passage of them. */
export function hasFrequentLineBreaks(lines: SourceLine[], minWidth: number): boolean {
  return findLineBreaks(lines, minWidth, SAMPLE_STRIDE).widths.length > 0;
}

/** Examines all of `lines` only if a sample has too few that end in mid-sentence. */
export function sampleLineBreaks(lines: SourceLine[], minWidth: number): LineBreaks {
  const sample = findLineBreaks(lines, minWidth, SAMPLE_STRIDE);
  return sample.widths.length >= MIN_SAMPLE_COUNT ? sample : findLineBreaks(lines, minWidth, 1);
}
