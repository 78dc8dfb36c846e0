import { useEffect, useState } from 'react';
import { useWakeLock } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';

export type AutoPagingStatus = 'off' | 'running' | 'paused';

interface AutoPaging {
  status: AutoPagingStatus;
  setIsPaused: (isPaused: boolean) => void;
}

/** Keeps the screen on while auto-paging runs, and pauses when the app leaves the foreground. */
export function useAutoPaging(isEnabled: boolean): AutoPaging {
  const { lifecycle } = useServices();
  const [isPaused, setIsPaused] = useState(() => !lifecycle.getState().isForeground);
  useWakeLock(isEnabled && !isPaused);

  useEffect(
    () =>
      lifecycle.subscribe(({ isForeground }) => {
        if (!isForeground) setIsPaused(true);
      }),
    [lifecycle],
  );

  if (!isEnabled) return { status: 'off', setIsPaused };
  return { status: isPaused ? 'paused' : 'running', setIsPaused };
}
