import { groupBy } from 'es-toolkit';
import { hasKnownKeyword } from '../labels/Label';
import { scaleProgress, type Task } from '../Task';
import { removeListItems, separateContents } from './contentsRuns';
import { findSequence } from './findSequence';
import { type NumberedLine, sortByOffset } from './Line';
import { findMisnumberedHeadings, findSkippedHeadings } from './recoverHeadings';
import type { Series } from './Series';

export interface NumberedSeries extends Series {
  contentsEntries: NumberedLine[];
}

function* buildSeries(styleLines: NumberedLine[], allLines: NumberedLine[]): Task<NumberedSeries> {
  const kind = styleLines[0]?.label.kind ?? 'unknown';
  const hasKeyword = hasKnownKeyword(kind);
  const sequence = yield* findSequence(hasKeyword ? styleLines : removeListItems(styleLines));
  yield 1;
  const { headings, contentsEntries } = separateContents(sequence);
  yield 1;
  const sequenceLines = new Set(sequence);
  const strayLines = hasKeyword ? styleLines.filter((line) => !sequenceLines.has(line)) : [];
  yield 1;
  const recoveredLines = new Set([
    ...findMisnumberedHeadings(headings, strayLines),
    ...findSkippedHeadings(headings, allLines),
  ]);
  yield 1;
  return { kind, lines: sortByOffset([...headings, ...recoveredLines]), contentsEntries };
}

/** Returns one series for each style of numbering among `lines`. */
export function* findNumberedSeries(lines: NumberedLine[]): Task<NumberedSeries[]> {
  const allSeries: NumberedSeries[] = [];
  let fraction = 0;
  for (const styleLines of Object.values(groupBy(lines, (line) => line.label.style))) {
    const endFraction = fraction + styleLines.length / lines.length;
    allSeries.push(yield* scaleProgress(buildSeries(styleLines, lines), fraction, endFraction));
    fraction = endFraction;
  }
  return allSeries;
}
