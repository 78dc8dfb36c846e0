import { intersection, union } from 'es-toolkit';
import { forEachInSteps, type Task } from '../Task';
import { getComparisonKey } from '../text/characters';
import type { Body } from './Body';
import { type Line, readLine, sortByOffset } from './Line';
import type { Series } from './Series';

const MAX_ENTRY_COUNT = 1000;
const MAX_ENTRY_LENGTH = 200;
const MIN_FOUND_SHARE = 0.5;
const MIN_OVERLAP_SHARE = 0.7;
const ENTRY_NUMBER = /^(?:\d+[.:)]?|[IVXLC]+[.:)]|[IVXLC]{2,})[ —–-]+/;
const PAGE_NUMBER = /[ .…]+(?:\d+|[ivx]+)$|\[\w+\]/;
const ARTICLE = /^(?:the|an?) /i;

function getEntryKey(line: Line): string {
  return getComparisonKey(
    line.text.replace(ENTRY_NUMBER, '').replace(PAGE_NUMBER, '').replace(ARTICLE, ''),
  );
}

/** The entries end at prose, or where the book starts with one of the first entries. */
function readEntries(body: Body, contentsLine: Line): { keys: string[]; endOffset: number } {
  const keys: string[] = [];
  let offset = contentsLine.nextOffset;
  for (let count = 0; offset < body.endOffset && count < MAX_ENTRY_COUNT; count++) {
    const line = readLine(body.text, offset);
    if (line.text.length > MAX_ENTRY_LENGTH) break;
    const key = getEntryKey(line);
    if (
      line.hasBlankBefore &&
      line.hasBlankAfter &&
      keys.length > 2 &&
      keys.slice(0, 3).includes(key)
    )
      break;
    if (key) keys.push(key);
    offset = line.nextOffset;
  }
  return { keys, endOffset: offset };
}

/** Returns the `titles` that the table of contents under `contentsLine` lists. */
export function* findListedTitles(
  body: Body,
  contentsLine: Line,
  titles: Line[],
  getLevel: (line: Line) => number,
): Task<Line[]> {
  const { keys, endOffset } = readEntries(body, contentsLine);
  const isLeading = contentsLine.offset < (body.startOffset + body.endOffset) / 2;
  const matchesByKey = new Map<string, Line[]>(keys.map((key) => [key, []]));
  yield* forEachInSteps(titles, (line) => {
    const isInBook = isLeading ? line.offset >= endOffset : line.offset < contentsLine.offset;
    if (isInBook) matchesByKey.get(getEntryKey(line))?.push(line);
  });
  // A title can recur as a running head or a line of verse. Layout decides, then position.
  for (const matches of matchesByKey.values()) {
    matches.sort((first, second) => getLevel(first) - getLevel(second));
  }
  const listedTitles = keys.flatMap((key) => matchesByKey.get(key)?.shift() ?? []);
  return listedTitles.length >= keys.length * MIN_FOUND_SHARE ? sortByOffset(listedTitles) : [];
}

/** Entries are often worded differently from titles, so a style that is mostly listed counts in full. */
export function completeListedTitles(listedLines: Line[], styleSeries: Series[]): Line[] {
  const listedSeries = styleSeries.find(({ kind, lines }) => {
    if (kind === 'shortLine') return false;
    const sharedCount = intersection(lines, listedLines).length;
    return sharedCount >= Math.max(lines.length, listedLines.length, 1) * MIN_OVERLAP_SHARE;
  });
  return sortByOffset(union(listedLines, listedSeries?.lines ?? []));
}
