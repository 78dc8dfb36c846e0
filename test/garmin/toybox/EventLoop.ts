import { Watchdog } from '../interpreter/Watchdog';

/** The lowest reported limit is 120,000 instructions. A syntax node is assumed to take three. */
const STEP_LIMIT = 40_000;

/** Runs the callbacks of one launch of the reader. */
export class EventLoop {
  readonly watchdog = new Watchdog(STEP_LIMIT);
  isRunning = true;
  private readonly timeoutIds = new Set<ReturnType<typeof setTimeout>>();

  /** Returns a function that cancels the callback. */
  scheduleCallback(delayMs: number, callback: () => void) {
    const timeoutId = setTimeout(() => {
      this.timeoutIds.delete(timeoutId);
      this.watchdog.runCallback(callback);
    }, delayMs);
    this.timeoutIds.add(timeoutId);
    return () => {
      this.timeoutIds.delete(timeoutId);
      clearTimeout(timeoutId);
    };
  }

  stopLoop() {
    this.isRunning = false;
    for (const timeoutId of this.timeoutIds) clearTimeout(timeoutId);
  }
}
