import type { mctree } from '@markw65/prettier-plugin-monkeyc';

/** Limits the syntax nodes that one callback evaluates, as a watch limits its instructions. */
export class Watchdog {
  private readonly stepLimit: number;
  private stepCount = 0;
  private currentNode: mctree.Node | null = null;

  constructor(stepLimit: number) {
    this.stepLimit = stepLimit;
  }

  countStep(node: mctree.Node) {
    this.currentNode = node;
    this.stepCount++;
    if (this.stepCount > this.stepLimit) {
      throw new RangeError(`A callback exceeded the watchdog limit of ${this.stepLimit} steps`);
    }
  }

  /** Runs `callback` with a new budget, and adds the source location to an error. */
  runCallback<Result>(callback: () => Result): Result {
    this.stepCount = 0;
    try {
      return callback();
    } catch (error) {
      const location = this.currentNode?.loc;
      const position = `${location?.source ?? ''}:${location?.start.line ?? 0}`;
      throw new Error(`${position}: ${String(error)}`, { cause: error });
    }
  }
}
