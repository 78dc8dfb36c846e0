import { PageFrame, type PageFrameProps } from '@reader/common/src/page/PageFrame';
import { type ReactElement, useEffect, useState } from 'react';

/** The ring moves about 2 dp per tick, and redraws at most 30 times a second. */
const TICK_COUNT = 300;
const MIN_TICK_MS = 33;

interface CountdownFrameProps extends PageFrameProps {
  /** A new key restarts the countdown, and null removes the ring. */
  countdownKey: number | null;
  durationMs: number;
}

/** Owns the ring's state, so that a tick redraws the frame and not the text. */
export function CountdownFrame({
  countdownKey,
  durationMs,
  ...frameProps
}: CountdownFrameProps): ReactElement {
  const [fraction, setFraction] = useState(1);

  useEffect(() => {
    if (countdownKey === null) return;
    const endTime = Date.now() + durationMs;
    const timer = setInterval(
      () => setFraction(Math.max(endTime - Date.now(), 0) / durationMs),
      Math.max(durationMs / TICK_COUNT, MIN_TICK_MS),
    );
    return () => {
      clearInterval(timer);
      setFraction(1);
    };
  }, [countdownKey, durationMs]);

  return (
    <PageFrame {...frameProps} countdownFraction={countdownKey === null ? undefined : fraction} />
  );
}
