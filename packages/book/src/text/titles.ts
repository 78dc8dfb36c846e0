import { removeInvisibleCharacters } from './characters';
import { snapToGrapheme } from './graphemes';

/** In UTF-16 code units. */
export const MAX_TITLE_LENGTH = 80;
const EXCERPT_LENGTH = 40;
const DECORATED_START = /^[*#=~◆◇●○■□★☆〓[(<（【〔—–-]/;
const LEADING_ORNAMENTS = /^[*#=~◆◇●○■□★☆〓、\s]+/;
const TRAILING_ORNAMENTS = /(?:\s#+|[*=~◆◇●○■□★☆〓\s]+)$/;
const BRACKETED_TITLE = /^[[(<（【〔]+([^\])>）】〕]+)[\])>）】〕]+$/;
// Can contain other brackets: "< 3화. 눈 (1) >".
const ANGLE_BRACKETED_TITLE = /^< (.+) >$/;
// Dialogue also starts with a dash, but it ends with punctuation.
const DASHED_TITLE = /^(?:[—–-]+([^—–-]+)[—–-]+|-- ([^.,!?…]+))$/;

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const wordEnd = text.lastIndexOf(' ', maxLength - 1);
  const endOffset = wordEnd >= maxLength * 0.75 ? wordEnd : snapToGrapheme(text, maxLength - 1);
  return `${text.slice(0, endOffset)}…`;
}

/** Returns `text` as one line of at most `MAX_TITLE_LENGTH` code units. */
export function formatTitle(text: string): string {
  return truncateText(
    removeInvisibleCharacters(text.replace(/\s+/g, ' ')).trim(),
    MAX_TITLE_LENGTH,
  );
}

/** Returns the opening words at `offset`, as the title of a chapter that has no heading. */
export function createExcerptTitle(text: string, offset: number): string {
  const firstLinePattern = /\S.{0,160}/g;
  firstLinePattern.lastIndex = offset;
  const firstLine = firstLinePattern.exec(text)?.[0] ?? '';
  const title = formatTitle(firstLine);
  return firstLine.length <= MAX_TITLE_LENGTH ? title : truncateText(title, EXCERPT_LENGTH);
}

/** Turns "*** Part One ***", "## Part One", "[Part One]" and "- Part One -" into "Part One". */
export function stripDecoration(line: string): string {
  if (!DECORATED_START.test(line)) return line;
  const title = line.replace(LEADING_ORNAMENTS, '').replace(TRAILING_ORNAMENTS, '');
  return title
    .replace(ANGLE_BRACKETED_TITLE, '$1')
    .replace(BRACKETED_TITLE, '$1')
    .replace(DASHED_TITLE, '$1$2')
    .trim();
}
