import type { Body } from './Body';
import type { Series } from './Series';

const MAX_STANZA_LENGTH = 450;
const MIN_STANZA_LINE_COUNT = 3;
const PAGE_SAMPLE_COUNT = 100;
const MAX_PAGE_LENGTH = 5000;
const MIN_INTERRUPTING_SHARE = 0.4;
// The end of a long line, in mid-sentence.
const INTERRUPTED_PARAGRAPH = /^.{100,}[\p{Ll},]\n+$/u;
const PARAGRAPH_END_LENGTH = 110;

export function isStanzaNumbering(
  { kind, lines }: Series,
  body: Body,
  medianLength: number,
): boolean {
  if (kind !== 'numeral' && kind !== 'mixedNumeral') return false;
  if (medianLength * body.density > MAX_STANZA_LENGTH) return false;
  const middleIndex = Math.floor((lines.length - 1) / 2);
  const section = body.text.slice(lines[middleIndex]?.nextOffset, lines[middleIndex + 1]?.offset);
  const verseLines = section.trim().split(/\n+/, MIN_STANZA_LINE_COUNT);
  return !lines[middleIndex]?.label?.hasTitle && verseLines.length === MIN_STANZA_LINE_COUNT;
}

/** Page numbers, as in a PDF saved as text, mostly interrupt a sentence. */
export function isPageNumbering(
  { kind, lines }: Series,
  body: Body,
  medianLength: number,
): boolean {
  if (kind !== 'numeral' || medianLength > MAX_PAGE_LENGTH) return false;
  const sampleLines = lines.slice(0, PAGE_SAMPLE_COUNT);
  const interruptingLines = sampleLines.filter(({ offset }) =>
    INTERRUPTED_PARAGRAPH.test(body.text.substring(offset - PARAGRAPH_END_LENGTH, offset)),
  );
  return interruptingLines.length >= sampleLines.length * MIN_INTERRUPTING_SHARE;
}
