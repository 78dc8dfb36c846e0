import type { MarkdownIt, StateInline } from 'markdown-it';

// Ends before each character at which one of the parser's other inline rules can start or end.
const TEXT_RUN = /[^\n!&*<[\\\]_`~]+/y;

function readTextRun(state: StateInline, isSilent: boolean): boolean {
  TEXT_RUN.lastIndex = state.pos;
  if (!TEXT_RUN.test(state.src)) return false;
  const endOffset = Math.min(TEXT_RUN.lastIndex, state.posMax);
  if (!isSilent) state.pending += state.src.slice(state.pos, endOffset);
  state.pos = endOffset;
  return true;
}

/** markdown-it's own rule calls a function for each character, which is slow without a JIT. */
export function addTextRule(parser: MarkdownIt): void {
  parser.inline.ruler.at('text', readTextRun);
}
