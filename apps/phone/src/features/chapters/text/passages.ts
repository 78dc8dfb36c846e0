import type { TextReader } from '@reader/book';
import { getRangeLength, readFirstPart, type TextRange } from '@reader/protocol';

/** A native text view lays out all of its text at once, so a long chapter is shown in passages. */
const PASSAGE_LENGTH = 16_000;
/** A boundary moves back within this many code units, to the end of a paragraph or a word. */
const BOUNDARY_WINDOW_LENGTH = 4_000;

export interface Passage extends TextRange {
  text: string;
}

export function countPassages(chapter: TextRange): number {
  return Math.ceil(getRangeLength(chapter) / PASSAGE_LENGTH);
}

async function findPassageStart(
  chapter: TextRange,
  passageIndex: number,
  readText: TextReader,
): Promise<number> {
  const passageCount = countPassages(chapter);
  if (passageIndex === 0) return chapter.startOffset;
  if (passageIndex === passageCount) return chapter.endOffset;

  const evenOffset =
    chapter.startOffset + Math.floor((getRangeLength(chapter) * passageIndex) / passageCount);
  const startOffset = evenOffset - BOUNDARY_WINDOW_LENGTH;
  const text = await readFirstPart(readText, { ...chapter, startOffset }, BOUNDARY_WINDOW_LENGTH);
  return startOffset + text.length;
}

/** The passages of a chapter cover it exactly, and reading one never reads the others. */
export async function readPassage(
  chapter: TextRange,
  passageIndex: number,
  readText: TextReader,
): Promise<Passage> {
  const startOffset = await findPassageStart(chapter, passageIndex, readText);
  const endOffset = await findPassageStart(chapter, passageIndex + 1, readText);
  return { startOffset, endOffset, text: await readText({ startOffset, endOffset }) };
}
