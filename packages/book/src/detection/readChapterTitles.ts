import type { Heading } from '../BookContent';
import { forEachInSteps, scaleProgress, type Task } from '../Task';
import { endsSentence, isUpperCase } from '../text/characters';
import { stripDecoration } from '../text/titles';
import type { Body } from './Body';
import { MAX_TITLE_LINE_LENGTH } from './collectCandidates';
import { type Line, readLine } from './Line';

const MAX_SUBTITLE_LENGTH = 300;
const MIN_SUBTITLED_SHARE = 0.5;

export const PART_LEVEL = 1;
export const CHAPTER_LEVEL = 2;

export function createHeading(line: Line, level: number): Heading {
  return { offset: line.offset, level, title: stripDecoration(line.text) };
}

/** Returns the line under a heading that is only a number, unless it is verse or the whole text. */
function readSubtitle(body: Body, line: Line, endOffset: number): Line | null {
  if (line.label?.hasTitle !== false) return null;
  const subtitle = readLine(body.text, line.nextOffset);
  if (subtitle.nextOffset >= endOffset || subtitle.text.length > MAX_SUBTITLE_LENGTH) return null;
  if (/^[[(—–-]/.test(subtitle.text) || /[,;:，：]/.test(subtitle.text.slice(-1))) return null;
  const nextLength = readLine(body.text, subtitle.nextOffset).text.length * body.density;
  return subtitle.hasBlankAfter || nextLength > MAX_TITLE_LINE_LENGTH ? subtitle : null;
}

/** Appends the following line to bare numbers if the book as a whole puts its titles there. */
export function* readChapterTitles(
  body: Body,
  lines: Line[],
  blankRunOffsets: number[],
): Task<Heading[]> {
  const blankRuns = new Set(blankRunOffsets);
  const subtitleByLine = new Map<Line, string>();
  let evidentCount = 0;
  const readSubtitles = forEachInSteps(lines, (line, index) => {
    const subtitle = readSubtitle(body, line, lines[index + 1]?.offset ?? body.endOffset);
    if (!subtitle) return;
    const { text, nextOffset } = subtitle;
    subtitleByLine.set(line, text);
    if (!endsSentence(text) || isUpperCase(text) || blankRuns.has(nextOffset)) evidentCount++;
  });
  yield* scaleProgress(readSubtitles, 0, 0.5);
  if (evidentCount < lines.length * MIN_SUBTITLED_SHARE) subtitleByLine.clear();

  const headings: Heading[] = [];
  const createHeadings = forEachInSteps(lines, (line) => {
    const heading = createHeading(line, CHAPTER_LEVEL);
    const subtitle = subtitleByLine.get(line);
    if (subtitle) heading.title += `${/[.:]$/.test(heading.title) ? '' : ':'} ${subtitle}`;
    headings.push(heading);
  });
  yield* scaleProgress(createHeadings, 0.5, 1);
  return headings;
}
