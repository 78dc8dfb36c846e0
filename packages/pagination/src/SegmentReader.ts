import { LineBreaker } from 'linebreak';
import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { splitSyllables } from './splitSyllables';

/** The text between two line break opportunities, including the white space that follows it. */
export interface Segment {
  text: string;
  /** What a line break after this segment means. */
  breakType: 'optional' | 'hyphen' | 'required';
}

function skipWhiteSpace(text: string, offset: number): number {
  let endOffset = offset;
  while (/\s/.test(text.charAt(endOffset))) endOffset++;
  return endOffset;
}

/** Reads a text segment by segment, following the Unicode line breaking algorithm (UAX #14). */
export class SegmentReader {
  /** Null at the end of the text. */
  segment: Segment | null;
  /** Start of `segment` in the text. */
  offset: number;
  private readonly lineBreaker: LineBreaker;
  /** The unread fragments of a split segment, the next one last. */
  private readonly fragments: Segment[] = [];

  constructor(private readonly text: string) {
    this.lineBreaker = new LineBreaker(text);
    this.offset = skipWhiteSpace(text, 0);
    this.segment = this.readSegment();
  }

  consumeSegment(): void {
    this.offset += this.segment?.text.length ?? 0;
    this.segment = this.fragments.pop() ?? this.readSegment();
  }

  /**
   * Replaces `segment` with its syllables, or else with its grapheme clusters. Returns false
   * when it is a single grapheme cluster.
   */
  splitSegment(): boolean {
    if (!this.segment) return false;
    const { text, breakType } = this.segment;
    const syllables = splitSyllables(text);
    const isWord = syllables.length > 1;
    const leadingPieces = (isWord ? syllables : collectGraphemes(text.trimEnd())).slice(0, -1);

    this.fragments.push({ text: text.slice(leadingPieces.join('').length), breakType });
    for (const piece of leadingPieces.reverse()) {
      this.fragments.push({ text: piece, breakType: isWord ? 'hyphen' : 'optional' });
    }
    this.segment = this.fragments.pop() ?? null;
    return leadingPieces.length > 0;
  }

  private readSegment(): Segment | null {
    let lineBreak = this.lineBreaker.nextBreak();
    // The opportunities inside blank lines and indentation belong to the previous segment.
    while (lineBreak && lineBreak.position <= this.offset) lineBreak = this.lineBreaker.nextBreak();
    if (!lineBreak) return null;

    const { position, required } = lineBreak;
    const endOffset = required ? skipWhiteSpace(this.text, position) : position;
    return {
      text: this.text.slice(this.offset, endOffset),
      breakType: required ? 'required' : 'optional',
    };
  }
}
