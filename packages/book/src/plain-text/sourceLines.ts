import { startsLowerCase } from '../text/characters';
import { WINDOW_LENGTH } from '../text/windows';
import { extractAozoraHeading } from './aozora';

const MAX_BATCH_LINE_COUNT = 1000;
const FIRST_LOWER_CASE_CODE = 0x61;
const FIRST_SYMBOL_CODE = 0x2000;
/** The scripts from this code unit on are double-width. */
const FIRST_WIDE_CODE = 0x2e80;
const FIRST_KANA_CODE = 0x3040;
const LAST_IDEOGRAPH_CODE = 0x9fff;
const FIRST_WORD = /^[^ \u2e80-\uffff]{0,30}/;

/** A non-blank line of the file. */
export interface SourceLine {
  /** Without indentation. */
  text: string;
  indentLength: number;
  /** In columns of a fixed-width font, indentation included. */
  width: number;
  precedingBlankCount: number;
  hasLowerCaseStart: boolean;
  // Without a JIT, comparing code units once is far faster than testing each line with patterns.
  hasWideStart: boolean;
  hasWideEnd: boolean;
  endsInCjkLetter: boolean;
  /** The heading level that the file's own markup gives the line. */
  annotatedLevel: number | undefined;
}

/** Returns 0 for a line that starts in a double-width script. */
export function measureFirstWord({ text }: SourceLine): number {
  return FIRST_WORD.exec(text)?.[0].length ?? 0;
}

function parseLine(
  rawLine: string,
  precedingBlankCount: number,
  isAnnotated: boolean,
): SourceLine | null {
  const heading = isAnnotated ? extractAozoraHeading(rawLine) : null;
  const indentedText = (heading?.text ?? rawLine).trimEnd();
  const text = indentedText.trimStart();
  if (!text) return null;
  const firstCode = text.charCodeAt(0);
  const hasWideStart = firstCode >= FIRST_WIDE_CODE;
  const lastCode = text.charCodeAt(text.length - 1);
  // Sampling two characters is enough to tell a line of double-width script.
  const isWide = hasWideStart || text.charCodeAt(text.length >> 1) >= FIRST_WIDE_CODE;
  return {
    text,
    indentLength: indentedText.length - text.length,
    width: indentedText.length + (isWide ? text.length : 0),
    precedingBlankCount,
    hasLowerCaseStart:
      firstCode >= FIRST_LOWER_CASE_CODE && firstCode < FIRST_SYMBOL_CODE && startsLowerCase(text),
    hasWideStart,
    hasWideEnd: lastCode >= FIRST_WIDE_CODE,
    endsInCjkLetter: lastCode >= FIRST_KANA_CODE && lastCode <= LAST_IDEOGRAPH_CODE,
    annotatedLevel: heading?.level,
  };
}

/**
 * Yields the lines of a few pages at a time, with the fraction of `windows` that has been read.
 * The batches do not depend on where the windows end, which differs between encodings of one text.
 */
export function* readLineBatches(
  windows: string[],
  isAnnotated: boolean,
): Generator<[SourceLine[], number]> {
  let lines: SourceLine[] = [];
  let batchLength = 0;
  let unfinishedLine = '';
  let blankCount = 0;
  for (const [index, text] of windows.entries()) {
    const rawLines = text.split('\n');
    rawLines[0] = unfinishedLine + (rawLines[0] ?? '');
    if (index < windows.length - 1) unfinishedLine = rawLines.pop() ?? '';
    for (const rawLine of rawLines) {
      const line = rawLine ? parseLine(rawLine, blankCount, isAnnotated) : null;
      blankCount = line ? 0 : blankCount + 1;
      if (!line) continue;
      lines.push(line);
      batchLength += line.text.length;
      if (lines.length < MAX_BATCH_LINE_COUNT && batchLength < WINDOW_LENGTH) continue;
      yield [lines, index / windows.length];
      lines = [];
      batchLength = 0;
    }
    // A long run of blank lines completes no batch.
    yield [[], index / windows.length];
  }
  yield [lines, 1];
}
