import type { Unsubscribe } from '@reader/platform';
import { startActiveTimer } from '@reader/protocol';

/**
 * Resolves with the first value that a listener of `addListeners` passes to `finishWait`. Resolves
 * with null when `signal` aborts, or after the app has run for `timeoutMs`.
 */
export function waitForEvent<Value>(
  { timeoutMs, signal }: { timeoutMs: number; signal: AbortSignal },
  addListeners: (finishWait: (value: Value | null) => void) => Unsubscribe[],
): Promise<Value | null> {
  if (signal.aborted) return Promise.resolve(null);

  return new Promise((resolve) => {
    const cancelWait = (): void => finishWait(null);
    signal.addEventListener('abort', cancelWait);
    const subscriptions = [
      () => signal.removeEventListener('abort', cancelWait),
      startActiveTimer(timeoutMs, cancelWait),
      ...addListeners(finishWait),
    ];

    function finishWait(value: Value | null): void {
      for (const unsubscribe of subscriptions) unsubscribe();
      resolve(value);
    }
  });
}
