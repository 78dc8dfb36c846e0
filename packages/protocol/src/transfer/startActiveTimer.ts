const TICK_MS = 1_000;

/**
 * Calls `onTimeout` after the app has run for `durationMs`, and returns a function that cancels
 * the timer. It counts short ticks, so a suspension of any length uses up at most one of them.
 */
export function startActiveTimer(durationMs: number, onTimeout: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTick(remainingMs: number): void {
    timeoutId =
      remainingMs > TICK_MS
        ? setTimeout(() => scheduleTick(remainingMs - TICK_MS), TICK_MS)
        : setTimeout(onTimeout, remainingMs);
  }

  scheduleTick(durationMs);
  return () => clearTimeout(timeoutId);
}
