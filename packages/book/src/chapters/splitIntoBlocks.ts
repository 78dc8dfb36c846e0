import { endsSentence, isUpperCase } from '../text/characters';
import { MAX_TITLE_LENGTH } from '../text/titles';
import { findBreakOffset } from '../text/windows';
import { forEachInSteps, type Task } from '../Task';
import { type ChapterStart, createUntitledStart } from './ChapterStart';

export const BLOCK_LENGTH = 8000;
const MAX_BLOCK_SHORTFALL = 1800;
const MAX_BLOCK_EXCESS = 400;
/** Blank lines that are closer together than this, on average, only separate paragraphs. */
const MIN_MEAN_SECTION_LENGTH = 1000;
const MAX_SHORT_SECTION_COUNT = 50;

/** Cuts `text` about every `BLOCK_LENGTH` characters, at a paragraph break where there is one. */
export function* splitIntoBlocks(text: string): Task<ChapterStart[]> {
  const starts = [createUntitledStart(text, 0)];
  let offset = 0;
  while (text.length - offset >= 1.5 * BLOCK_LENGTH) {
    // Dividing the rest evenly leaves no fragment at the end.
    const restLength = text.length - offset;
    const targetOffset = offset + Math.floor(restLength / Math.round(restLength / BLOCK_LENGTH));
    offset = findBreakOffset(
      text,
      targetOffset - MAX_BLOCK_SHORTFALL,
      targetOffset + MAX_BLOCK_EXCESS,
    );
    starts.push(createUntitledStart(text, offset));
    yield offset / text.length;
  }
  return starts;
}

/** Returns no offsets if single blank lines are the text's ordinary paragraph breaks. */
function findRareBlankLines(text: string): number[] {
  const maxCount = Math.max(MAX_SHORT_SECTION_COUNT, text.length / MIN_MEAN_SECTION_LENGTH);
  const offsets: number[] = [];
  for (let index = text.indexOf('\n\n'); index >= 0; index = text.indexOf('\n\n', index + 2)) {
    if (index + 2 < text.length) offsets.push(index + 2);
    if (offsets.length > maxCount) return [];
  }
  return offsets;
}

/** Cuts `text` at its widest kind of gap: runs of blank lines, else blank lines, else blocks. */
export function* splitAtBlankLines(text: string, blankRunOffsets: number[]): Task<ChapterStart[]> {
  const offsets = blankRunOffsets.length > 0 ? blankRunOffsets : findRareBlankLines(text);
  if (offsets.length === 0) return yield* splitIntoBlocks(text);
  const starts = [createUntitledStart(text, 0)];
  yield* forEachInSteps(offsets, (offset) => {
    const section = text.slice(starts.at(-1)?.offset, offset).trimEnd();
    const isHeading =
      section.length <= MAX_TITLE_LENGTH && (!endsSentence(section) || isUpperCase(section));
    if (!isHeading && offset < text.length) starts.push(createUntitledStart(text, offset));
  });
  return starts;
}
