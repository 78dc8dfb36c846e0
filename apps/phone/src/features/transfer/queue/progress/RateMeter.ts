const MIN_DURATION_MS = 3_000;
const SAMPLE_INTERVAL_MS = 1_000;
const MAX_SAMPLE_COUNT = 20;
/** A longer gap between samples is a suspension or a stall, which says nothing about the link. */
const MAX_GAP_MS = 30_000;

/** Measures the recent throughput of a delivery. */
export class RateMeter {
  private samples: { timeMs: number; byteCount: number }[] = [];

  addSample(byteCount: number): void {
    const timeMs = Date.now();
    const gapMs = timeMs - (this.samples.at(-1)?.timeMs ?? -Infinity);
    if (gapMs < SAMPLE_INTERVAL_MS) return;
    const recentSamples = gapMs > MAX_GAP_MS ? [] : this.samples;
    this.samples = [...recentSamples, { timeMs, byteCount }].slice(-MAX_SAMPLE_COUNT);
  }

  /** Returns null until data has moved for long enough. */
  getBytesPerSecond(): number | null {
    // The first interval can include the bytes that the watch already had.
    const firstSample = this.samples[1];
    const lastSample = this.samples.at(-1);
    if (!firstSample || !lastSample) return null;
    const durationMs = lastSample.timeMs - firstSample.timeMs;
    const byteCount = lastSample.byteCount - firstSample.byteCount;
    return durationMs >= MIN_DURATION_MS && byteCount > 0 ? (byteCount * 1_000) / durationMs : null;
  }
}
