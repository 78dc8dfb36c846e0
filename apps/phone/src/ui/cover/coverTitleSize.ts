import { clamp, sumBy } from 'es-toolkit';

/** The title's box as fractions of the cover's width. */
export const TITLE_BOX = { left: 0.13, top: 0.18, width: 0.81, height: 0.66 };
export const TITLE_LINE_HEIGHT = 1.22;

const MIN_FONT_SIZE = 0.075;
const MAX_FONT_SIZE = 0.16;
/** A title that fits one line at this size is not wrapped, which could strand one character. */
const MIN_SINGLE_LINE_SIZE = 0.13;
/** The share of the box that text occupies after word wrapping. */
const WRAPPED_FILL_RATIO = 0.6;
const FIRST_FULL_WIDTH_CHARACTER = '\u2e80';
const LINE_BREAK_OPPORTUNITY = /[\s\u2e80-\uffff]/;

function estimateWidthInEms(text: string): number {
  return sumBy(Array.from(text), (character) =>
    character < FIRST_FULL_WIDTH_CHARACTER ? 0.66 : 1.02,
  );
}

/** Returns the font size, as a fraction of the cover's width, at which `title` fits its box. */
export function getCoverTitleSize(title: string): number {
  const singleLineSize = TITLE_BOX.width / estimateWidthInEms(title);
  if (singleLineSize >= MIN_SINGLE_LINE_SIZE) return Math.min(singleLineSize, MAX_FONT_SIZE);

  const longestWordWidth = Math.max(...title.split(LINE_BREAK_OPPORTUNITY).map(estimateWidthInEms));
  const sizeByWidth = TITLE_BOX.width / longestWordWidth;
  const usableArea = TITLE_BOX.width * TITLE_BOX.height * WRAPPED_FILL_RATIO;
  const sizeByArea = Math.sqrt(usableArea / (estimateWidthInEms(title) * TITLE_LINE_HEIGHT));
  return clamp(Math.min(sizeByWidth, sizeByArea), MIN_FONT_SIZE, MAX_FONT_SIZE);
}
