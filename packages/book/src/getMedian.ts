/** Returns the lower median, or 0 for no values. A typed array sorts without JavaScript calls. */
export function getMedian(values: number[]): number {
  return new Float64Array(values).sort()[Math.floor((values.length - 1) / 2)] ?? 0;
}
