import { parseLabel } from '../labels/parseLabel';
import { endsSentence, isUpperCase } from '../text/characters';
import { type HardWrap, MIN_NARROW_MARGIN, MIN_WRAP_WIDTH } from './measureHardWrap';
import { measureFirstWord, type SourceLine } from './sourceLines';

const RULE = /^[-=*_~—─]{4}/;
const LIST_MARKER = /^(?:[-*•·+]|\d{1,3}[.)]|[IVXL]{2,7}\.) /;

function startsOwnBlock(line: SourceLine, previousLine: SourceLine): boolean {
  if (line.indentLength > previousLine.indentLength + 1) return true;
  if (!line.hasWideStart && (LIST_MARKER.test(line.text) || RULE.test(line.text))) return true;
  if (!previousLine.hasWideStart && RULE.test(previousLine.text)) return true;
  if (previousLine.endsInCjkLetter || !endsSentence(previousLine.text)) return false;
  return line.indentLength > previousLine.indentLength || parseLabel(line.text)?.kind === 'chapter';
}

/** A line is full if the first word of the next line would not have fitted. */
function isFull(line: SourceLine, nextLine: SourceLine, wrap: HardWrap): boolean {
  const freeWidth = wrap.minWidth - line.width;
  return freeWidth <= 0 || measureFirstWord(nextLine) >= freeWidth;
}

function isUnfinished({ text }: SourceLine): boolean {
  return /[a-zà-ÿа-я,，]/.test(text.slice(-1));
}

/** Chinese has no lower case to show that a line narrower than its neighbors was wrapped. */
function isCutCjkProse({ text, width, endsInCjkLetter }: SourceLine): boolean {
  return endsInCjkLetter && width >= MIN_NARROW_MARGIN && text.includes('，');
}

/** A couplet can fill a line. Unlike a long heading in an alphabet, it does not wrap. */
function isCjkHeading({ text, endsInCjkLetter }: SourceLine): boolean {
  return endsInCjkLetter && text.startsWith('第') && parseLabel(text)?.resemblesProse === false;
}

/** `isInParagraph` says that `previousLine` itself continued the line before it. */
export function continuesParagraph(
  line: SourceLine,
  previousLine: SourceLine,
  wrap: HardWrap,
  isInParagraph: boolean,
): boolean {
  if (line.precedingBlankCount > wrap.blankCount) return false;
  if (line.hasLowerCaseStart && (isInParagraph || previousLine.width >= MIN_WRAP_WIDTH))
    return true;
  if (previousLine.width > wrap.maxWidth) return false;
  if (!isInParagraph && isCjkHeading(previousLine)) return false;
  if (previousLine.text.endsWith(',') && isUpperCase(previousLine.text + line.text)) return true;
  const isWrapped =
    isFull(previousLine, line, wrap) ||
    (isInParagraph && isUnfinished(previousLine)) ||
    isCutCjkProse(previousLine);
  return isWrapped && !startsOwnBlock(line, previousLine);
}
