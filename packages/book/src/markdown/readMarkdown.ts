import type { Env, MarkdownIt, Token } from 'markdown-it';
import type { BookContent, Heading } from '../BookContent';
import { HtmlTextExtractor } from '../html/HtmlTextExtractor';
import { parseLabel } from '../labels/parseLabel';
import { scaleProgress, type Task } from '../Task';
import { normalizeCharacters } from '../text/characters';
import { findWindowEnd, mapWindows, WINDOW_LENGTH } from '../text/windows';
import { createMarkdownParser } from './createMarkdownParser';
import { splitFrontMatter } from './splitFrontMatter';

// A longer block is cut, because markdown-it parses a segment in one call.
const MAX_SEGMENT_LENGTH = 16 * WINDOW_LENGTH;

/** Returns whole top-level blocks from `offset` on, and adds their link definitions to `env`. */
function readSegment(parser: MarkdownIt, markdown: string, offset: number, env: Env): string {
  for (let length = WINDOW_LENGTH; ; length *= 2) {
    const segment = markdown.slice(offset, findWindowEnd(markdown, offset, length));
    const tokens: Token[] = [];
    parser.block.parse(segment, parser, { ...env }, tokens);
    if (offset + segment.length === markdown.length) return segment;
    // The last block can continue after the window, so it starts the next segment.
    const lineCount = tokens.findLast((token) => token.level === 0 && token.map)?.map?.[0];
    if (lineCount) return `${segment.split('\n', lineCount).join('\n')}\n`;
    if (length >= MAX_SEGMENT_LENGTH) return segment;
  }
}

function* convertMarkdown(markdown: string): Task<BookContent> {
  const parser = createMarkdownParser();
  // Each call gets a copy: it shares the definitions, and has its own size limits.
  const env: Env = { references: {} };
  // A link can precede its definition, so all segments are read before the first is rendered.
  const segments: string[] = [];
  for (let offset = 0; offset < markdown.length;) {
    const segment = readSegment(parser, markdown, offset, env);
    segments.push(segment);
    offset += segment.length;
    yield (0.25 * offset) / markdown.length;
  }
  const extractor = new HtmlTextExtractor({ includesImageText: true });
  const htmlParser = extractor.createParser();
  for (const [index, segment] of segments.entries()) {
    htmlParser.write(parser.render(segment, { ...env }));
    yield 0.25 + (0.75 * index) / segments.length;
  }
  htmlParser.end();
  return extractor.buildContent();
}

/** The only level-1 heading is the document's title if it comes first and has no chapter number. */
function findTitleHeading([first, ...others]: Heading[]): string | undefined {
  const isTitle = first?.level === 1 && others.every(({ level }) => level > 1);
  return isTitle && parseLabel(first.title)?.kind !== 'chapter' ? first.title : undefined;
}

export function* readMarkdown(source: string): Task<BookContent> {
  const { metadata, markdown } = splitFrontMatter(
    yield* scaleProgress(mapWindows(source, normalizeCharacters), 0, 0.05),
  );
  const content = yield* scaleProgress(convertMarkdown(markdown), 0.05, 1);
  return {
    ...content,
    ...metadata,
    title: metadata.title ?? findTitleHeading(content.outline.headings),
  };
}
