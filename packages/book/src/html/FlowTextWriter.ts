import { containsCjk, removeInvisibleCharacters } from '../text/characters';
import { TextBuilder } from '../text/TextBuilder';

const COLLAPSIBLE_WHITESPACE = /[ \t\n]{2,}|[\t\n]/g;
const TAB_OR_PADDING = /\t|\s{17,}/g;
const MAX_INDENT_LENGTH = 16;

/** A line break in the source is a space, except between Chinese or Japanese characters. */
function collapseWhitespace(whitespace: string, before: string, after: string): string {
  if (!whitespace) return '';
  return whitespace.includes('\n') && containsCjk(before) && containsCjk(after) ? '' : ' ';
}

function collapseInnerWhitespace(text: string): string {
  return text.replace(COLLAPSIBLE_WHITESPACE, (run, index: number) =>
    collapseWhitespace(run, text.charAt(index - 1), text.charAt(index + run.length)),
  );
}

/** Applies HTML's whitespace rules to text that arrives in arbitrary pieces. */
export class FlowTextWriter {
  readonly builder = new TextBuilder();
  /** Written before the next text, such as a list marker. */
  prefix = '';
  private pendingWhitespace = '';
  private lastCharacter = '';

  /** A second break in a row leaves a blank line. */
  breakLine(): void {
    this.builder.endLine(this.builder.isAtLineStart ? 1 : 0);
    this.pendingWhitespace = '';
  }

  writeText(source: string): void {
    const { whitespace, text } = this.trimPiece(removeInvisibleCharacters(source));
    if (!text) return;
    const needsSpace = !this.builder.isAtLineStart && !this.prefix;
    const space = needsSpace
      ? collapseWhitespace(whitespace, this.lastCharacter, text.charAt(0))
      : '';
    this.appendText(space + collapseInnerWhitespace(text));
  }

  writePreformattedText(source: string): void {
    for (const [index, line] of removeInvisibleCharacters(source).split('\n').entries()) {
      if (index > 0) this.breakLine();
      const { whitespace, text } = this.trimPiece(line);
      const indent = whitespace.slice(whitespace.lastIndexOf('\n') + 1).slice(0, MAX_INDENT_LENGTH);
      if (text) this.appendText((indent + text).replace(TAB_OR_PADDING, '  '));
    }
  }

  /** Returns the text of `piece` and the whitespace before it. Trailing whitespace stays pending. */
  private trimPiece(piece: string): { whitespace: string; text: string } {
    const text = piece.trim();
    const startIndex = piece.length - piece.trimStart().length;
    const whitespace = this.pendingWhitespace + piece.slice(0, startIndex);
    this.pendingWhitespace = text ? piece.slice(startIndex + text.length) : whitespace;
    return { whitespace, text };
  }

  private appendText(text: string): void {
    this.builder.appendText(this.prefix + text);
    this.prefix = '';
    this.lastCharacter = text.slice(-1);
  }
}
