/** Rounds down to a value that occurs; 0 for no values. A typed array sorts without callbacks. */
export function getQuantile(values: number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}
