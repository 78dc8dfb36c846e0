import type { mctree } from '@markw65/prettier-plugin-monkeyc';
import { sumBy } from 'es-toolkit';

/**
 * Garmin does not document the size of the stack, and other projects report about 220 slots. The
 * difference is left for operands, the frames of Toybox and the error of the estimate.
 */
const MAX_SLOT_COUNT = 128;
/** An estimate of what a call stores beside its parameters and local variables. */
const FRAME_OVERHEAD_SLOT_COUNT = 5;

export function countLocalVariables(node: mctree.Statement | null | undefined): number {
  switch (node?.type) {
    case 'VariableDeclaration':
      return node.declarations.length;
    case 'BlockStatement':
      return sumBy(node.body, countLocalVariables);
    case 'IfStatement':
      return countLocalVariables(node.consequent) + countLocalVariables(node.alternate);
    case 'WhileStatement':
      return countLocalVariables(node.body);
    // These two also declare the loop variable and the exception.
    case 'ForStatement':
      return 1 + countLocalVariables(node.body);
    case 'TryStatement':
      return 1 + countLocalVariables(node.block);
    default:
      return 0;
  }
}

/** Limits the depth of calls. On a watch, a stack overflow terminates the app. */
export class CallStack {
  private slotCount = 0;

  runFrame<Result>(variableCount: number, runBody: () => Result): Result {
    const callerSlotCount = this.slotCount;
    const slotCount = callerSlotCount + FRAME_OVERHEAD_SLOT_COUNT + variableCount;
    if (slotCount > MAX_SLOT_COUNT) {
      throw new RangeError(`A call exceeded the stack limit of ${MAX_SLOT_COUNT} slots`);
    }
    this.slotCount = slotCount;
    try {
      return runBody();
    } finally {
      this.slotCount = callerSlotCount;
    }
  }
}
