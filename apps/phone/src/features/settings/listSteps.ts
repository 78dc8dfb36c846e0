import { round } from 'es-toolkit';

/** Lists `min` to `max` inclusive, without the error of repeated floating-point addition. */
export function listSteps({
  min,
  max,
  step,
}: {
  min: number;
  max: number;
  step: number;
}): number[] {
  const length = Math.round((max - min) / step) + 1;
  return Array.from({ length }, (_, index) => round(min + index * step, 2));
}
