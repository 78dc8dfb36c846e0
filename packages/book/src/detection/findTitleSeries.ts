import { clamp } from 'es-toolkit';
import { getMedian } from '../quantiles';
import { forEachInSteps, scaleProgress, type Task } from '../Task';
import type { Body } from './Body';
import type { Candidates } from './collectCandidates';
import { completeListedTitles, findListedTitles } from './findListedTitles';
import { type Line, measureBodies } from './Line';
import type { Series, SeriesKind } from './Series';
import { NO_LEVEL, parseTitleLine, type TitleLine } from './TitleLine';

const DOMINANT_SHARE = 0.7;
const MAX_REPEAT_COUNT = 4;
/** The share of a book, or of a typical section, that front matter takes at most. */
const FRONT_MATTER_SHARE = 0.1;
const MIN_SECTION_LENGTH = 80;
const MAX_TITLE_PAGE_LENGTH = 1500;

type TitleTest = (title: TitleLine) => boolean;

const TITLE_STYLES: [SeriesKind, TitleTest][] = [
  ['level1', ({ level }) => level <= 1],
  ['level2', ({ level }) => level <= 2],
  ['level3', ({ level }) => level <= 3],
  ['level4', ({ level }) => level <= 4],
  ['upperCase', ({ isUpperCase }) => isUpperCase],
  ['shortLine', ({ isShort, isSentence }) => isShort && !isSentence],
];

/** If most lines of a style have one of these traits, the lines without it are not titles. */
const TITLE_TRAITS: TitleTest[] = [
  ({ line }) => line.label?.kind !== 'numeral' || line.label.hasTitle,
  ({ isUpperCase }) => isUpperCase,
  ({ isSentence, level }) => !isSentence || level === 1,
];

function removeAtypicalLines(titles: TitleLine[]): Line[] {
  let typicalTitles = titles;
  for (const hasTrait of TITLE_TRAITS) {
    const matches = typicalTitles.filter(hasTrait);
    if (matches.length >= typicalTitles.length * DOMINANT_SHARE) typicalTitles = matches;
  }
  return typicalTitles.map(({ line }) => line);
}

/** Speaker names and signatures recur; titles do not. */
function removeRepeatedLines(lines: Line[]): Line[] {
  const countByText = new Map<string, number>();
  for (const { text } of lines) countByText.set(text, (countByText.get(text) ?? 0) + 1);
  const rareLines = lines.filter(({ text }) => (countByText.get(text) ?? 0) <= MAX_REPEAT_COUNT);
  return rareLines.length >= lines.length / 2 ? rareLines : [];
}

/** Removes the lines of the title page and of the colophon, which have little text under them. */
function trimOuterMatter(lines: Line[], body: Body): Line[] {
  const lengths = measureBodies(lines, body.endOffset);
  const relativeLength = getMedian(lengths) * FRONT_MATTER_SHARE;
  const minLength = clamp(relativeLength, MIN_SECTION_LENGTH / body.density, MAX_TITLE_PAGE_LENGTH);
  const hasText = (length: number): boolean => length >= minLength;
  return lines.slice(Math.max(0, lengths.findIndex(hasText)), lengths.findLastIndex(hasText) + 1);
}

/** Removes the lines up to the first entry of a table of contents that opens the book. */
function skipTitlePage(lines: Line[], contentsLine: Line | undefined, body: Body): Line[] {
  const maxOffset = body.startOffset + body.endOffset * FRONT_MATTER_SHARE;
  if (!contentsLine || contentsLine.offset > maxOffset) return lines;
  return lines.filter(({ offset }) => offset > contentsLine.nextOffset);
}

/** Returns one series for each way in which unnumbered titles can stand out. */
export function* findTitleSeries(
  body: Body,
  candidates: Candidates,
  levelByOffset: ReadonlyMap<number, number>,
): Task<Series[]> {
  const getLevel = (line: Line): number => levelByOffset.get(line.offset) ?? NO_LEVEL;
  const contentsLine = candidates.named.find(({ kind }) => kind === 'contents');

  const titles: TitleLine[] = [];
  const parseTitles = forEachInSteps(
    skipTitlePage(candidates.titles, contentsLine, body),
    (line) => {
      const title = parseTitleLine(line, getLevel(line), body);
      if (title) titles.push(title);
    },
  );
  yield* scaleProgress(parseTitles, 0, 0.5);

  const allSeries: Series[] = [];
  for (const [kind, hasStyle] of TITLE_STYLES) {
    const lines = removeAtypicalLines(titles.filter(hasStyle));
    yield 0.5;
    allSeries.push({ kind, lines: trimOuterMatter(removeRepeatedLines(lines), body) });
    yield 0.5;
  }
  if (!contentsLine) return allSeries;

  const findTitles = findListedTitles(body, contentsLine, candidates.titles, getLevel);
  const listedLines = completeListedTitles(yield* scaleProgress(findTitles, 0.5, 1), allSeries);
  return [...allSeries, { kind: 'listed', lines: trimOuterMatter(listedLines, body) }];
}
