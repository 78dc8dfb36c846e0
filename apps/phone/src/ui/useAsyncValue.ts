import { useCallback, useEffect, useState } from 'react';

export interface AsyncValue<Value> {
  /** The latest result. It stays while a newer one loads. */
  value: Value | undefined;
  isLoading: boolean;
  hasFailed: boolean;
  reload: () => void;
}

interface Outcome<Value> {
  loadValue: () => Promise<Value>;
  attemptCount: number;
  value?: Value;
  hasFailed: boolean;
}

/** Calls `loadValue` whenever its identity changes, so wrap it in `useCallback`. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value>>();

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setOutcome({ loadValue, attemptCount, value, hasFailed: false }),
      () => isCurrent && setOutcome({ loadValue, attemptCount, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attemptCount]);

  const reload = useCallback(() => setAttemptCount((count) => count + 1), []);
  const isLoading = outcome?.loadValue !== loadValue || outcome.attemptCount !== attemptCount;
  return { value: outcome?.value, isLoading, hasFailed: !isLoading && outcome.hasFailed, reload };
}
