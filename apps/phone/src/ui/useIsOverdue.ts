import { useEffect, useState } from 'react';

/** Returns true once `isWaiting` has been true for `delayMs` without interruption. */
export function useIsOverdue(isWaiting: boolean, delayMs: number): boolean {
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsOverdue(true), delayMs);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isWaiting, delayMs]);
  return isOverdue;
}
