import type { MarkdownIt, StateCore } from 'markdown-it';
import { MIN_WRAP_WIDTH } from '../plain-text/measureHardWrap';
import { containsCjk, endsSentence } from '../text/characters';

const CJK_VERSE_LINE = /^.{1,10}，$/;

/** Short lines are verse, and many writers put each paragraph on one line. */
function isIntentionalLineEnd(line: string): boolean {
  if (endsSentence(line)) return true;
  return containsCjk(line) ? CJK_VERSE_LINE.test(line) : line.length < MIN_WRAP_WIDTH;
}

function keepIntentionalLineBreaks({ tokens }: StateCore): void {
  for (const { content, children } of tokens) {
    if (!children || !content.includes('\n')) continue;
    if (!content.split('\n').slice(0, -1).every(isIntentionalLineEnd)) continue;
    children.forEach((child, index) => {
      if (child.type !== 'softbreak') return;
      const neighbors = [children[index - 1], children[index + 1]];
      if (neighbors.every((neighbor) => neighbor?.type !== 'html_inline')) child.type = 'hardbreak';
    });
  }
}

export function addLineBreakRule(parser: MarkdownIt): void {
  parser.core.ruler.push('intentional_line_breaks', keepIntentionalLineBreaks);
}
