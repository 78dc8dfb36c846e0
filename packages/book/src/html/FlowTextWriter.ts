import { containsCjk, removeInvisibleCharacters } from '../text/characters';
import { TextBuilder } from '../text/TextBuilder';

const COLLAPSIBLE_WHITESPACE = /[ \t\n]{2,}|[\t\n]/g;
const MAX_INDENT_LENGTH = 16;

/** A line break in the source is a space, except between Chinese or Japanese characters. */
function collapseWhitespace(whitespace: string, before: string, after: string): string {
  if (!whitespace) return '';
  return whitespace.includes('\n') && containsCjk(before) && containsCjk(after) ? '' : ' ';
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
    this.writePiece(removeInvisibleCharacters(source), (whitespace, text) => {
      const space =
        this.builder.isAtLineStart || this.prefix
          ? ''
          : collapseWhitespace(whitespace, this.lastCharacter, text.charAt(0));
      return (
        space +
        text.replace(COLLAPSIBLE_WHITESPACE, (run, index: number) =>
          collapseWhitespace(run, text.charAt(index - 1), text.charAt(index + run.length)),
        )
      );
    });
  }

  writePreformattedText(source: string): void {
    for (const [index, line] of removeInvisibleCharacters(source).split('\n').entries()) {
      if (index > 0) this.breakLine();
      this.writePiece(line, (whitespace, text) => {
        const indent = whitespace
          .slice(whitespace.lastIndexOf('\n') + 1)
          .slice(0, MAX_INDENT_LENGTH);
        return (indent + text).replace(/\t|\s{17,}/g, '  ');
      });
    }
  }

  /** Holds trailing whitespace back until more text follows on the same line. */
  private writePiece(
    piece: string,
    formatText: (whitespace: string, text: string) => string,
  ): void {
    const text = piece.trim();
    if (!text) {
      this.pendingWhitespace += piece;
      return;
    }
    const startIndex = piece.length - piece.trimStart().length;
    this.builder.appendText(
      this.prefix + formatText(this.pendingWhitespace + piece.slice(0, startIndex), text),
    );
    this.prefix = '';
    this.pendingWhitespace = piece.slice(startIndex + text.length);
    this.lastCharacter = text.slice(-1);
  }
}
