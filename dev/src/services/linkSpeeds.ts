import type { WatchFamily } from '@reader/protocol';

/** Slow enough to watch a transfer's states, and fast enough to send a novel. */
export const LINK_SPEEDS: Record<WatchFamily, { latencyMs: number; bytesPerSecond: number }> = {
  fitness: { latencyMs: 40, bytesPerSecond: 20_000 },
  phoneMaker: { latencyMs: 300, bytesPerSecond: 200_000 },
  openPlatform: { latencyMs: 20, bytesPerSecond: 200_000 },
};
export const SLOW_BYTES_PER_SECOND = 1_000;
export const CONFIRM_DELAY_MS = 1_500;
