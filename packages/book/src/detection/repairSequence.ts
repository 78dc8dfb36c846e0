import { findIndexAfter, type NumberedLine } from './Line';

const MAX_GAP_SIZE = 3;

function getShape({ text, label, hasBlankBefore }: NumberedLine): string {
  const hasUpperCaseStart = text.slice(0, 3) === text.slice(0, 3).toUpperCase();
  return [
    hasUpperCaseStart,
    hasBlankBefore,
    label.hasTitle,
    label.resemblesProse,
    text.endsWith('。'),
  ].join();
}

/**
 * Returns the `strayLines` that look like the heading before them. Authors repeat, skip and
 * misspell numbers.
 */
export function findMisnumberedHeadings(
  headings: NumberedLine[],
  strayLines: NumberedLine[],
): NumberedLine[] {
  return strayLines.filter((line) => {
    const previousHeading = headings[findIndexAfter(headings, line.offset) - 1];
    if (!previousHeading || (line.label.value === null && line.label.kind !== 'chapter'))
      return false;
    return getShape(line) === getShape(previousHeading);
  });
}

/** Returns the lines of any style that have a number that `headings` skip: "CHAPTEK IV". */
export function findSkippedHeadings(
  headings: NumberedLine[],
  allLines: NumberedLine[],
): NumberedLine[] {
  return headings.flatMap((heading, index) => {
    const previousHeading = headings[index - 1];
    const lowValue = previousHeading?.label.value ?? 0;
    const gapSize = (heading.label.value ?? 0) - lowValue - 1;
    if (gapSize < 1 || gapSize > MAX_GAP_SIZE) return [];
    const linesInGap = allLines
      .slice(
        findIndexAfter(allLines, previousHeading?.offset ?? -1),
        findIndexAfter(allLines, heading.offset - 1),
      )
      .filter(
        (line) => line.label.kind !== 'part' && (line.hasBlankBefore || !heading.hasBlankBefore),
      );
    const sameStyleLines = linesInGap.filter((line) => line.label.style === heading.label.style);
    if (sameStyleLines.length === gapSize) return sameStyleLines;
    const skippedValues = Array.from({ length: gapSize }, (_, step) => lowValue + step + 1);
    return skippedValues.flatMap(
      (value) =>
        linesInGap.findLast(
          ({ label }) => label.value === value && label.system === heading.label.system,
        ) ?? [],
    );
  });
}

/** Removes a lone first number that looks unlike the real one: a summary in an introduction. */
export function removeFalseStart(headings: NumberedLine[]): NumberedLine[] {
  const [first, second] = headings;
  const isFalseStart =
    first?.label.value === 1 && second?.label.value === 1 && getShape(first) !== getShape(second);
  return isFalseStart ? headings.slice(1) : headings;
}
