import { createScope, type Scope } from '../interpreter/Scope';
import { Class } from '../interpreter/values';
import type { EventLoop } from './EventLoop';

const MAX_RUNNING_TIMER_COUNT = 3;
const MIN_INTERVAL_MS = 50;

export function createTimerModule(eventLoop: EventLoop) {
  const cancelFunctions = new Map<Scope, () => void>();

  function stopTimer(timer: Scope) {
    cancelFunctions.get(timer)?.();
    cancelFunctions.delete(timer);
  }

  function startTimer(timer: Scope, method: Scope, intervalMs: number, repeats: boolean) {
    stopTimer(timer);
    if (cancelFunctions.size === MAX_RUNNING_TIMER_COUNT) throw new RangeError('Too many timers');
    const cancelCallback = eventLoop.scheduleCallback(Math.max(intervalMs, MIN_INTERVAL_MS), () => {
      if (repeats) startTimer(timer, method, intervalMs, repeats);
      else stopTimer(timer);
      method.callMember('invoke');
    });
    cancelFunctions.set(timer, cancelCallback);
  }

  function constructTimer() {
    const timer: Scope = createScope({
      start: (method: Scope, intervalMs: number, repeats: boolean) =>
        startTimer(timer, method, intervalMs, repeats),
      stop: () => stopTimer(timer),
    });
    return timer;
  }

  return createScope({ Timer: new Class(() => false, constructTimer) });
}
