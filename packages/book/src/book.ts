export type BookFormat = 'txt' | 'md' | 'epub';

/**
 * The range `[startOffset, endOffset)` of a book's text, in UTF-16 code units, heading line
 * included. The chapters of a book are in reading order and cover its text exactly.
 */
export interface Chapter {
  /** At most 8 lower-case letters and digits; unique within the book. */
  id: string;
  /** 1 to 80 UTF-16 code units. */
  title: string;
  startOffset: number;
  endOffset: number;
  wordCount: number;
  manuallyEdited: boolean;
}

/** Source structure that normalization removes from the text and that re-detection needs. */
export interface TextOutline {
  /**
   * Markdown headings, EPUB navigation entries, or the short lines that the layout of a plain-text
   * file sets apart, by ascending `offset`. Level 1 is outermost.
   */
  headings: { offset: number; level: number; title: string }[];
  /** Ascending offsets of the text that followed a run of blank lines in the source. */
  blankRunOffsets: number[];
}

export interface ParsedBook {
  title: string;
  author: string | null;
  format: BookFormat;
  encoding: string;
  /** Well-formed UTF-16. `\n` ends a paragraph or a verse line; at most one blank line follows. */
  text: string;
  chapters: Chapter[];
  outline: TextOutline;
  cover: { bytes: Uint8Array; fileExtension: string } | null;
}
