import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

interface LoadResult<Value> {
  /** Null until the load has succeeded. */
  value: Value | null;
  hasFailed: boolean;
}

/** Loads again when either function changes, and disposes of each value that it replaces. */
export function useAsyncResource<Value>(
  loadValue: () => Promise<Value>,
  disposeValue: (value: Value) => void = noop,
): LoadResult<Value> & { retryLoad: () => void } {
  const [result, setResult] = useState<LoadResult<Value>>({ value: null, hasFailed: false });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const valuePromise = loadValue();
    valuePromise.then(
      (value) => {
        if (isCurrent) setResult({ value, hasFailed: false });
      },
      () => {
        if (isCurrent) setResult({ value: null, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
      valuePromise.then(disposeValue, noop);
    };
  }, [loadValue, disposeValue, attemptCount]);

  return { ...result, retryLoad: () => setAttemptCount(attemptCount + 1) };
}
