import { clamp, mean, sumBy } from 'es-toolkit';
import { getMedian, getQuantile } from '../quantiles';
import type { Body } from './Body';
import { type Line, measureBodies } from './Line';
import { isPageNumbering, isStanzaNumbering } from './otherNumberings';
import type { Series, SeriesKind } from './Series';

interface SeriesRule {
  /** The score of a flawless series: how strongly the style alone suggests chapters. */
  weight: number;
  minCount: number;
  /** Under this median length the sections are more likely stanzas or notes than chapters. */
  shortLength: number;
  /** Beyond this median length they are more and more likely to be groups of chapters. */
  longLength?: number;
  /** Lets an unmistakable style apply even if its sections are very uneven. */
  minCoverage?: number;
  isNumbered?: boolean;
}

const RULES: Record<SeriesKind, SeriesRule> = {
  chapter: { weight: 1, minCount: 1, shortLength: 0, minCoverage: 0.3, isNumbered: true },
  hashMark: { weight: 0.9, minCount: 2, shortLength: 0 },
  section: { weight: 0.85, minCount: 2, shortLength: 300, isNumbered: true },
  mixedNumeral: { weight: 0.81, minCount: 3, shortLength: 1200, isNumbered: true },
  numeral: { weight: 0.8, minCount: 2, shortLength: 1200, isNumbered: true },
  listed: { weight: 0.72, minCount: 3, shortLength: 100 },
  part: { weight: 0.7, minCount: 2, shortLength: 0, longLength: 30_000, isNumbered: true },
  unknown: { weight: 0.7, minCount: 3, shortLength: 300, isNumbered: true },
  level1: { weight: 0.6, minCount: 3, shortLength: 200 },
  level2: { weight: 0.56, minCount: 3, shortLength: 200 },
  level3: { weight: 0.5, minCount: 3, shortLength: 200 },
  level4: { weight: 0.46, minCount: 4, shortLength: 300 },
  upperCase: { weight: 0.45, minCount: 3, shortLength: 300 },
  shortLine: { weight: 0.3, minCount: 4, shortLength: 600 },
};

/** A series that scores less is not evidence of chapters. */
export const MIN_SCORE = 0.24;

const LONG_LENGTH = 60_000;
const MAX_QUARTILE_MULTIPLE = 4;
// In a shorter text, a title page alone can outweigh the chapters.
const MIN_BODY_LENGTH = 2000;
const MAX_NUMBERED_SHARE = 0.8;

/** Falls to 0.5 as fewer numbers are 1 or follow the previous number. */
function rateOrder(lines: Line[]): number {
  if (lines.length === 1) return 0.5;
  const orderedLines = lines.filter((line, index) => {
    const value = line.label?.value;
    return index === 0 || value === 1 || value === (lines[index - 1]?.label?.value ?? NaN) + 1;
  });
  return (1 + orderedLines.length / lines.length) / 2;
}

/** Titles have no order to check, so sections of similar length are their evidence. */
function rateTitles(lines: Line[], medianLength: number, meanLength: number): number {
  const numberedCount = lines.filter(({ label }) => label && label.kind !== 'unknown').length;
  // Lines that are mostly numbered are better judged as a numbered series.
  const factor = numberedCount > lines.length * MAX_NUMBERED_SHARE ? 0.5 : 1;
  return factor * clamp((medianLength / meanLength) ** 0.25, 0.7, 1);
}

/** Text before the first heading, or far beyond a typical section's end, is not covered. */
function measureCoverage(lines: Line[], lengths: number[], body: Body): number {
  const frontLength = (lines[0]?.offset ?? 0) - body.startOffset;
  const maxLength = getQuantile(lengths, 0.75) * MAX_QUARTILE_MULTIPLE;
  const excessLength = sumBy(lengths, (length) => Math.max(0, length - maxLength));
  const bodyLength = Math.max(MIN_BODY_LENGTH, body.endOffset - body.startOffset);
  return 1 - (frontLength + excessLength) / bodyLength;
}

function rateLength(
  typicalLength: number,
  { shortLength, longLength = LONG_LENGTH }: SeriesRule,
): number {
  return typicalLength < shortLength ? 0.5 : clamp(Math.cbrt(longLength / typicalLength), 0.6, 1);
}

/** Rates from 0 to 1 how well `series` explains `body` as chapters. */
export function scoreSeries(series: Series, body: Body): number {
  const rule = RULES[series.kind];
  const { lines } = series;
  const lengths = measureBodies(lines, body.endOffset);
  const medianLength = getMedian(lengths.filter((length) => length > 0));
  if (lines.length < rule.minCount || isStanzaNumbering(series, body, medianLength)) return 0;
  if (isPageNumbering(series, body, medianLength)) return 0;

  const minCoverage = getMedian(lengths) > 0 ? (rule.minCoverage ?? 0) : 0;
  const coverage = Math.max(minCoverage, measureCoverage(lines, lengths, body));
  const regularity = rule.isNumbered
    ? rateOrder(lines)
    : rateTitles(lines, medianLength, mean(lengths));
  return rule.weight * coverage * regularity * rateLength(medianLength * body.density, rule);
}
