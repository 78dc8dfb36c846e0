import type { Chapter } from '../book';

const ID_RADIX = 36;
const END_DIGIT_COUNT = 3;

/** The id derives from the range, so a chapter keeps its id for as long as it keeps its range. */
export function createChapter(fields: Omit<Chapter, 'id'>): Chapter {
  const { title, startOffset, endOffset, wordCount, manuallyEdited } = fields;
  const endDigits = endOffset.toString(ID_RADIX).padStart(END_DIGIT_COUNT, '0');
  const id = startOffset.toString(ID_RADIX) + endDigits.slice(-END_DIGIT_COUNT);
  return { id, title, startOffset, endOffset, wordCount, manuallyEdited };
}
