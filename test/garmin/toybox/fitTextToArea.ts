/** A run of characters without a break opportunity: a word with its space, or a CJK character. */
const SEGMENT_PATTERN = /[\u2e80-\ud7ff][，。？]?|[^ \u2e80-\ud7ff]+ ?| /g;

/** Approximates `Graphics.fitTextToArea` with truncation. */
export function fitTextToArea(
  text: string,
  maxLineCount: number,
  fitsWidth: (line: string) => boolean,
) {
  const lines: string[] = [];
  let line = '';
  for (const segment of text.match(SEGMENT_PATTERN) ?? []) {
    const canBreak = line !== '' && lines.length < maxLineCount - 1;
    if (canBreak && !fitsWidth((line + segment).trimEnd())) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  lines.push(line);
  return lines.map((fullLine) => truncateLine(fullLine, fitsWidth)).join('\n');
}

function truncateLine(line: string, fitsWidth: (line: string) => boolean) {
  if (fitsWidth(line)) return line;
  const characters = Array.from(line);
  while (characters.length > 0 && !fitsWidth(`${characters.join('')}…`)) characters.pop();
  return `${characters.join('').trimEnd()}…`;
}
