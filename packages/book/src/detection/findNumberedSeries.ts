import { groupBy } from 'es-toolkit';
import { hasKnownKeyword } from '../labels/Label';
import { scaleProgress, type Task } from '../Task';
import { removeListItems, separateContents } from './contentsRuns';
import { findSequence } from './findSequence';
import { findIndexAfter, type NumberedLine, sortByOffset } from './Line';
import { removeReprints } from './removeReprints';
import { findMisnumberedHeadings, findSkippedHeadings, removeFalseStart } from './repairSequence';
import type { Series, SeriesKind } from './Series';

export interface NumberedSeries extends Series {
  contentsEntries: NumberedLine[];
}

function* buildSeries(
  kind: SeriesKind,
  candidates: NumberedLine[],
  allLines: NumberedLine[],
): Task<NumberedSeries> {
  const hasKeyword = hasKnownKeyword(kind);
  const styleLines = hasKeyword
    ? yield* scaleProgress(removeReprints(candidates), 0, 0.2)
    : removeListItems(candidates);
  const sequence = yield* scaleProgress(findSequence(styleLines), 0.2, 1);
  const { bodyLines, contentsEntries } = separateContents(sequence);
  const headings = removeFalseStart(bodyLines);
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

function groupByStyle(lines: NumberedLine[]): [SeriesKind, NumberedLine[]][] {
  const groups = Object.values(groupBy(lines, (line) => line.label.style));
  const romanNumerals = lines.filter(({ label }) => label.style.startsWith('numeral,roman'));
  return [
    ...groups.map((group): [SeriesKind, NumberedLine[]] => [
      group[0]?.label.kind ?? 'unknown',
      group,
    ]),
    ['mixedNumeral', romanNumerals],
  ];
}

/** Mixing bare and titled numerals is justified only by a longer sequence than either has alone. */
function isRedundantMix({ kind, lines }: Series, allSeries: Series[]): boolean {
  const isAsLong = (series: Series): boolean =>
    series.kind === 'numeral' &&
    series.lines[0]?.label?.system === 'roman' &&
    series.lines.length >= lines.length;
  return kind === 'mixedNumeral' && allSeries.some(isAsLong);
}

/** Japanese web novels group 第1話 and 第2話 under 第一章, which elsewhere numbers chapters. */
function groupsOtherChapters({ kind, lines }: Series, allSeries: Series[]): boolean {
  const isGrouped = (series: Series): boolean => {
    if (series.kind !== 'chapter' || series.lines.length < 2 * lines.length) return false;
    const adjacentLines = lines.filter(
      (line) => series.lines[findIndexAfter(series.lines, line.offset)]?.offset === line.nextOffset,
    );
    return adjacentLines.length > lines.length / 2;
  };
  return kind === 'chapter' && allSeries.some(isGrouped);
}

/** Returns one series for each style of numbering among `lines`. */
export function* findNumberedSeries(lines: NumberedLine[]): Task<NumberedSeries[]> {
  const groups = groupByStyle(lines);
  const allSeries: NumberedSeries[] = [];
  for (const [index, [kind, styleLines]] of groups.entries()) {
    const task = buildSeries(kind, styleLines, lines);
    allSeries.push(yield* scaleProgress(task, index / groups.length, (index + 1) / groups.length));
  }
  return allSeries
    .filter((series) => !isRedundantMix(series, allSeries))
    .map((series) =>
      groupsOtherChapters(series, allSeries) ? { ...series, kind: 'part' } : series,
    );
}
