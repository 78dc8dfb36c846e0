import type { Chapter, ParsedBook } from '../book';
import { createChapter } from '../chapters/createChapter';
import type { TaskOptions } from '../Task';
import { countWords } from '../text/countWords';
import { createExcerptTitle } from '../text/titles';

export const DETECTION_PRESETS = ['automatic', 'numbered', 'markdown', 'blankLines'] as const;
export type DetectionPreset = (typeof DETECTION_PRESETS)[number];

export async function redetectChapters(
  { text }: Pick<ParsedBook, 'text' | 'outline' | 'chapters' | 'format'>,
  preset: DetectionPreset,
  options: TaskOptions = {},
): Promise<Chapter[]> {
  const pattern = preset === 'markdown' ? /^##? /gm : /^(?:chapter \w+|第.{1,6}[章回]|##? )/gim;
  const offsets = [...new Set([0, ...Array.from(text.matchAll(pattern), ({ index }) => index)])];
  options.onProgress?.(1);
  return offsets.map((startOffset, index) => {
    const endOffset = offsets[index + 1] ?? text.length;
    const title = createExcerptTitle(text, startOffset);
    const wordCount = countWords(text.slice(startOffset, endOffset));
    return createChapter({ title, startOffset, endOffset, wordCount, manuallyEdited: false });
  });
}
