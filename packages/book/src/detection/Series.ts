import type { LabelKind } from '../labels/Label';
import type { Line } from './Line';

export type SeriesKind =
  | LabelKind
  /** Numerals of which only some have a title. */
  | 'mixedNumeral'
  /** `#` or `##` in a plain-text file. */
  | 'hashMark'
  /** Titles that a printed table of contents lists. */
  | 'listed'
  /** Titles of outline level 1, of levels 1 and 2, and so on. */
  | 'level1'
  | 'level2'
  | 'level3'
  | 'level4'
  | 'upperCase'
  | 'shortLine';

/** The headings of one style, in reading order: one hypothesis about the book's chapters. */
export interface Series {
  kind: SeriesKind;
  lines: Line[];
}
