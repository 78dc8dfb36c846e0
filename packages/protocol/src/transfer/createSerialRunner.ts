import { limitAsync } from 'es-toolkit';

export type SerialRunner = <Result>(action: () => Result | Promise<Result>) => Promise<Result>;

/** Returns a function that runs its actions one at a time, in call order. */
export function createSerialRunner(): SerialRunner {
  return limitAsync<SerialRunner>(async (action) => action(), 1);
}
