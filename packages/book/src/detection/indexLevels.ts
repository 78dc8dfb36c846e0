import type { TextOutline } from '../book';
import { forEachInSteps, type Task } from '../Task';
import { endsSentence } from '../text/characters';
import type { Body } from './Body';
import { readLine } from './Line';

/** Returns the outline level of each line that has one, by the line's offset. */
export function* indexLevels({ text }: Body, { headings }: TextOutline): Task<Map<number, number>> {
  const levelByOffset = new Map<number, number>();
  // No space can precede the first line. Above prose, it takes the level of the next title.
  const secondLine = readLine(text, readLine(text, 0).nextOffset);
  if (headings[0] && endsSentence(secondLine.text)) levelByOffset.set(0, headings[0].level);
  yield* forEachInSteps(headings, ({ offset, level }) => levelByOffset.set(offset, level));
  return levelByOffset;
}
