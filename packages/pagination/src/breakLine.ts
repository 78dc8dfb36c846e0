import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { findFirstBreak, findLastBreak } from './breakOpportunities';
import { findOverflowOffset, measureText } from './FontMetrics';
import type { PageLayout } from './PageLayout';
import { splitSyllables } from './splitSyllables';

export const HYPHEN = '-';
/** A shorter word moves to a wider line of a round page instead, if it fits there. */
const MIN_SYLLABLES_TO_HYPHENATE = 4;
/** Bounds the work for each line of a text without break opportunities. */
const MAX_OVERHANG_LENGTH = 64;

export interface LineBounds extends Pick<PageLayout, 'metrics' | 'fontSize'> {
  lineWidth: number;
  /** Width of the page's widest line. */
  maxLineWidth: number;
}

interface LineBreak {
  /** Start of the next line. */
  endOffset: number;
  isHyphenated: boolean;
}

export function skipWhiteSpace(text: string, offset: number): number {
  let endOffset = offset;
  while (endOffset < text.length && text.charAt(endOffset).trim() === '') endOffset++;
  return endOffset;
}

function joinFittingSegments(segments: string[], suffix: string, bounds: LineBounds): string {
  let text = '';
  for (const segment of segments) {
    if (measureText(text + segment + suffix, bounds.metrics, bounds.fontSize) > bounds.lineWidth)
      break;
    text += segment;
  }
  return text;
}

/** Returns the break within a `word` that is wider than its line; offset 0 leaves the line empty. */
function breakWord(word: string, bounds: LineBounds): LineBreak {
  const syllables = splitSyllables(word);
  const fitsWiderLine = measureText(word, bounds.metrics, bounds.fontSize) <= bounds.maxLineWidth;
  if (!fitsWiderLine || syllables.length >= MIN_SYLLABLES_TO_HYPHENATE) {
    const { length } = joinFittingSegments(syllables, HYPHEN, bounds);
    if (length > 0) return { endOffset: length, isHyphenated: true };
  }

  const graphemes = collectGraphemes(word);
  const fittingText = joinFittingSegments(graphemes, '', bounds);
  const prefersWiderLine = fitsWiderLine || syllables.length > 1 || fittingText === '';
  if (prefersWiderLine && bounds.lineWidth < bounds.maxLineWidth) {
    return { endOffset: 0, isHyphenated: false };
  }
  // The widest line takes at least one grapheme cluster, so that every page advances.
  return { endOffset: (fittingText || (graphemes[0] ?? word)).length, isHyphenated: false };
}

/** Finds the end of the line that starts at `startOffset`, including its trailing white space. */
export function breakLine(text: string, startOffset: number, bounds: LineBounds): LineBreak {
  const maxAdvance = (bounds.lineWidth * bounds.metrics.unitsPerEm) / bounds.fontSize;
  const overflowOffset = findOverflowOffset(text, startOffset, maxAdvance, bounds.metrics);
  const maxOffset = skipWhiteSpace(text, overflowOffset);
  const endsParagraph =
    maxOffset === text.length || text.slice(overflowOffset, maxOffset).includes('\n');
  const breakOffset = endsParagraph ? maxOffset : findLastBreak(text, startOffset, maxOffset);
  if (breakOffset !== null) {
    return { endOffset: skipWhiteSpace(text, breakOffset), isHyphenated: false };
  }

  const remainder = text.slice(startOffset, overflowOffset + MAX_OVERHANG_LENGTH);
  const word = remainder.slice(0, findFirstBreak(remainder)).trimEnd();
  const { endOffset, isHyphenated } = breakWord(word, bounds);
  return { endOffset: skipWhiteSpace(text, startOffset + endOffset), isHyphenated };
}
