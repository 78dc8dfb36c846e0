import { groupBy, uniqBy } from 'es-toolkit';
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

/** Removes contents entries, whose titles recur later, and notes that several chapters have. */
function removeRepeatedTitles(lines: NamedLine[], chaptersOffset: number): NamedLine[] {
  const groups = Object.values(groupBy(lines, (line) => line.name));
  return groups.flatMap((group) => {
    const innerLines = group.filter((line) => line.offset > chaptersOffset);
    const lastFrontLines = group.filter((line) => line.offset < chaptersOffset).slice(-1);
    const kind = group[0]?.kind;
    if (kind === 'front' || innerLines.length === 0) return lastFrontLines;
    const isRecurring = uniqBy(innerLines, (line) => line.text).length < innerLines.length;
    return kind === 'back' && isRecurring ? [] : innerLines;
  });
}

/** Returns the prefaces, epilogues and the like that have their own text, unlike a contents entry. */
export function findNamedHeadings(
  body: Body,
  namedLines: NamedLine[],
  chapterLines: Line[],
  contentsEntries: Line[],
): Line[] {
  const boundaries = sortByOffset([...namedLines, ...contentsEntries]);
  const hasOwnText = (line: NamedLine): boolean => {
    const nextIndex = findIndexAfter(chapterLines, line.offset);
    const chapterOffset = chapterLines[nextIndex]?.offset ?? body.endOffset;
    const boundaryOffset = boundaries[findIndexAfter(boundaries, line.offset)]?.offset ?? Infinity;
    const hasOwnChapters = nextIndex > 0 && chapterOffset === line.nextOffset;
    return (
      hasOwnChapters ||
      containsProse(body.text.slice(line.nextOffset, Math.min(chapterOffset, boundaryOffset)))
    );
  };
  const lastChapter = chapterLines.at(-1);
  const needsBlankLine = lastChapter?.hasBlankBefore && lastChapter.hasBlankAfter;
  return removeRepeatedTitles(namedLines, chapterLines[0]?.offset ?? 0)
    .filter((line) => isInPosition(line, chapterLines))
    .filter((line) => line.hasBlankBefore || !needsBlankLine)
    .filter((line) => line.kind === 'contents' || hasOwnText(line));
}
