import { uniqBy } from 'es-toolkit';
import type { TextOutline } from '../book';
import type { Heading } from '../BookContent';
import { scaleProgress, type Task } from '../Task';
import type { Body } from './Body';
import { collectCandidates } from './collectCandidates';
import { findLeadingLines, findPartLines } from './findCompanionHeadings';
import { findHashMarkLines } from './findHashMarkLines';
import { findNamedHeadings } from './findNamedHeadings';
import { findNumberedSeries } from './findNumberedSeries';
import { findTitleSeries } from './findTitleSeries';
import { indexLevels } from './indexLevels';
import { sortByOffset } from './Line';
import { CHAPTER_LEVEL, createHeading, PART_LEVEL, readChapterTitles } from './readChapterTitles';
import { MIN_SCORE, scoreSeries } from './scoreSeries';
import type { Series } from './Series';

function* selectBestSeries(allSeries: Series[], body: Body): Task<Series | null> {
  let bestSeries: Series | null = null;
  let bestScore = MIN_SCORE;
  for (const [index, series] of allSeries.entries()) {
    const score = scoreSeries(series, body);
    if (score > bestScore) {
      bestSeries = series;
      bestScore = score;
    }
    yield index / allSeries.length;
  }
  return bestSeries;
}

/**
 * Finds the headings of text without markup. Candidate lines are grouped into one series per
 * style, the best series gives the chapters, and parts and named sections are added around it.
 */
export function* detectHeadings(
  body: Body,
  outline: TextOutline,
  styles: 'all' | 'numbered',
): Task<Heading[]> {
  const levelByOffset = yield* scaleProgress(indexLevels(body, outline), 0, 0.01);
  const candidates = yield* scaleProgress(collectCandidates(body, levelByOffset), 0.01, 0.7);
  const numberedSeries = yield* scaleProgress(findNumberedSeries(candidates.numbered), 0.7, 0.8);
  const allSeries: Series[] = [...numberedSeries];
  if (styles === 'all') {
    const findTitles = findTitleSeries(body, candidates, levelByOffset);
    const titleSeries = yield* scaleProgress(findTitles, 0.8, 0.9);
    const hashMarkLines = yield* scaleProgress(findHashMarkLines(body.text), 0.9, 0.92);
    allSeries.push(...titleSeries, { kind: 'hashMark', lines: hashMarkLines });
  }
  const bestSeries = yield* scaleProgress(selectBestSeries(allSeries, body), 0.92, 0.95);
  if (!bestSeries) return [];

  const otherSeries = allSeries.filter((series) => series !== bestSeries);
  const chapterLines = sortByOffset([
    ...findLeadingLines(otherSeries, bestSeries.lines),
    ...bestSeries.lines,
  ]);
  const readTitles = readChapterTitles(body, chapterLines, outline.blankRunOffsets);
  const chapterHeadings = yield* scaleProgress(readTitles, 0.95, 0.99);
  const partLines = yield* scaleProgress(findPartLines(otherSeries, chapterLines), 0.99, 1);
  const contentsEntries = numberedSeries.flatMap((series) => series.contentsEntries);
  const namedLines = findNamedHeadings(body, candidates.named, chapterLines, contentsEntries);
  yield 1;
  const headings = [
    ...chapterHeadings,
    ...namedLines.map((line) => createHeading(line, CHAPTER_LEVEL)),
    ...partLines.map((line) => createHeading(line, PART_LEVEL)),
  ];
  return sortByOffset(uniqBy(headings, (heading) => heading.offset));
}
