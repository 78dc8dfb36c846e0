import { DIALOGUE_START } from '../labels/parseLabel';
import { endsSentence, isUpperCase } from '../text/characters';
import type { Line } from './Line';

const CJK_CLAUSE_END = /[，；]$|[．！？]["”」]$|[\u3040-\u30ff]、$/;
const CJK_HEADING_START = /^(?:第|[\d０-９]+[話话章])/;
// "．" is a full stop in some editions, but it also follows the number of a heading.
const MAX_NUMBER_LENGTH = 10;
// Lines with a full stop, which `isProse` would rule out one by one. The group is the last of them.
const CJK_PROSE_LINES = /^([^第\d０-９\n][^。\n]*。[^\n]*\n+)+/;
const MAX_BRIEF_LENGTH = 100;
const MAX_SKIPPED_LENGTH = 2048;

function hasCjkClause(text: string): boolean {
  if (text.includes('。') || text.includes('．', MAX_NUMBER_LENGTH)) return true;
  return CJK_CLAUSE_END.test(text.slice(-2));
}

function isSpeech(text: string): boolean {
  if (!DIALOGUE_START.test(text)) return false;
  return text.endsWith('」') || (endsSentence(text) && !isUpperCase(text));
}

/** A cheap test that spares most lines of dialogue, verse and Chinese prose the heading tests. */
export function isProse(
  { text, offset, hasBlankBefore }: Line,
  previousLine: Line | undefined,
  levelByOffset: ReadonlyMap<number, number>,
): boolean {
  if (hasCjkClause(text)) return !CJK_HEADING_START.test(text);
  if (!hasBlankBefore && previousLine?.text.endsWith(',')) return true;
  // A quotation can be a title if layout sets it apart.
  return isSpeech(text) && !levelByOffset.has(offset);
}

/**
 * Web novels have tens of thousands of brief paragraphs. If a run of them follows `line`, returns
 * the offset of its last line, and otherwise that of the next line.
 */
export function skipBriefParagraphs(text: string, line: Line): number {
  const { nextOffset } = line;
  if (line.text.length > MAX_BRIEF_LENGTH || !line.text.endsWith('。')) return nextOffset;
  const match = CJK_PROSE_LINES.exec(text.slice(nextOffset, nextOffset + MAX_SKIPPED_LENGTH));
  return match?.[1] ? nextOffset + match[0].length - match[1].length : nextOffset;
}
