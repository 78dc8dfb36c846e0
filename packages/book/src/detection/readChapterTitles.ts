import type { Heading } from '../BookContent';
import { parseLabel } from '../labels/parseLabel';
import { forEachInSteps, scaleProgress, type Task } from '../Task';
import { containsCjk, endsSentence, isUpperCase } from '../text/characters';
import { createExcerptTitle, stripDecoration } from '../text/titles';
import type { Body } from './Body';
import { hasTitlePunctuation, MAX_TITLE_LINE_LENGTH } from './collectCandidates';
import { type Line, readLine } from './Line';

const MAX_SUBTITLE_LENGTH = 300;
const MIN_SUBTITLED_SHARE = 0.5;
const BRIEF_STATEMENT = /^.{1,50}\.$/;
const MIN_TITLED_LENGTH = 800;

export const PART_LEVEL = 1;
export const CHAPTER_LEVEL = 2;

export function createHeading(line: Line, level: number): Heading {
  const title = line.label?.resemblesProse ? createExcerptTitle(line.text, 0) : line.text;
  return { offset: line.offset, level, title: stripDecoration(title) };
}

function canBeSubtitle(subtitle: Line, heading: Line, body: Body): boolean {
  const { text, hasBlankAfter, nextOffset } = subtitle;
  if (text.length > MAX_SUBTITLE_LENGTH || !hasTitlePunctuation(text)) return false;
  if (!heading.label) return hasBlankAfter && isUpperCase(text) && !parseLabel(text);
  if (hasBlankAfter || (isUpperCase(text) && !heading.hasBlankAfter)) return true;
  // A line above a short line is verse, except in Chinese, whose verse ends in punctuation.
  return containsCjk(text) || readLine(body.text, nextOffset).text.length > MAX_TITLE_LINE_LENGTH;
}

/** Returns the line under `heading` if it can be a title and more text follows it. */
function readSubtitle(body: Body, heading: Line, endOffset: number): Line | null {
  if (heading.label?.hasTitle) return null;
  const line = readLine(body.text, heading.nextOffset);
  return line.nextOffset < endOffset && canBeSubtitle(line, heading, body) ? line : null;
}

/** A sentence is a title only if it is brief and much text follows it. */
function resemblesTitle({ text, nextOffset }: Line, endOffset: number): boolean {
  if (!endsSentence(text) || isUpperCase(text)) return true;
  return BRIEF_STATEMENT.test(text) && endOffset - nextOffset >= MIN_TITLED_LENGTH;
}

function appendSubtitle(title: string, subtitle: string): string {
  // "Chapter 2" above "Chapter 2: Wind"
  if (subtitle.startsWith(title) && parseLabel(subtitle)) return subtitle;
  return /[.,:]$/.test(title) ? `${title} ${subtitle}` : `${title}: ${subtitle}`;
}

/** Appends the following line to bare numbers if the book as a whole puts its titles there. */
export function* readChapterTitles(
  body: Body,
  lines: Line[],
  blankRunOffsets: number[],
): Task<Heading[]> {
  const blankRuns = new Set<number>();
  yield* scaleProgress(
    forEachInSteps(blankRunOffsets, (offset) => blankRuns.add(offset)),
    0,
    0.1,
  );
  const subtitleByLine = new Map<Line, string>();
  const evidentTitles = new Set<string>();
  const readSubtitles = forEachInSteps(lines, (line, index) => {
    const endOffset = lines[index + 1]?.offset ?? body.endOffset;
    const subtitle = readSubtitle(body, line, endOffset);
    if (!subtitle) return;
    subtitleByLine.set(line, subtitle.text);
    // In a double-spaced file, a run of blank lines follows every paragraph.
    const nextLine = readLine(body.text, subtitle.nextOffset);
    const isSetApart = blankRuns.has(nextLine.offset) && !blankRuns.has(nextLine.nextOffset);
    if (isSetApart || resemblesTitle(subtitle, endOffset)) evidentTitles.add(subtitle.text);
  });
  yield* scaleProgress(readSubtitles, 0.1, 0.5);
  const hasSubtitles = evidentTitles.size >= lines.length * MIN_SUBTITLED_SHARE;

  const headings: Heading[] = [];
  const createHeadings = forEachInSteps(lines, (line, index) => {
    const isGroupTitle = !line.label && line.nextOffset === lines[index + 1]?.offset;
    const heading = createHeading(line, isGroupTitle ? PART_LEVEL : CHAPTER_LEVEL);
    const subtitle = (hasSubtitles || !line.label) && subtitleByLine.get(line);
    if (subtitle) heading.title = appendSubtitle(heading.title, subtitle);
    headings.push(heading);
  });
  yield* scaleProgress(createHeadings, 0.5, 1);
  return headings;
}
