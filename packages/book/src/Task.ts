import { createTimeSlicer } from '@reader/platform';
import { ImportError } from './ImportError';

/** A long computation. After each few milliseconds of work it yields its completed fraction. */
export type Task<Result> = Generator<number, Result, undefined>;

export interface TaskOptions {
  /** Aborting rejects with an `ImportError` whose code is `cancelled`. */
  signal?: { readonly aborted: boolean };
  onProgress?: (fraction: number) => void;
}

/** Runs `task` in time slices. `onProgress` receives 0, each new whole percentage, and 1. */
export async function runTask<Result>(
  task: Task<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  const yieldIfDue = createTimeSlicer();
  let reportedPercent = 0;
  onProgress?.(0);
  while (!signal?.aborted) {
    const step = task.next();
    const percent = step.done ? 100 : Math.floor(step.value * 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
    // Also after the last step, because the next task starts a full slice.
    await yieldIfDue();
    if (step.done) return step.value;
  }
  throw new ImportError('cancelled', 'signal was aborted');
}

/** Runs `task` as the part of a larger task from `startFraction` to `endFraction`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  startFraction: number,
  endFraction: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = task.next();
  }
  yield endFraction;
  return step.value;
}

const ITEMS_PER_STEP = 256;

export function* forEachInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Task<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_STEP) {
    yield startIndex / items.length;
    const stepItems = items.slice(startIndex, startIndex + ITEMS_PER_STEP);
    stepItems.forEach((item, index) => visitItem(item, startIndex + index));
  }
}
