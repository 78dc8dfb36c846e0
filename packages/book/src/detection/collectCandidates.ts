import { parseLabel } from '../labels/parseLabel';
import { KIND_BY_TITLE, type TitleKind } from '../languages/vocabulary';
import type { Task } from '../Task';
import { endsSentence, getComparisonKey, isUpperCase, startsLowerCase } from '../text/characters';
import { stripDecoration } from '../text/titles';
import type { Body } from './Body';
import { isProse, skipBriefParagraphs } from './isProse';
import { isNumbered, type Line, type NumberedLine, readLine } from './Line';

export const MAX_TITLE_LINE_LENGTH = 100;
const MAX_UPPER_CASE_LENGTH = 200;
const MAX_NAME_LENGTH = 21;
const LINES_PER_STEP = 256;
// These bound the memory and the slice length for a file that is a list rather than a book.
const MAX_NUMBERED_COUNT = 100_000;
export const MAX_TITLE_COUNT = 50_000;
const MAX_NAMED_COUNT = 3000;
const DOT_LEADER = '.....';
const LETTER_OR_DIGIT = /[\p{L}\d]/u;
const NON_TITLE_START = /^[[({（—–-]/;
const NON_TITLE_END = /[,;:，；：、—–-]/;
// What precedes a subtitle or a number: "Epilogue: Home", "Appendix B", "番外二 重逢".
const TITLE_NAME_END =
  /[.:：—–(（[·、\d]| -|--| [A-Z]$| [IVX]+\b|(?<=[^\0-\u2fff])[\s一二三四五六七八九十之]/;

export interface NamedLine extends Line {
  /** The title without its subtitle or number, as a key of `KIND_BY_TITLE`. */
  name: string;
  kind: TitleKind;
}

/** The lines that could be headings. One line can be in several lists. */
export interface Candidates {
  numbered: NumberedLine[];
  /** Short lines that stand apart from the text around them. */
  titles: Line[];
  /** Lines such as "Preface" and "Epilogue". */
  named: NamedLine[];
}

function parseNamedLine(line: Line): NamedLine | null {
  const title = stripDecoration(line.text);
  const [prefix = ''] = title.slice(0, MAX_NAME_LENGTH + 1).split(TITLE_NAME_END, 1);
  if (prefix.length > MAX_NAME_LENGTH) return null;
  // A prefix of one character can be the start of a letter-spaced title.
  const name = getComparisonKey(prefix.length === 1 && title.length <= 4 ? title : prefix);
  const kind = KIND_BY_TITLE.get(name);
  if (!kind) return null;
  const isSentence = title.length > prefix.length + 1 && endsSentence(title) && !isUpperCase(title);
  return isSentence ? null : { ...line, name, kind };
}

function hasTitleLength({ text }: Line): boolean {
  return (
    text.length <= MAX_TITLE_LINE_LENGTH ||
    (text.length <= MAX_UPPER_CASE_LENGTH && isUpperCase(text))
  );
}

/** Rules out ornaments, captions, dialogue, unfinished clauses and the rows of a table. */
export function hasTitlePunctuation(text: string): boolean {
  return (
    LETTER_OR_DIGIT.test(text) &&
    !NON_TITLE_START.test(text) &&
    !NON_TITLE_END.test(text.slice(-1)) &&
    !text.includes(DOT_LEADER)
  );
}

function standsApart(line: Line, previousLine: Line | undefined): boolean {
  // The line under a bare "Chapter 3" is the title of that chapter.
  const label = previousLine?.label;
  if (label?.hasTitle === false && label.kind !== 'part' && label.kind !== 'unknown') return false;
  if (startsLowerCase(line.text) || !hasTitlePunctuation(line.text)) return false;
  if (line.hasBlankBefore) return true;
  return !endsSentence(line.text) && endsSentence(previousLine?.text ?? '');
}

function addCandidate(
  { numbered, titles, named }: Candidates,
  line: Line,
  previousLine: Line | undefined,
): void {
  line.label = parseLabel(line.text);
  if (isNumbered(line) && numbered.length < MAX_NUMBERED_COUNT) numbered.push(line);
  if (!hasTitleLength(line)) return;
  if (titles.length < MAX_TITLE_COUNT && standsApart(line, previousLine)) titles.push(line);
  const namedLine = parseNamedLine(line);
  if (namedLine && named.length < MAX_NAMED_COUNT) named.push(namedLine);
}

export function* collectCandidates(
  { text, startOffset, endOffset }: Body,
  levelByOffset: ReadonlyMap<number, number>,
): Task<Candidates> {
  const candidates: Candidates = { numbered: [], titles: [], named: [] };
  let previousLine: Line | undefined;
  for (let offset = startOffset, lineCount = 1; offset < endOffset; lineCount++) {
    const line = readLine(text, offset);
    if (!isProse(line, previousLine, levelByOffset)) addCandidate(candidates, line, previousLine);
    previousLine = line;
    offset = skipBriefParagraphs(text, line);
    if (lineCount % LINES_PER_STEP === 0) yield offset / text.length;
  }
  return candidates;
}
