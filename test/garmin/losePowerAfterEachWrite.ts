import { SimulatedWatch } from './SimulatedWatch';

/** Returns one restarted watch for each storage operation of `action`, with no later one applied. */
export async function losePowerAfterEachWrite(watch: SimulatedWatch, action: () => unknown) {
  const snapshots: object[] = [];
  watch.storage.onChange = () => snapshots.push(watch.storage.exportJson());
  await action();
  jest.advanceTimersByTime(5_000);
  expect(snapshots.length).toBeGreaterThan(10);

  const restartedWatches = snapshots.map((snapshot) => {
    const restartedWatch = new SimulatedWatch();
    restartedWatch.storage.importJson(snapshot);
    return restartedWatch;
  });
  jest.advanceTimersByTime(5_000);
  return restartedWatches;
}
