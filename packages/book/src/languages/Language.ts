/** Each field is a comma-separated list. Letter case and accents do not matter. */
export interface Language {
  /** Words that number the units that readers expect as chapters: "Chapter 3", "第三回". */
  chapterWords: string;
  /** Words that number groups of chapters. They start chapters in a book that has no smaller unit. */
  partWords: string;
  /** Words that number either chapters or the subdivisions of a chapter. */
  sectionWords: string;
  /** Words that number something other than a division of the book: "Figure 3". */
  captionWords?: string;
  /** What can follow the number of the final chapter: "Chapter 20 and last". */
  finalSuffixes?: string;
  /** Unnumbered headings before the first chapter. */
  frontTitles: string;
  /** Unnumbered headings anywhere in the book. */
  storyTitles: string;
  /** Unnumbered headings after the last chapter. */
  backTitles: string;
  contentsTitles: string;
  numberWords?: NumberWords;
}

/**
 * A spelled-out number is the sum of its stems: "sechs|und|dreißig|stes" is 6 + 30. An entry
 * holds the cardinal and ordinal stems of one value, separated by spaces.
 */
export interface NumberWords {
  /** 1, 2, 3 and so on, up to 19 at most. */
  units: string;
  /** 20, 30 and so on, up to 100. */
  tens: string;
  /** Endings and conjunctions, which add no value. */
  affixes: string;
}
