import { sumBy } from 'es-toolkit';
import type { BookMessage, ChapterHeader, PartHeader } from '../../messages';

export interface GroupPart extends PartHeader {
  chapter: ChapterHeader;
}

/** Returns the parts of a group in the order that `missingPartIndexes` counts them. */
export function listParts({ chapters }: Pick<BookMessage, 'chapters'>): GroupPart[] {
  return chapters.flatMap((chapter) => chapter.parts.map((part) => ({ ...part, chapter })));
}

export function countPayloadBytes(parts: readonly PartHeader[]): number {
  return sumBy(parts, ({ len }) => len);
}
