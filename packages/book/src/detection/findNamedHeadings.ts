import { endsSentence, isUpperCase } from '../text/characters';
import type { Body } from './Body';
import { MAX_TITLE_LINE_LENGTH, type NamedLine } from './collectCandidates';
import { findIndexAfter, type Line, sortByOffset } from './Line';

const SAMPLE_LENGTH = 2000;

function containsProse(text: string): boolean {
  const lines = text.slice(0, SAMPLE_LENGTH).split('\n');
  return lines.some(
    (line) => line.length > MAX_TITLE_LINE_LENGTH || (endsSentence(line) && !isUpperCase(line)),
  );
}

function isInPosition(line: NamedLine, chapterLines: Line[]): boolean {
  const nextIndex = findIndexAfter(chapterLines, line.offset);
  const previousChapter = chapterLines[nextIndex - 1];
  // "Conclusion" under "Chapter 20" is the title of that chapter.
  if (previousChapter && line.offset <= previousChapter.nextOffset) return false;
  if (line.kind === 'story') return true;
  return nextIndex === (line.kind === 'front' ? 0 : chapterLines.length);
}

/** Returns the prefaces, epilogues and the like that have their own text, unlike a contents entry. */
export function findNamedHeadings(
  body: Body,
  namedLines: NamedLine[],
  chapterLines: Line[],
  contentsEntries: Line[],
): Line[] {
  const boundaries = sortByOffset([...namedLines, ...contentsEntries]);
  // "Notes" after the last chapter belongs to that chapter if other chapters have notes too.
  const innerTitles = new Set<string>();
  return namedLines.filter((line) => {
    const nextIndex = findIndexAfter(chapterLines, line.offset);
    if (!isInPosition(line, chapterLines)) {
      if (nextIndex > 0) innerTitles.add(line.text);
      return false;
    }
    if (innerTitles.has(line.text)) return false;
    if (
      !line.hasBlankBefore &&
      chapterLines.at(-1)?.hasBlankBefore &&
      chapterLines.at(-1)?.hasBlankAfter
    )
      return false;
    if (line.kind === 'contents') return true;
    const nextChapter = chapterLines[nextIndex];
    const hasOwnChapters = nextIndex > 0 && nextChapter?.offset === line.nextOffset;
    const nextBoundary = boundaries[findIndexAfter(boundaries, line.offset)];
    const endOffset = Math.min(
      nextBoundary?.offset ?? Infinity,
      nextChapter?.offset ?? body.endOffset,
    );
    return hasOwnChapters || containsProse(body.text.slice(line.nextOffset, endOffset));
  });
}
