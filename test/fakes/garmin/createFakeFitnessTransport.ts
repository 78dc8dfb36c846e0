import type { FitnessTransport } from '@reader/phone/src/services/FitnessTransport';
import { delay, Mutex } from 'es-toolkit';
import { createRandom } from '../../support/generateBook';
import type { FakeWatchOptions } from '../conditions';

export const FAKE_GARMIN_DEVICE_ID = '3451234567';

/** The watch's end of the link. Messages are the dictionaries that Connect IQ carries. */
export interface GarminReaderEndpoint {
  isRunning(): boolean;
  handleMessage(message: object): void;
  setMessageListener(listener: (message: { type: string }) => void): void;
}

/** Garmin Connect and the Bluetooth link to one watch. */
export function createFakeFitnessTransport(
  {
    phoneConditions,
    watchConditions,
  }: Pick<FakeWatchOptions, 'phoneConditions' | 'watchConditions'>,
  reader: GarminReaderEndpoint,
): FitnessTransport {
  const messageListeners = new Set<(deviceId: string, message: unknown) => void>();
  const radioMutex = new Mutex();
  const getRandom = createRandom(265);

  function getIssue() {
    const { isBluetoothOn, isPermissionDenied, isGarminConnectMissing } =
      phoneConditions.getState();
    if (isGarminConnectMissing) return 'garminConnectMissing';
    if (!watchConditions.getState().isPaired) return null;
    if (isPermissionDenied) return 'permissionDenied';
    return isBluetoothOn ? null : 'bluetoothOff';
  }

  function isConnected() {
    const { isPaired, isInRange } = watchConditions.getState();
    return isPaired && isInRange && !getIssue();
  }

  /** Resolves in call order, with false when the message is lost. */
  async function transmitMessage(message: object) {
    await radioMutex.acquire();
    const { latencyMs, bytesPerSecond, lossRate, isReaderInstalled } = watchConditions.getState();
    await delay(latencyMs + (1_000 * JSON.stringify(message).length) / bytesPerSecond);
    radioMutex.release();
    return isConnected() && isReaderInstalled && getRandom() >= lossRate;
  }

  async function sendToPhone(message: { type: string }) {
    if (message.type === 'saved') {
      await delay(watchConditions.getState().confirmDelayMs);
      if (!watchConditions.getState().sendsSaved) return;
    }
    if (!(await transmitMessage(message))) return;
    for (const listener of [...messageListeners]) listener(FAKE_GARMIN_DEVICE_ID, message);
  }
  reader.setMessageListener((message) => void sendToPhone(message));

  return {
    async listDevices() {
      const device = {
        id: FAKE_GARMIN_DEVICE_ID,
        name: 'Forerunner 265',
        isConnected: isConnected(),
      };
      return { devices: watchConditions.getState().isPaired ? [device] : [], issue: getIssue() };
    },
    addDevicesListener(listener) {
      const removePhoneListener = phoneConditions.subscribe(listener);
      const removeWatchListener = watchConditions.subscribe(listener);
      return () => {
        removePhoneListener();
        removeWatchListener();
      };
    },
    selectDevices: async () => watchConditions.setState({ isPaired: true }),
    isReaderInstalled: async () => watchConditions.getState().isReaderInstalled,
    async openReader() {
      if (!watchConditions.getState().isReaderInstalled) return 'notInstalled';
      return reader.isRunning() ? 'running' : 'requested';
    },
    openReaderStorePage: async () => watchConditions.setState({ isReaderInstalled: true }),
    openGarminConnectStorePage: () => Promise.resolve(),
    async sendMessage(_deviceId, message) {
      if (!isConnected()) throw new Error('FAILURE_DEVICE_NOT_CONNECTED');
      if (await transmitMessage(message)) reader.handleMessage(message);
    },
    addMessageListener(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
  };
}
