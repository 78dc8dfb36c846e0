import { IMPORT_STEPS } from '@reader/book';

export const IMPORT_STAGES = [...IMPORT_STEPS, 'save'] as const;
export type ImportStage = (typeof IMPORT_STAGES)[number];

export interface DocumentProgress {
  stage: ImportStage;
  /** The completed part of the whole import, in [0, 1]. */
  fraction: number;
}

/** The part of a large import's duration that each stage covers. */
const STAGE_RANGES: Record<ImportStage, [startFraction: number, endFraction: number]> = {
  detectEncoding: [0, 0.1],
  parse: [0.1, 0.55],
  splitChapters: [0.55, 0.8],
  save: [0.8, 1],
};

export function getDocumentProgress(stage: ImportStage, stageFraction: number): DocumentProgress {
  const [startFraction, endFraction] = STAGE_RANGES[stage];
  return { stage, fraction: startFraction + stageFraction * (endFraction - startFraction) };
}
