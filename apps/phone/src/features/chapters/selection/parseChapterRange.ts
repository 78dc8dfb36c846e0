type BoundError = 'outOfRange' | 'reversed';

/** One end of a range: its zero-based chapter index, or why it has none. */
export type RangeBound = { index: number; error?: never } | { index?: never; error: BoundError };

const DIGITS_PATTERN = /^\d+$/;

function parseBound(text: string, chapterCount: number): RangeBound {
  // NFKC converts the full-width digits of Chinese keyboards.
  const digits = text.normalize('NFKC').trim();
  const index = Number(digits) - 1;
  const isValid = DIGITS_PATTERN.test(digits) && index >= 0 && index < chapterCount;
  return isValid ? { index } : { error: 'outOfRange' };
}

/** Parses two one-based chapter numbers. The range includes both. */
export function parseChapterRange(
  firstText: string,
  lastText: string,
  chapterCount: number,
): { first: RangeBound; last: RangeBound } {
  const first = parseBound(firstText, chapterCount);
  const last = parseBound(lastText, chapterCount);
  const isReversed = !first.error && !last.error && last.index < first.index;
  return { first, last: isReversed ? { error: 'reversed' } : last };
}
