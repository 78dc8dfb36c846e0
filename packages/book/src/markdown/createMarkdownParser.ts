import createMarkdownIt, {
  type MarkdownIt,
  type StateBlock,
  type StateCore,
  type Token,
} from 'markdown-it';
import { isKnownElement } from '../html/elements';
import { MIN_WRAP_WIDTH } from '../plain-text/hardWrap';
import { containsCjk, endsSentence } from '../text/characters';

/** Short lines are verse. Chinese and Japanese writers put each paragraph on one line. */
function endsOnPurpose(line: string): boolean {
  return containsCjk(line)
    ? endsSentence(line) || /^.{1,10}，$/.test(line)
    : line.length < MIN_WRAP_WIDTH;
}

function isUnknownTag({ type, content }: Token): boolean {
  const name = type === 'html_inline' && /^<\/?([\w-]+)/.exec(content)?.[1];
  return !!name && !isKnownElement(name.toLowerCase());
}

/** Keeps what HTML rendering would lose: the line breaks of verse, and text such as `List<Item>`. */
function preserveAuthorText({ tokens }: StateCore): void {
  for (const { content, children } of tokens) {
    if (!children) continue;
    const keepsLineBreaks = content.split('\n').slice(0, -1).every(endsOnPurpose);
    for (const child of children) {
      if (child.type === 'softbreak' && keepsLineBreaks) child.type = 'hardbreak';
      if (isUnknownTag(child)) child.type = 'text';
    }
  }
}

/** Without this rule, a footnote without spaces parses as a link definition and disappears. */
function parseFootnoteLine(state: StateBlock, lineIndex: number): boolean {
  if (!state.src.startsWith('[^', state.bMarks[lineIndex])) return false;
  state.line = lineIndex + 1;
  state.push('paragraph_open', 'p', 1).map = [lineIndex, state.line];
  const inlineToken = state.push('inline', '', 0);
  inlineToken.content = state.getLines(lineIndex, state.line, 0, false);
  inlineToken.children = [];
  state.push('paragraph_close', 'p', -1);
  return true;
}

export function createMarkdownParser(): MarkdownIt {
  const parser = createMarkdownIt({ html: true });
  parser.block.ruler.before('reference', 'footnote_line', parseFootnoteLine);
  parser.core.ruler.push('preserve_author_text', preserveAuthorText);
  return parser;
}
