import { useEffect, useState } from 'react';

/** The ring moves about 2 dp per tick, and redraws at most 30 times a second. */
const TICK_COUNT = 300;
const MIN_TICK_MS = 33;

/**
 * Returns the remaining fraction of `durationMs`. A new `key` restarts the countdown, and a null
 * `key` stops it.
 */
export function useCountdown(key: number | null, durationMs: number): number | undefined {
  const [fraction, setFraction] = useState(1);

  useEffect(() => {
    if (key === null) return;
    const endTime = Date.now() + durationMs;
    const timer = setInterval(
      () => setFraction(Math.max(endTime - Date.now(), 0) / durationMs),
      Math.max(durationMs / TICK_COUNT, MIN_TICK_MS),
    );
    return () => {
      clearInterval(timer);
      setFraction(1);
    };
  }, [key, durationMs]);

  return key === null ? undefined : fraction;
}
