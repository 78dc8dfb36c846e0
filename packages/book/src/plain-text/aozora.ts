// The markup of Aozora Bunko, which Japanese web novels also use.

const LEGEND_TITLE_END = '記号について】';
const LEGEND = /^-{20,} *\n【テキスト中に現れる記号について】[^]{0,3000}?\n-{20,} *$/m;
const MARKED_RUBY = /[｜|]([^｜|《\n]{1,40})《[^》\n]{1,60}》/g;
// Chinese puts book titles in the same brackets, so an unmarked reading has to be kana.
const KANA_RUBY =
  /《(?<=[\u3400-\u9fff\uf900-\ufaff々〆ヶA-Za-z０-ｚ〕]《)[\u3040-\u30ff／″＼ ]{1,60}》/g;
const UNICODE_ANNOTATION =
  /※［＃[^］\n]{0,80}U\+([2-9A-CF][0-9A-F]{3}|2[0-9A-F]{4})\b[^］\n]{0,40}］/g;
const NON_HEADING_ANNOTATION = /［＃[^［］\n]{1,200}(?<!見出し)］/g;
const LAYOUT_ANNOTATION_LINE = /［(?<=^［)＃ここ[^］\n]{1,80}］ *\n/gm;
const HEADING_ANNOTATION = /［＃[^］\n]{0,200}([大中小])見出し］/g;
const HEADING_SIZES = '大中小';

export function hasAozoraMarkup(source: string): boolean {
  return source.includes('［＃') || source.includes(LEGEND_TITLE_END);
}

/** Removes ruby and all annotations other than those that `extractAozoraHeading` reads. */
export function removeAozoraMarkup(source: string): string {
  // A substring search costs far less than a regular expression that finds nothing.
  let text = source.includes(LEGEND_TITLE_END) ? source.replace(LEGEND, '') : source;
  if (text.includes('｜') || text.includes('|')) text = text.replace(MARKED_RUBY, '$1');
  if (text.includes('《')) text = text.replace(KANA_RUBY, '');
  if (!text.includes('［＃')) return text;
  return text
    .replace(UNICODE_ANNOTATION, (_, hex: string) => String.fromCodePoint(parseInt(hex, 16)))
    .replace(LAYOUT_ANNOTATION_LINE, '')
    .replace(NON_HEADING_ANNOTATION, '');
}

export function hasAozoraHeading(text: string): boolean {
  return text.includes('見出し］');
}

export function extractAozoraHeading(line: string): { text: string; level: number } | null {
  if (!hasAozoraHeading(line)) return null;
  const [annotation] = line.matchAll(HEADING_ANNOTATION);
  if (!annotation?.[1]) return null;
  const level = HEADING_SIZES.indexOf(annotation[1]) + 1;
  return { text: line.replace(HEADING_ANNOTATION, ''), level };
}
