import { sumBy } from 'es-toolkit';
import { getMedian } from '../quantiles';
import { measureBodies, type NumberedLine } from './Line';

// The text between entries can be a chapter summary, or the entries of a part's chapters.
const MAX_ENTRY_LENGTH = 4000;
const MAX_LONE_ENTRY_LENGTH = 100;
const MIN_LENGTH_RATIO = 8;

function isNextItem(line: NumberedLine | undefined, nextLine: NumberedLine | undefined): boolean {
  if (!line || line.nextOffset !== nextLine?.offset) return false;
  return nextLine.label.value === (line.label.value ?? NaN) + 1;
}

/** Removes the lines that count up with no text between them. */
export function removeListItems(lines: NumberedLine[]): NumberedLine[] {
  return lines.filter(
    (line, index) => !isNextItem(lines[index - 1], line) && !isNextItem(line, lines[index + 1]),
  );
}

interface Run {
  lines: NumberedLine[];
  /** The median length of the text between its lines. */
  spacing: number;
}

/** Splits `lines` wherever the numbering restarts. */
function splitIntoRuns(lines: NumberedLine[]): Run[] {
  const bodyLengths = measureBodies(lines, Infinity);
  const runs: Run[] = [];
  let startIndex = 0;
  lines.forEach((line, index) => {
    if ((lines[index + 1]?.label.value ?? 0) > (line.label.value ?? 0)) return;
    // A run of one line takes the distance to its nearer neighbor.
    const lengths =
      index > startIndex
        ? bodyLengths.slice(startIndex, index)
        : bodyLengths.slice(Math.max(0, index - 1), index + 1);
    runs.push({ lines: lines.slice(startIndex, index + 1), spacing: getMedian(lengths) });
    startIndex = index + 1;
  });
  return runs;
}

/** Returns the median spacing of `runs`, weighted by the amount of text in each. */
function measureTypicalSpacing(runs: Run[]): number {
  const measureText = ({ lines, spacing }: Run): number => spacing * (lines.length - 1);
  const sortedRuns = runs
    .filter(({ lines }) => lines.length > 1)
    .sort((first, second) => first.spacing - second.spacing);
  let remainingLength = sumBy(sortedRuns, measureText) / 2;
  for (const run of sortedRuns) {
    remainingLength -= measureText(run);
    if (remainingLength < 0) return run.spacing;
  }
  return 0;
}

/** A printed table of contents is a run of numbers that is far denser than the typical run. */
export function separateContents(sequence: NumberedLine[]): {
  bodyLines: NumberedLine[];
  contentsEntries: NumberedLine[];
} {
  const runs = splitIntoRuns(sequence);
  const typicalSpacing = measureTypicalSpacing(runs);
  const isDense = ({ lines, spacing }: Run): boolean => {
    const maxSpacing = lines.length > 1 ? MAX_ENTRY_LENGTH : MAX_LONE_ENTRY_LENGTH;
    return spacing <= Math.min(maxSpacing, typicalSpacing / MIN_LENGTH_RATIO);
  };
  // Between two runs of chapters, only a run with hardly any text is a table of contents.
  const firstIndex = runs.findIndex((run) => !isDense(run));
  const lastIndex = runs.findLastIndex((run) => !isDense(run));
  const isContents = (run: Run, index: number): boolean =>
    isDense(run) &&
    (index < firstIndex || index > lastIndex || run.spacing <= MAX_LONE_ENTRY_LENGTH);
  return {
    bodyLines: runs.flatMap((run, index) => (isContents(run, index) ? [] : run.lines)),
    contentsEntries: runs.flatMap((run, index) => (isContents(run, index) ? run.lines : [])),
  };
}
