import { forEachInSteps, type Task } from '../Task';
import { getComparisonKey } from '../text/characters';
import type { NumberedLine } from './Line';

/** The most text, such as a date or an author's note, between two printings of one heading. */
const MAX_NOTE_LENGTH = 500;
const MIN_REPRINTED_COUNT = 2;
const MIN_REPRINTED_SHARE = 0.3;

function isReprint(line: NumberedLine, heading: NumberedLine): boolean {
  if (line.label.value !== heading.label.value) return false;
  if (line.offset - heading.nextOffset <= MAX_NOTE_LENGTH) return true;
  // A running head can add a page number.
  return /^\d*$/.test(getComparisonKey(line.text).replace(getComparisonKey(heading.text), ''));
}

/**
 * Keeps the first printing of each heading if the book as a whole repeats them, as web downloads
 * do under a date and as running heads do on each page. Otherwise a repeated number is a misprint.
 */
export function* removeReprints(lines: NumberedLine[]): Task<NumberedLine[]> {
  const headings: NumberedLine[] = [];
  const reprintedHeadings = new Set<NumberedLine>();
  yield* forEachInSteps(lines, (line) => {
    const heading = headings.at(-1);
    if (!heading || !isReprint(line, heading)) headings.push(line);
    // A repeated 1 is no evidence, because it can also be a restart.
    else if (line.label.value !== 1) reprintedHeadings.add(heading);
  });
  const minCount = Math.max(MIN_REPRINTED_COUNT, headings.length * MIN_REPRINTED_SHARE);
  return reprintedHeadings.size >= minCount ? headings : lines;
}
