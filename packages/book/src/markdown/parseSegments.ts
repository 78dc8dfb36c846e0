import type { Env, MarkdownIt, Token } from 'markdown-it';
import { findWindowEnd, MARKUP_WINDOW_LENGTH } from '../text/windows';

const TOP_LEVEL_FENCE = /^ {0,3}[`~]/;

/** Returns the last top-level block or, in one long list, the last item, unless it is also the first. */
function findLastBlock(tokens: Token[]): Token | undefined {
  const startsLater = ({ map }: Token): boolean => map !== null && map[0] > 0;
  return (
    tokens.findLast((token) => token.level === 0 && startsLater(token)) ??
    tokens.findLast(
      (token) => token.level === 1 && token.type === 'list_item_open' && startsLater(token),
    )
  );
}

/** Returns the markup that resumes a code block or a table that the end of `segment` cuts. */
function getResumingMarkup(segment: string, tokens: Token[]): string {
  const lines = segment.trimEnd().split('\n');
  const block = tokens.findLast(({ type }) => type === 'fence' || type === 'table_open');
  if (!block?.map || block.map[1] < lines.length) return '';
  const [firstLine = '', secondLine = ''] = lines.slice(block.map[0]);
  if (block.type === 'fence') {
    const isClosed = lines.at(-1)?.trimStart().startsWith(block.markup);
    return !isClosed && TOP_LEVEL_FENCE.test(firstLine) ? `${block.markup}\n` : '';
  }
  if (block.level > 0 || segment.endsWith('\n\n')) return '';
  const columnCount = secondLine.match(/-+/g)?.length ?? 0;
  return `${'| '.repeat(columnCount)}|\n${'|-'.repeat(columnCount)}|\n`;
}

/**
 * markdown-it cannot pause, so it gets one window at a time. Yields the tokens of each segment
 * with the fraction of `markdown` that ends with it. Only a block that exceeds a window is cut.
 */
export function* parseSegments(
  parser: MarkdownIt,
  markdown: string,
  references: Env['references'],
): Generator<[tokens: Token[], fraction: number]> {
  let offset = 0;
  let prefix = '';
  while (offset < markdown.length) {
    const endOffset = findWindowEnd(markdown, offset, MARKUP_WINDOW_LENGTH);
    const segment = prefix + markdown.slice(offset, endOffset);
    const tokens = parser.parse(segment, { references });
    // The last block can continue after the window, so it starts the next segment.
    const lastBlock = endOffset < markdown.length ? findLastBlock(tokens) : undefined;
    if (lastBlock) {
      tokens.splice(tokens.indexOf(lastBlock));
      const parsedLines = segment.split('\n', lastBlock.map?.[0]);
      offset += parsedLines.join('\n').length + 1 - prefix.length;
      prefix = '';
    } else {
      offset = endOffset;
      prefix = getResumingMarkup(segment, tokens);
    }
    yield [tokens, offset / markdown.length];
  }
}
