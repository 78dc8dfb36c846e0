import { graphemeSegments } from 'unicode-segmenter/grapheme';
import type { TextRange } from '../../messages';

/** Code units after the limit that decide whether the limit is a grapheme boundary. */
const LOOKAHEAD_LENGTH = 2;

const WORD_END_PATTERN = /^[ 。！？]$/;
const MAX_BMP_CODE_POINT = 0xffff;

/** Returns the text of the first part of `range`, without reading the rest of a long range. */
export async function readFirstPart(
  readText: (range: TextRange) => Promise<string>,
  { startOffset, endOffset }: TextRange,
  maxCharCount: number,
): Promise<string> {
  const limitOffset = startOffset + maxCharCount + LOOKAHEAD_LENGTH;
  const text = await readText({ startOffset, endOffset: Math.min(limitOffset, endOffset) });
  if (text === '') throw new RangeError(`The book has no text at startOffset ${startOffset}`);
  return text.slice(0, findPartLength(text, maxCharCount));
}

/**
 * Returns the length of the first part of `text`. In order of preference, the part ends after a
 * paragraph, a word or a grapheme. A part starts a new page, so a break in the first half of
 * `maxCharCount`, such as the one after a heading, is not used.
 */
function findPartLength(text: string, maxCharCount: number): number {
  if (text.length <= maxCharCount) return text.length;
  const minCharCount = maxCharCount / 2;

  let lineFeedIndex = text.lastIndexOf('\n', maxCharCount - 1);
  while (lineFeedIndex >= minCharCount && text[lineFeedIndex + 1] === '\n') {
    lineFeedIndex = text.lastIndexOf('\n', lineFeedIndex - 1);
  }
  if (lineFeedIndex >= minCharCount) return lineFeedIndex + 1;

  let wordEnd = 0;
  let graphemeEnd = 0;
  for (const { index, segment } of graphemeSegments(text)) {
    if (index + segment.length > maxCharCount) break;
    graphemeEnd = index + segment.length;
    if (WORD_END_PATTERN.test(segment)) wordEnd = graphemeEnd;
  }
  if (wordEnd >= minCharCount) return wordEnd;
  if (graphemeEnd > 0) return graphemeEnd;

  // One grapheme exceeds maxCharCount, so the part ends at a code point boundary.
  const splitsSurrogatePair = (text.codePointAt(maxCharCount - 1) ?? 0) > MAX_BMP_CODE_POINT;
  return splitsSurrogatePair ? maxCharCount - 1 : maxCharCount;
}
