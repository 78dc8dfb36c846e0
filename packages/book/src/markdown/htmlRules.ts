import type { MarkdownIt, StateCore } from 'markdown-it';
import { HIDDEN_ELEMENTS, isKnownElement, VOID_ELEMENTS } from '../html/elements';

const VERBATIM_BLOCK = /^\s*<!--[^]*-->|^\s*<(pre|script|style)\b[^]*<\/\1>/i;
const TAG_NAME = /^<\/?([\w-]+)/;

/** Notion writes Markdown inside `<aside>`, and novels start lines with `<Status Window>`. */
function parseHtmlBlocksInline({ tokens }: StateCore): void {
  for (const token of tokens) {
    if (token.type !== 'html_block' || VERBATIM_BLOCK.test(token.content)) continue;
    token.type = 'inline';
    token.children = [];
  }
}

/** Tells `List<Item>` and "the `<title>` tag", which would hide the text after it, from markup. */
function isLiteralTag(tag: string, block: string): boolean {
  const name = TAG_NAME.exec(tag)?.[1];
  if (!name) return false;
  const lowerCaseName = name.toLowerCase();
  if (!isKnownElement(lowerCaseName)) return true;
  if (VOID_ELEMENTS.has(lowerCaseName) || block.includes(`</${name}`)) return false;
  const isInProse = !block.trimStart().startsWith('<') && !tag.includes('=');
  return isInProse || HIDDEN_ELEMENTS.has(lowerCaseName);
}

function keepLiteralTags({ tokens }: StateCore): void {
  for (const { content, children } of tokens) {
    if (!children || !content.includes('<')) continue;
    for (const child of children) {
      if (child.type === 'html_inline' && isLiteralTag(child.content, content)) child.type = 'text';
    }
  }
}

export function addHtmlRules(parser: MarkdownIt): void {
  parser.core.ruler.before('inline', 'html_blocks_inline', parseHtmlBlocksInline);
  parser.core.ruler.push('literal_tags', keepLiteralTags);
}
