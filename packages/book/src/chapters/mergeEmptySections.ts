import type { Heading } from '../BookContent';
import { forEachInSteps, type Task } from '../Task';
import { getComparisonKey } from '../text/characters';
import { MAX_TITLE_LENGTH } from '../text/titles';
import type { ChapterStart } from './ChapterStart';

/** The most decoration and whitespace by which a heading line can exceed its title. */
const MAX_DECORATION_LENGTH = 40;

function hasOnlyTitle(section: string, title: string): boolean {
  if (section.length > title.length + MAX_DECORATION_LENGTH) return false;
  return getComparisonKey(title).includes(getComparisonKey(section));
}

function joinTitles(parent: Heading | undefined, heading: Heading): string {
  if (!parent || parent.level >= heading.level) return heading.title;
  const title = `${parent.title} · ${heading.title}`;
  return title.length <= MAX_TITLE_LENGTH ? title : heading.title;
}

/**
 * Joins a heading that has no text of its own to the next chapter: "Act I · Scene I". A heading
 * with subheadings can have up to `maxIntroLength` characters of text and still be joined.
 */
export function* mergeEmptySections(
  text: string,
  headings: Heading[],
  maxIntroLength = 0,
): Task<ChapterStart[]> {
  const starts: ChapterStart[] = [];
  let emptyHeadings: Heading[] = [];
  yield* forEachInSteps(headings, (heading, index) => {
    const nextHeading = headings[index + 1];
    const section = text.slice(heading.offset, nextHeading?.offset);
    const isParent = heading.level < (nextHeading?.level ?? 0);

    if (hasOnlyTitle(section, heading.title) || (isParent && section.length <= maxIntroLength)) {
      emptyHeadings.push(heading);
      return;
    }
    // Empty headings that are deeper than this one are the end of the previous chapter.
    const parentIndex = emptyHeadings.findLastIndex(({ level }) => level > heading.level) + 1;
    const offset = emptyHeadings[parentIndex]?.offset ?? heading.offset;
    starts.push({ offset, title: joinTitles(emptyHeadings.at(-1), heading) });
    emptyHeadings = [];
  });
  return starts;
}
