import { forEachInSteps, type Task } from '../Task';
import { getComparisonKey } from '../text/characters';
import type { Body } from './Body';
import { type Line, readLine, sortByOffset } from './Line';

const MAX_ENTRY_COUNT = 1000;
const MAX_ENTRY_LENGTH = 200;
const MIN_FOUND_SHARE = 0.5;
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
  const matchesByKey = new Map<string, Line[]>(keys.map((key) => [key, []]));
  yield* forEachInSteps(titles, (line) => {
    const isEntry = line.offset >= contentsLine.offset && line.offset < endOffset;
    if (!isEntry) matchesByKey.get(getEntryKey(line))?.push(line);
  });
  // A title can recur on the title page or as a line of verse. Layout decides, then position.
  const getRank = (line: Line): number => getLevel(line) + (line.offset < endOffset ? 10 : 0);
  for (const matches of matchesByKey.values()) {
    matches.sort((first, second) => getRank(first) - getRank(second));
  }
  const listedTitles = keys.flatMap((key) => matchesByKey.get(key)?.shift() ?? []);
  return listedTitles.length >= keys.length * MIN_FOUND_SHARE ? sortByOffset(listedTitles) : [];
}
