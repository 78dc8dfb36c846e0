import { partition } from 'es-toolkit';
import { hasKnownKeyword } from '../labels/Label';
import { findIndexAfter, type Line } from './Line';
import type { Series, SeriesKind } from './Series';

/** The most text, such as a subtitle or an epigraph, between a part heading and its first chapter. */
const MAX_PART_INTRO_LENGTH = 1000;
const MIN_ALIGNED_SHARE = 0.3;
const MIN_LEADING_SECTION_LENGTH = 1000;

const TITLE_KINDS: SeriesKind[] = ['listed', 'level1', 'numeral', 'unknown'];

/** A series groups the chapters if its headings stand where chapters start or restart. */
function selectPartLines({ kind, lines }: Series, chapterLines: Line[]): Line[] {
  const hasKeyword = hasKnownKeyword(kind);
  if (!hasKeyword && !TITLE_KINDS.includes(kind)) return [];
  const firstOffset = (chapterLines[0]?.offset ?? 0) - MAX_PART_INTRO_LENGTH;
  const partLines: Line[] = [];
  let alignedCount = 0;
  for (const line of lines) {
    const nextChapter = chapterLines[findIndexAfter(chapterLines, line.offset - 1)];
    if (nextChapter?.offset === line.offset) continue;
    if (!hasKeyword && (line.offset < firstOffset || !nextChapter)) continue;
    partLines.push(line);
    const isAdjacent = (nextChapter?.offset ?? Infinity) - line.nextOffset <= MAX_PART_INTRO_LENGTH;
    const restarts = nextChapter?.label?.value === 1 && nextChapter !== chapterLines[0];
    if (kind === 'part' ? isAdjacent || restarts : isAdjacent && restarts) alignedCount++;
  }
  return alignedCount >= partLines.length * MIN_ALIGNED_SHARE ? partLines : [];
}

/** Returns the headings of the parts, acts or stories that contain `chapterLines`. */
export function findPartLines(otherSeries: Series[], chapterLines: Line[]): Line[] {
  const [keywordSeries, titleSeries] = partition(otherSeries, ({ kind }) => hasKnownKeyword(kind));
  const selectLines = (series: Series): Line[] => selectPartLines(series, chapterLines);
  const keywordLines = keywordSeries.flatMap(selectLines);
  return keywordLines.length > 0 ? keywordLines : titleSeries.flatMap(selectLines);
}

/** Returns the numbered sections that all precede the chapters, such as a frame of letters. */
export function findLeadingLines(otherSeries: Series[], chapterLines: Line[]): Line[] {
  const chaptersOffset = chapterLines[0]?.offset ?? 0;
  return otherSeries.flatMap(({ kind, lines }) => {
    const [firstLine, lastLine] = [lines[0], lines.at(-1)];
    if ((kind !== 'chapter' && kind !== 'section') || !firstLine || !lastLine) return [];
    const meanLength = (lastLine.offset - firstLine.offset) / lines.length;
    return lastLine.offset < chaptersOffset && meanLength >= MIN_LEADING_SECTION_LENGTH
      ? lines
      : [];
  });
}
