import type { LabelKind } from './Label';
import { CJK_NUMERAL_CHARACTERS } from './parseNumeral';

export interface LabelPattern {
  name: string;
  /** Has the group `number`, and optionally `keyword` and `title`. */
  pattern: RegExp;
  /** The kind when no language lists the keyword. Without it, such a line is no label. */
  defaultKind?: LabelKind;
  maxLength: number;
}

const CJK_NUMBER = `(?<number>[${CJK_NUMERAL_CHARACTERS}]{1,9}|[\\d０-９]{1,5})`;
const WESTERN_NUMBER = '(?<number>\\d{1,5}|[IVXLCDХІⅠ-Ⅻ]{1,12}|[ivxlc]{1,12})';
const COUNTER = `(?![${CJK_NUMERAL_CHARACTERS}])(?<keyword>部分|[\\u4e00-\\u9fff\\uac00-\\ud7a3])`;
const SEPARATED_TITLE = '(?<title>[\\s、，,.．:：·・—（(【「].*)?';
const FOOTNOTE_MARKER = '(?: ?\\[\\w+\\])?';

function definePattern(
  name: string,
  source: string,
  maxLength: number,
  defaultKind?: LabelKind,
): LabelPattern {
  return { name, pattern: new RegExp(`^${source}$`), maxLength, defaultKind };
}

/** Every line that `CJK_PATTERNS` match also matches this pattern, and most prose does not. */
export const CJK_PREFILTER = new RegExp(`[第제卷巻화]|^(?:[（(【〔]|その|其の?)?${CJK_NUMBER}`);

/** For lines in Chinese, Japanese or Korean. The first pattern that matches applies. */
export const CJK_PATTERNS = [
  // 第一卷 风起 第三章 夜雨; 正文 第三章 夜雨
  definePattern(
    'counter',
    `[^，。“「]{1,24}[\\s卷部》]第${CJK_NUMBER}(?<keyword>[章回])(?<title>.*)`,
    80,
  ),
  // 第三章 夜雨; 제3장
  definePattern('counter', `【?[第제]\\s*${CJK_NUMBER}\\s*${COUNTER}(?<title>.*)`, 80),
  // 第三景, with a counter that no language lists
  definePattern('counter', `第${CJK_NUMBER}${COUNTER}(?<title>.*)`, 80, 'unknown'),
  // 山海记第三卷 夜雨
  definePattern('counter', `[^，。“「]{2,10}第${CJK_NUMBER}${COUNTER}(?<title>\\s.*)?`, 60),
  // 3화; 三章
  definePattern('counter', `${CJK_NUMBER} ?${COUNTER}${SEPARATED_TITLE}`, 50),
  // 겨울 이야기 3화
  definePattern('counter', `[가-힣][^.]{0,40} ${CJK_NUMBER}(?<keyword>화)`, 50),
  // 卷三; 卷第三天瑞
  definePattern('volume', `(?<keyword>[卷巻])[之第]?${CJK_NUMBER}(?<title>[^。]*)`, 50),
  // 史记卷之三
  definePattern(
    'volume',
    `[^，。]{1,10}?(?<keyword>[卷巻])[之第]?${CJK_NUMBER}${SEPARATED_TITLE}`,
    50,
  ),
  // 学而第一
  definePattern(
    'ordinal',
    `(?<title>[^，。“「]{0,14})第${CJK_NUMBER}(?:[\\s（(].*)?`,
    30,
    'section',
  ),
  // その三
  definePattern('sono', `(?:その|其の?)${CJK_NUMBER}${SEPARATED_TITLE}`, 40, 'numeral'),
  // （三）夜雨
  definePattern('bracketed', `[（(【〔]${CJK_NUMBER}[）)】〕](?<title>[^。]*)`, 40, 'numeral'),
  // 三; 三、夜雨; 003 夜雨
  definePattern('numeral', `${CJK_NUMBER}(?<title>[\\s、.．:：](?!\\d)[^。]*)?`, 40, 'numeral'),
];

/** For other lines in which `parseKeywordLabel` finds nothing. */
export const WESTERN_PATTERNS = [
  // IV.
  definePattern('numeral', `${WESTERN_NUMBER}[.:]?${FOOTNOTE_MARKER}\\.?`, 20, 'numeral'),
  // 4. The Storm; IV--The Storm
  definePattern(
    'numeral',
    `${WESTERN_NUMBER}(?<title>(?:[.:)\\]] |\\.? ?(?:--|[—–])| - )[^\\d].*)`,
    160,
    'numeral',
  ),
  // IV THE STORM
  definePattern('spaced', `${WESTERN_NUMBER}(?<title> ["“«]?[A-ZÀ-ÞА-Я].*)`, 80, 'numeral'),
  // Rozdział 4; Paper No. 4. The Storm
  definePattern(
    'word',
    `(?<keyword>§|[A-ZÀ-ɏΑ-ΩЀ-Я][^\\s\\d,]{1,20}) (?:N[Oo]\\.? )?${WESTERN_NUMBER}(?<title>[.:]| ?[.:—–-]+ .*)?`,
    100,
    'unknown',
  ),
];
