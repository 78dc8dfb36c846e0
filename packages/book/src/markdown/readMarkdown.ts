import type { Env, MarkdownIt } from 'markdown-it';
import type { BookContent, Heading } from '../BookContent';
import { HtmlTextExtractor } from '../html/HtmlTextExtractor';
import { parseLabel } from '../labels/parseLabel';
import { scaleProgress, type Task } from '../Task';
import { normalizeCharacters } from '../text/characters';
import { mapWindows, MARKUP_WINDOW_LENGTH, splitIntoWindows } from '../text/windows';
import { createMarkdownParser } from './createMarkdownParser';
import { parseSegments } from './parseSegments';
import { removeEmbeddedData } from './removeEmbeddedData';
import { splitFrontMatter } from './splitFrontMatter';

const DEFINITION_LINE = /^ {0,3}\[[^\]\n]+\]:\s*.*/gm;

/** A link can precede its definition, so the definitions are read before the first segment. */
function* readLinkDefinitions(parser: MarkdownIt, markdown: string): Task<Env['references']> {
  const references = {};
  for (const [text, fraction] of splitIntoWindows(markdown, MARKUP_WINDOW_LENGTH)) {
    const lines = text.includes(']:') && text.match(DEFINITION_LINE);
    if (lines) parser.parse(lines.join('\n\n'), { references });
    yield fraction;
  }
  return references;
}

function* convertMarkdown(
  parser: MarkdownIt,
  markdown: string,
  references: Env['references'],
): Task<BookContent> {
  const extractor = new HtmlTextExtractor({ includesImageText: true });
  for (const [tokens, fraction] of parseSegments(parser, markdown, references)) {
    extractor.createParser().end(parser.renderer.render(tokens, parser.options, {}));
    yield fraction;
  }
  return yield* scaleProgress(extractor.buildContent(), 1, 1);
}

/** The only level-1 heading is the document's title if it comes first and has no chapter number. */
function findTitleHeading([first, ...others]: Heading[]): string | undefined {
  const isTitle = first?.level === 1 && others.every(({ level }) => level > 1);
  return isTitle && parseLabel(first.title)?.kind !== 'chapter' ? first.title : undefined;
}

export function* readMarkdown(chunks: string[]): Task<BookContent> {
  const windows = yield* scaleProgress(mapWindows(chunks, normalizeCharacters), 0, 0.03);
  const text = yield* scaleProgress(removeEmbeddedData(windows.join('')), 0.03, 0.04);
  const { metadata, markdown } = splitFrontMatter(text);
  const parser = createMarkdownParser();
  const references = yield* scaleProgress(readLinkDefinitions(parser, markdown), 0.04, 0.05);
  const content = yield* scaleProgress(convertMarkdown(parser, markdown, references), 0.05, 1);
  return {
    ...content,
    ...metadata,
    title: metadata.title ?? findTitleHeading(content.outline.headings),
  };
}
