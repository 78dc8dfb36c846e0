import type { TextOutline } from '../book';
import { getMedian } from '../quantiles';
import { forEachInSteps, scaleProgress, type Task } from '../Task';
import { endsSentence, isUpperCase } from '../text/characters';
import type { Body } from './Body';
import type { Candidates } from './collectCandidates';
import { completeListedTitles, findListedTitles } from './findListedTitles';
import { type Line, measureBodies } from './Line';
import type { Series, SeriesKind } from './Series';

/** From this outline level up, layout outweighs wording. */
const PROMINENT_LEVEL = 2;
const NO_LEVEL = 5;
const MAX_REPEAT_COUNT = 4;
const MIN_BODY_LENGTH = 80;
const MAX_TITLE_PAGE_LENGTH = 1500;
const MAX_SHORT_LINE_LENGTH = 60;
const FRONT_MATTER_RATIO = 10;
const DOMINANT_SHARE = 0.7;
const BRIEF_PHRASE = /^\p{L}[\p{L} ]{0,15}[.!?]$/u;
const SPEECH_OR_CJK_SENTENCE = /^["“‘«「]|。/;

interface TitleLine {
  line: Line;
  level: number;
  isUpperCase: boolean;
  isSentence: boolean;
  /** Scaled by the density of the script. */
  length: number;
}

const TITLE_STYLES: [SeriesKind, (title: TitleLine) => boolean][] = [
  ['level1', (title) => title.level <= 1],
  ['level2', (title) => title.level <= 2],
  ['level3', (title) => title.level <= 3],
  ['level4', (title) => title.level <= 4],
  ['upperCase', (title) => title.isUpperCase],
  ['shortLine', (title) => !title.isSentence && title.length <= MAX_SHORT_LINE_LENGTH],
];

/** If most of `titles` have a trait, the others are not of the same series. */
function keepDominant(titles: TitleLine[], hasTrait: (title: TitleLine) => boolean): TitleLine[] {
  const matches = titles.filter(hasTrait);
  return matches.length >= titles.length * DOMINANT_SHARE ? matches : titles;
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
  const minLength = Math.max(
    MIN_BODY_LENGTH / body.density,
    getMedian(lengths) / FRONT_MATTER_RATIO,
  );
  const hasText = (length: number): boolean => length >= Math.min(minLength, MAX_TITLE_PAGE_LENGTH);
  return lines.slice(Math.max(0, lengths.findIndex(hasText)), lengths.findLastIndex(hasText) + 1);
}

function selectHeadings(titles: TitleLine[], body: Body): Line[] {
  const wordTitles = keepDominant(
    titles,
    ({ line }) => line.label?.kind !== 'numeral' || line.label.hasTitle,
  );
  const upperCaseTitles = keepDominant(wordTitles, (title) => title.isUpperCase);
  const lines = keepDominant(
    upperCaseTitles,
    (title) => !title.isSentence || title.level === 1,
  ).map(({ line }) => line);
  return trimOuterMatter(removeRepeatedLines(lines), body);
}

/** A few punctuated words can be a title. A full stop needs more space above it than "!" does. */
function resemblesSentence(text: string, level: number): boolean {
  const maxTitleLevel = text.endsWith('.') ? PROMINENT_LEVEL : NO_LEVEL - 1;
  return endsSentence(text) && !(level <= maxTitleLevel && BRIEF_PHRASE.test(text));
}

function describeTitle(line: Line, level: number, body: Body): TitleLine | null {
  const hasUpperCase = isUpperCase(line.text);
  const isSentence = !hasUpperCase && resemblesSentence(line.text, level);
  if (
    isSentence &&
    (level === NO_LEVEL || (level > PROMINENT_LEVEL && SPEECH_OR_CJK_SENTENCE.test(line.text)))
  )
    return null;
  if (!/[\p{L}\d]/u.test(line.text)) return null;
  const nextLineLength = body.text.indexOf('\n', line.nextOffset) - line.nextOffset;
  const startsStanza =
    !line.hasBlankAfter &&
    nextLineLength >= 0 &&
    nextLineLength * body.density <= MAX_SHORT_LINE_LENGTH;
  if (startsStanza && !hasUpperCase && level > PROMINENT_LEVEL) return null;
  return {
    line,
    level,
    isUpperCase: hasUpperCase,
    isSentence,
    length: line.text.length * body.density,
  };
}

/** Returns one series for each way in which unnumbered titles can stand out. */
export function* findTitleSeries(
  body: Body,
  candidates: Candidates,
  outline: TextOutline,
): Task<Series[]> {
  const levelByOffset = new Map(outline.headings.map(({ offset, level }) => [offset, level]));
  const getLevel = (line: Line): number => levelByOffset.get(line.offset) ?? NO_LEVEL;
  const contentsLine = candidates.named.find(({ kind }) => kind === 'contents');
  const hasLeadingContents =
    contentsLine && contentsLine.offset - body.startOffset < body.endOffset / FRONT_MATTER_RATIO;
  const startOffset = hasLeadingContents ? contentsLine.nextOffset + 1 : 0;

  const titles: TitleLine[] = [];
  const describeTitles = forEachInSteps(candidates.titles, (line) => {
    const title = line.offset >= startOffset && describeTitle(line, getLevel(line), body);
    if (title) titles.push(title);
  });
  yield* scaleProgress(describeTitles, 0, 0.5);

  const allSeries: Series[] = [];
  for (const [kind, hasStyle] of TITLE_STYLES) {
    allSeries.push({ kind, lines: selectHeadings(titles.filter(hasStyle), body) });
    yield 0.5;
  }
  if (contentsLine) {
    const findTitles = findListedTitles(body, contentsLine, candidates.titles, getLevel);
    const listedLines = yield* scaleProgress(findTitles, 0.5, 1);
    allSeries.push({
      kind: 'listed',
      lines: trimOuterMatter(completeListedTitles(listedLines, allSeries), body),
    });
  }
  return allSeries;
}
