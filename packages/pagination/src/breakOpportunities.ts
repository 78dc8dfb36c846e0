import { LineBreaker } from 'linebreak';

/** Whether a line may break depends on up to three following code points. */
const LOOKAHEAD_LENGTH = 6;
// Most lines end in one of these two ways, where UAX #14 allows a break in any context.
const SPACE_BEFORE_WORD = /^[A-Za-zА-яё,.;:!?”’»] [“«]?[A-Za-zА-яё]+[,.;:!?]?[”’»]?$/;
const BEFORE_LAST_IDEOGRAPH =
  /[\u4e00-\u9fffぁ-ん，。、：；！？][\u4e00-\u9fffあいうえおか-ぢつ-もやゆよ-ろわをん][，。、：；！？」]*$/;

/** Returns the first offset at which `text` may break, which is at most its length. */
export function findFirstBreak(text: string): number {
  return new LineBreaker(text).nextBreak()?.position ?? text.length;
}

/**
 * Returns the last offset in `(startOffset, maxOffset]` at which the Unicode line breaking
 * algorithm (UAX #14) allows a break, or null when there is none.
 */
export function findLastBreak(text: string, startOffset: number, maxOffset: number): number | null {
  const candidate = text.slice(startOffset, maxOffset + 1);

  const spaceIndex = candidate.lastIndexOf(' ');
  if (spaceIndex > 0 && SPACE_BEFORE_WORD.test(candidate.slice(spaceIndex - 1))) {
    return startOffset + spaceIndex + 1;
  }
  const matchIndex = candidate.search(BEFORE_LAST_IDEOGRAPH);
  if (matchIndex !== -1) return startOffset + matchIndex + 1;

  const lineBreaker = new LineBreaker(text.slice(startOffset, maxOffset + LOOKAHEAD_LENGTH));
  let lastOffset: number | null = null;
  for (let next = lineBreaker.nextBreak(); next; next = lineBreaker.nextBreak()) {
    if (startOffset + next.position > maxOffset) break;
    lastOffset = startOffset + next.position;
  }
  return lastOffset;
}
