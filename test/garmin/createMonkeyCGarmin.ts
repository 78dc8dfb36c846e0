import { createPhoneConditions, createWatchConditions } from '../fakes/conditions';
import { createFakeFitnessTransport } from '../fakes/garmin/createFakeFitnessTransport';
import { SimulatedWatch } from './SimulatedWatch';

/** A `FitnessTransport` whose other end is the real Monkey C receiver on `watch`. */
export function createMonkeyCGarmin({
  watch = new SimulatedWatch(),
  phoneConditions = createPhoneConditions(),
  watchConditions = createWatchConditions(),
} = {}) {
  const { capacityBytes } = watch.storage;
  function applyStorageCondition() {
    watch.storage.capacityBytes = watchConditions.getState().isStorageFull ? 0 : capacityBytes;
  }
  applyStorageCondition();
  watchConditions.subscribe(applyStorageCondition);

  const fitnessTransport = createFakeFitnessTransport(
    { phoneConditions, watchConditions },
    {
      isRunning: () => watch.reader.eventLoop.isRunning,
      handleMessage: (message) => watch.communications.receiveMessage(message),
      setMessageListener: (listener) => (watch.communications.onTransmit = listener),
    },
  );
  return { fitnessTransport, watch, phoneConditions, watchConditions };
}
