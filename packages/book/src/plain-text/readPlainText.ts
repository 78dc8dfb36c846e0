import type { BookContent, Heading } from '../BookContent';
import { scaleProgress, type Task } from '../Task';
import { TextBuilder } from '../text/TextBuilder';
import { MAX_TITLE_LENGTH } from '../text/titles';
import { mapWindows } from '../text/windows';
import { hasAozoraHeading } from './aozora';
import { cleanSource } from './cleanSource';
import { continuesParagraph } from './continuesParagraph';
import { getLineJoiner } from './getLineJoiner';
import { measureHardWrap } from './measureHardWrap';
import { readHeaderMetadata } from './readHeaderMetadata';
import { readLineBatches, type SourceLine } from './sourceLines';

const CENTERED_INDENT_LENGTH = 10;

/** Where fewer lines than this follow a blank line, a blank line is more than a paragraph break. */
const RARE_BLANK_SHARE = 0.1;

function hasRareBlankLines(lines: SourceLine[]): boolean {
  const spacedLines = lines.filter((line) => line.precedingBlankCount > 0);
  return spacedLines.length < lines.length * RARE_BLANK_SHARE;
}

/** The more space sets a short line apart, the higher its level: 1 after four blank lines. */
function getLayoutLevel(line: SourceLine, isCompact: boolean): number | undefined {
  const { precedingBlankCount, indentLength } = line;
  const minBlankCount = isCompact || indentLength >= CENTERED_INDENT_LENGTH ? 1 : 2;
  return precedingBlankCount >= minBlankCount ? Math.max(1, 5 - precedingBlankCount) : undefined;
}

function* joinParagraphs(windows: string[]): Task<BookContent> {
  const isAnnotated = windows.some(hasAozoraHeading);
  const builder = new TextBuilder();
  const headings: Heading[] = [];
  let previousLine: SourceLine | undefined;
  let isInParagraph = false;
  for (const [lines, fraction] of readLineBatches(windows, isAnnotated)) {
    // Measured for each batch, because a preface or a licence is often wrapped differently.
    const wrap = measureHardWrap(lines);
    const isCompact = !wrap && hasRareBlankLines(lines);
    for (const line of lines) {
      if (wrap && previousLine && continuesParagraph(line, previousLine, wrap, isInParagraph)) {
        builder.appendText(getLineJoiner(previousLine, line) + line.text);
        isInParagraph = true;
      } else {
        builder.endLine(line.precedingBlankCount);
        const level = isAnnotated ? line.annotatedLevel : getLayoutLevel(line, isCompact);
        if (level && line.text.length <= MAX_TITLE_LENGTH) {
          headings.push({ offset: builder.nextOffset, level, title: line.text });
        }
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

export function* readPlainText(chunks: string[]): Task<BookContent> {
  const windows = yield* scaleProgress(mapWindows(chunks, cleanSource), 0, 0.4);
  const content = yield* scaleProgress(joinParagraphs(windows), 0.4, 1);
  return { ...content, ...readHeaderMetadata(chunks[0] ?? '') };
}
