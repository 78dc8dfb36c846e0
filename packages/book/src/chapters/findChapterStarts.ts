import type { ParsedBook } from '../book';
import { type Body, findBody } from '../detection/Body';
import { detectHeadings } from '../detection/detectHeadings';
import { findHashMarkLines } from '../detection/findHashMarkLines';
import { createHeading } from '../detection/readChapterTitles';
import { scaleProgress, type Task } from '../Task';
import type { ChapterStart } from './ChapterStart';
import { mergeEmptySections } from './mergeEmptySections';
import { BLOCK_LENGTH, splitAtBlankLines, splitIntoBlocks } from './splitIntoBlocks';

export const DETECTION_PRESETS = ['automatic', 'numbered', 'markdown', 'blankLines'] as const;
export type DetectionPreset = (typeof DETECTION_PRESETS)[number];

export type BookText = Pick<ParsedBook, 'text' | 'outline' | 'format'>;
type Splitter = (book: BookText, body: Body) => Task<ChapterStart[]>;

const MAX_MARKDOWN_CHAPTER_LEVEL = 2;
/** A part heading with no more text than an epigraph is joined to its first chapter. */
const MAX_JOINED_INTRO_LENGTH = 500;

function* splitAtMarkup({ text, outline, format }: BookText): Task<ChapterStart[]> {
  let { headings } = outline;
  if (format === 'md') {
    headings = headings.filter(({ level }) => level <= MAX_MARKDOWN_CHAPTER_LEVEL);
  } else if (format === 'txt') {
    const lines = yield* scaleProgress(findHashMarkLines(text), 0, 0.5);
    headings = lines.map((line) => createHeading(line, line.text.indexOf(' ')));
  }
  return yield* scaleProgress(mergeEmptySections(text, headings), 0.5, 1);
}

function* splitAtDetectedHeadings(
  { text, outline }: BookText,
  body: Body,
  styles: 'all' | 'numbered',
): Task<ChapterStart[]> {
  const headings = yield* scaleProgress(detectHeadings(body, outline, styles), 0, 0.95);
  return yield* scaleProgress(mergeEmptySections(text, headings, MAX_JOINED_INTRO_LENGTH), 0.95, 1);
}

/** Trusts the file's own markup first, then headings detected in the text, then blocks. */
function* splitAutomatically(book: BookText, body: Body): Task<ChapterStart[]> {
  const hasMarkup = book.format !== 'txt';
  const markupStarts = hasMarkup ? yield* scaleProgress(splitAtMarkup(book), 0, 0.05) : [];
  // The only heading of a long text is usually the title of the book.
  const minMarkupCount = book.text.length > BLOCK_LENGTH ? 2 : 1;
  if (markupStarts.length >= minMarkupCount) return markupStarts;

  const detectStarts = splitAtDetectedHeadings(book, body, hasMarkup ? 'numbered' : 'all');
  const detectedStarts = yield* scaleProgress(detectStarts, 0.05, 0.95);
  if (detectedStarts.length > 0) return detectedStarts;
  if (markupStarts.length > 0) return markupStarts;
  return yield* scaleProgress(splitIntoBlocks(book.text), 0.95, 1);
}

const SPLITTERS: Record<DetectionPreset, Splitter> = {
  automatic: splitAutomatically,
  numbered: (book, body) => splitAtDetectedHeadings(book, body, 'numbered'),
  markdown: splitAtMarkup,
  blankLines: ({ text, outline }) => splitAtBlankLines(text, outline.blankRunOffsets),
};

/** Returns no starts if `preset` finds nothing. A trailing licence is always its own chapter. */
export function* findChapterStarts(book: BookText, preset: DetectionPreset): Task<ChapterStart[]> {
  const body = findBody(book.text);
  const starts = yield* SPLITTERS[preset](
    { ...book, text: book.text.slice(0, body.endOffset) },
    body,
  );
  return body.licence && starts.length > 0 ? [...starts, body.licence] : starts;
}
