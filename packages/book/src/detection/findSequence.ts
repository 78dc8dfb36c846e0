import { hasKnownKeyword, type Label } from '../labels/Label';
import { forEachInSteps, type Task } from '../Task';
import type { NumberedLine } from './Line';

/** The cost of following the number that is 1, 2 or 3 lower. */
const STEP_COSTS = [0, 0.6, 0.9];
const START_COST = 0.5;
// More than one line gains, so that a lone "I" or "Chapter 9" is not a sequence.
const DOUBTFUL_START_COST = 1.1;
const JUMP_COST = 2.5;
const FIRST_YEAR = 1000;

/** The best sequence that ends at `line`, as a linked list. */
interface Chain {
  line: NumberedLine;
  score: number;
  previous: Chain | undefined;
}

function getGain({ label, hasBlankBefore }: NumberedLine): number {
  return 1 - (label.resemblesProse ? 0.4 : 0) - (hasBlankBefore ? 0 : 0.2);
}

function getStartCost(label: Label, value: number, isFirst: boolean): number {
  if (!hasKnownKeyword(label.kind)) {
    if (value >= FIRST_YEAR) return Infinity;
    return value <= 1 ? DOUBTFUL_START_COST : JUMP_COST;
  }
  if (value <= 1) return START_COST;
  return isFirst ? DOUBTFUL_START_COST : JUMP_COST;
}

/**
 * Returns the subsequence of `lines` whose numbers count up best. Each line gains about 1, and
 * each skipped number, restart or jump has a cost.
 */
export function* findSequence(lines: NumberedLine[]): Task<NumberedLine[]> {
  const bestChainByValue = new Map<number, Chain>();
  let bestChain: Chain | undefined;
  yield* forEachInSteps(lines, (line) => {
    const { value } = line.label;
    if (value === null) return;
    let previous = bestChain;
    let score = (bestChain?.score ?? 0) - getStartCost(line.label, value, !bestChain);
    STEP_COSTS.forEach((cost, index) => {
      const predecessor = bestChainByValue.get(value - index - 1);
      if (!predecessor || predecessor.score - cost < score) return;
      previous = predecessor;
      score = predecessor.score - cost;
    });
    const chain = { line, score: score + getGain(line), previous };
    if (chain.score > (bestChainByValue.get(value)?.score ?? -Infinity))
      bestChainByValue.set(value, chain);
    if (chain.score > (bestChain?.score ?? 0)) bestChain = chain;
  });
  const sequence: NumberedLine[] = [];
  for (let chain = bestChain; chain; chain = chain.previous) sequence.push(chain.line);
  return sequence.reverse();
}
