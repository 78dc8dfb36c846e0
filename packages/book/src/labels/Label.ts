import type { NumeralSystem } from './parseNumeral';

export type LabelKind =
  | 'chapter'
  | 'part'
  | 'section'
  /** No keyword: "IV", "4. The Storm". */
  | 'numeral'
  /** A keyword that no language lists: "Rozdział 4". */
  | 'unknown';

/** The numbering at the start of a line that may be a heading. */
export interface Label {
  kind: LabelKind;
  /** Equal for all labels that can be numbered in one sequence. */
  style: string;
  /** Null if the line has a keyword and an unreadable number: "Chapter the Last". */
  value: number | null;
  system: NumeralSystem;
  hasTitle: boolean;
  /** The text runs on from the number as a sentence would. */
  resemblesProse: boolean;
}

export function hasKnownKeyword(kind: string): boolean {
  return kind === 'chapter' || kind === 'part' || kind === 'section';
}
