import type { BookContent, Heading } from '../BookContent';
import { scaleProgress, type Task } from '../Task';
import { getLineJoiner } from '../text/getLineJoiner';
import { TextBuilder } from '../text/TextBuilder';
import { MAX_TITLE_LENGTH } from '../text/titles';
import { mapWindows } from '../text/windows';
import { cleanSource } from './cleanSource';
import { continuesParagraph, measureHardWrap } from './hardWrap';
import { readHeaderMetadata } from './readHeaderMetadata';
import { readLineBatches, type SourceLine } from './sourceLines';

const CENTERED_INDENT_LENGTH = 10;

/** The more space sets a short line apart, the higher its level: 1 after four blank lines. */
function getLayoutLevel(line: SourceLine): number | undefined {
  if (line.text.length > MAX_TITLE_LENGTH) return undefined;
  if (line.annotatedLevel) return line.annotatedLevel;
  const isCentered = line.precedingBlankCount > 0 && line.indentLength >= CENTERED_INDENT_LENGTH;
  if (line.precedingBlankCount < 2 && !isCentered) return undefined;
  return Math.max(1, 5 - line.precedingBlankCount);
}

function* joinParagraphs(source: string): Task<BookContent> {
  const builder = new TextBuilder();
  const headings: Heading[] = [];
  let previousLine: SourceLine | undefined;
  let isInParagraph = false;
  for (const [lines, fraction] of readLineBatches(source)) {
    // Measured for each batch, because a preface or a licence is often wrapped differently.
    const wrap = measureHardWrap(lines);
    for (const line of lines) {
      if (wrap && previousLine && continuesParagraph(line, previousLine, wrap, isInParagraph)) {
        builder.appendText(getLineJoiner(previousLine.text, line.text) + line.text);
        isInParagraph = true;
      } else {
        builder.endLine(line.precedingBlankCount);
        const level = getLayoutLevel(line);
        if (level) headings.push({ offset: builder.nextOffset, level, title: line.text });
        builder.appendText(line.text);
        isInParagraph = false;
      }
      previousLine = line;
    }
    yield fraction;
  }
  const { blankRunOffsets } = builder;
  return { text: builder.buildText(), outline: { headings, blankRunOffsets } };
}

export function* readPlainText(source: string): Task<BookContent> {
  const cleanedSource = yield* scaleProgress(mapWindows(source, cleanSource), 0, 0.4);
  const content = yield* scaleProgress(joinParagraphs(cleanedSource), 0.4, 1);
  return { ...content, ...readHeaderMetadata(source) };
}
