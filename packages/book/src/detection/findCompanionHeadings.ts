import { hasKnownKeyword } from '../labels/Label';
import { forEachInSteps, scaleProgress, type Task } from '../Task';
import { findIndexAfter, type Line } from './Line';
import type { Series, SeriesKind } from './Series';

/** The most text, such as a subtitle or an epigraph, between a part heading and its first chapter. */
const MAX_PART_INTRO_LENGTH = 1000;
const MIN_ALIGNED_SHARE = 0.3;
const MIN_LEADING_SECTION_LENGTH = 1000;

const TITLE_KINDS: SeriesKind[] = ['listed', 'level1', 'numeral', 'unknown'];

/** Several part headings with little text between them, before the first chapter. */
function isOnlyInContents(partLines: Line[], chaptersOffset: number): boolean {
  const [firstLine, lastLine] = [partLines[0], partLines.at(-1)];
  if (!firstLine || !lastLine || firstLine === lastLine || lastLine.offset > chaptersOffset)
    return false;
  return (lastLine.offset - firstLine.offset) / partLines.length < MIN_LEADING_SECTION_LENGTH;
}

/** A series groups the chapters if its headings stand where chapters start or restart. */
function* selectPartLines({ kind, lines }: Series, chapterLines: Line[]): Task<Line[]> {
  const hasKeyword = hasKnownKeyword(kind);
  if (!hasKeyword && !TITLE_KINDS.includes(kind)) return [];
  const chaptersOffset = chapterLines[0]?.offset ?? 0;
  if (isOnlyInContents(lines, chaptersOffset)) return [];
  const partLines: Line[] = [];
  const undividedStories: Line[] = [];
  let alignedCount = 0;
  yield* forEachInSteps(lines, (line) => {
    const nextChapter = chapterLines[findIndexAfter(chapterLines, line.offset - 1)];
    if (nextChapter?.offset === line.offset) return;
    if (!hasKeyword && (line.offset < chaptersOffset - MAX_PART_INTRO_LENGTH || !nextChapter)) {
      if (kind === 'listed') undividedStories.push(line);
      return;
    }
    partLines.push(line);
    const isAdjacent = (nextChapter?.offset ?? Infinity) - line.nextOffset <= MAX_PART_INTRO_LENGTH;
    const restarts = nextChapter?.label?.value === 1 && nextChapter !== chapterLines[0];
    // A word such as "Part" needs one of these signs, and any other heading needs both.
    const isAligned = kind === 'part' ? isAdjacent || restarts : isAdjacent && restarts;
    if (isAligned) alignedCount++;
  });
  const groupsChapters = alignedCount > 0 && alignedCount >= partLines.length * MIN_ALIGNED_SHARE;
  return groupsChapters ? partLines.concat(undividedStories) : [];
}

/** Returns the headings of the parts, acts or stories that contain `chapterLines`. */
export function* findPartLines(otherSeries: Series[], chapterLines: Line[]): Task<Line[]> {
  let keywordLines: Line[] = [];
  let titleLines: Line[] = [];
  for (const [index, series] of otherSeries.entries()) {
    const task = selectPartLines(series, chapterLines);
    const lines = yield* scaleProgress(
      task,
      index / otherSeries.length,
      (index + 1) / otherSeries.length,
    );
    if (hasKnownKeyword(series.kind)) keywordLines = keywordLines.concat(lines);
    else titleLines = titleLines.concat(lines);
  }
  return keywordLines.length > 0 ? keywordLines : titleLines;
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
