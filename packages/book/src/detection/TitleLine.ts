import { containsCjk, endsSentence, isUpperCase } from '../text/characters';
import type { Body } from './Body';
import { type Line, readLine } from './Line';

/** The level of a line that the outline does not list. */
export const NO_LEVEL = 5;
/** At this outline level and above, layout outweighs wording. */
const PROMINENT_LEVEL = 2;
const MAX_SHORT_LENGTH = 60;
const BULLET = /^[◆◇●○■□★☆]/;
const BRIEF_PHRASE = /^\p{L}[\p{L} ]{0,15}[.!?]$/u;
// Japanese speech, and the clause that introduces it, end without a full stop.
const CJK_CLAUSE = /^[「『]|\p{L}[、，]/u;
const SPEECH_OR_CJK_SENTENCE = /^["“‘«「]|。/;

/** A line that may be an unnumbered title, with the traits by which titles are grouped. */
export interface TitleLine {
  line: Line;
  level: number;
  isUpperCase: boolean;
  isSentence: boolean;
  isShort: boolean;
}

function isShortLine({ text }: Line, body: Body): boolean {
  return text.length * body.density <= MAX_SHORT_LENGTH;
}

/** A few punctuated words can be a title. A full stop needs more space above it than "!" does. */
function resemblesSentence(text: string, level: number): boolean {
  if (level < NO_LEVEL && BULLET.test(text)) return false;
  const maxTitleLevel = text.endsWith('.') ? PROMINENT_LEVEL : NO_LEVEL - 1;
  return endsSentence(text) && !(level <= maxTitleLevel && BRIEF_PHRASE.test(text));
}

/** Chinese and Japanese paragraphs are often as short as lines of verse. */
function startsStanza(line: Line, body: Body): boolean {
  if (line.hasBlankAfter || containsCjk(line.text)) return false;
  return isShortLine(readLine(body.text, line.nextOffset), body);
}

function isOrdinaryText(title: TitleLine, body: Body): boolean {
  const { line, level, isSentence } = title;
  if (level <= PROMINENT_LEVEL || title.isUpperCase) return false;
  if (isSentence && (level === NO_LEVEL || SPEECH_OR_CJK_SENTENCE.test(line.text))) return true;
  if (!line.hasBlankBefore && CJK_CLAUSE.test(line.text)) return true;
  return startsStanza(line, body);
}

/** Returns null for a short paragraph or the first line of a stanza. */
export function parseTitleLine(line: Line, level: number, body: Body): TitleLine | null {
  const title = {
    line,
    level,
    isUpperCase: isUpperCase(line.text),
    isSentence: resemblesSentence(line.text, level) && !isUpperCase(line.text),
    isShort: isShortLine(line, body),
  };
  return isOrdinaryText(title, body) ? null : title;
}
