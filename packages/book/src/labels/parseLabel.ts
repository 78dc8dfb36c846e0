import { KIND_BY_KEYWORD } from '../languages/vocabulary';
import { endsSentence, foldText, getComparisonKey } from '../text/characters';
import { stripDecoration } from '../text/titles';
import type { Label } from './Label';
import { CJK_PATTERNS, CJK_PREFILTER, type LabelPattern, WESTERN_PATTERNS } from './labelPatterns';
import { parseKeywordLabel } from './parseKeywordLabel';
import { parseNumeral } from './parseNumeral';
import { parseSpelledNumber } from './parseSpelledNumber';

// Some headings summarize their chapter in several lines.
const MAX_HEADING_LENGTH = 500;
const MAX_CJK_HEADING_LENGTH = 80;
const MAX_SPELLED_LENGTH = 20;
const RUN_IN_START = /^(?:第|[A-ZА-Я]{3})/;
const RUN_IN_LABEL_LENGTH = 20;
export const DIALOGUE_START = /^["'“‘„«»「『—–-]/;
const EAST_ASIAN_CHARACTER = /[\u3001-\u9fff\uac00-\ud7a3\uff01-\uff5e]/;

function matchPattern(line: string, labelPattern: LabelPattern): Label | null {
  const { name, pattern, defaultKind, maxLength } = labelPattern;
  const groups = line.length <= maxLength && pattern.exec(line)?.groups;
  if (!groups) return null;
  const { number = '', title = '' } = groups;
  const keyword = getComparisonKey(groups.keyword ?? '');
  const numeral = parseNumeral(number);
  const kind = KIND_BY_KEYWORD.get(keyword) ?? defaultKind;
  if (!numeral || !kind || kind === 'caption') return null;
  const hasTitle = /\p{L}/u.test(title);
  return {
    kind,
    // Without a keyword, only their form tells chapter numbers from the numbers inside a chapter.
    style: kind === 'numeral' ? [name, numeral.system, hasTitle].join() : `${name},${keyword}`,
    value: numeral.value,
    system: numeral.system,
    hasTitle,
    resemblesProse: keyword !== '' && /^[\p{L}，]/u.test(title),
  };
}

function matchPatterns(line: string, labelPatterns: LabelPattern[]): Label | null {
  for (const labelPattern of labelPatterns) {
    const label = matchPattern(line, labelPattern);
    if (label) return label;
  }
  return null;
}

/** Reads a line that is only a number: "Twenty-One". */
function parseSpelledLabel(line: string): Label | null {
  if (line.length > MAX_SPELLED_LENGTH) return null;
  const words = foldText(line).split(/[ -]/);
  const number = parseSpelledNumber(words);
  if (number?.wordCount !== words.length) return null;
  return {
    kind: 'numeral',
    style: 'spelled',
    value: number.value,
    system: 'spelled',
    hasTitle: false,
    resemblesProse: false,
  };
}

/** Reads the chapter number at the start of a paragraph into which its heading runs. */
function parseRunInLabel(line: string, isEastAsian: boolean): Label | null {
  if (!RUN_IN_START.test(line)) return null;
  const start = line.slice(0, RUN_IN_LABEL_LENGTH);
  const label = isEastAsian ? matchPatterns(start, CJK_PATTERNS) : parseKeywordLabel(start);
  return label?.kind === 'chapter' && !label.resemblesProse
    ? { ...label, resemblesProse: true }
    : null;
}

/** Returns the numbering of `line` if the line alone could be a numbered heading. */
export function parseLabel(line: string): Label | null {
  const isEastAsian = EAST_ASIAN_CHARACTER.test(line.slice(0, 7));
  const maxLength = isEastAsian ? MAX_CJK_HEADING_LENGTH : MAX_HEADING_LENGTH;
  if (line.length > maxLength) return parseRunInLabel(line, isEastAsian);
  const text = stripDecoration(line.replaceAll('\xa0', ' '));
  if (DIALOGUE_START.test(text) || (isEastAsian && !CJK_PREFILTER.test(text))) return null;
  const label = isEastAsian
    ? matchPatterns(text, CJK_PATTERNS)
    : (parseKeywordLabel(text) ?? matchPatterns(text, WESTERN_PATTERNS) ?? parseSpelledLabel(text));
  // The titles of Chinese web novels often end in "！" or "？".
  const isSentence = isEastAsian ? text.includes('。') : endsSentence(text);
  return label?.resemblesProse && isSentence ? null : label;
}
