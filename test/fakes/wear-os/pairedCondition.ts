import {
  deletePairedWatch,
  savePairedWatch,
} from '@reader/phone/src/transports/wear-os/pairedWatchStorage';
import type { SecretStore } from '@reader/platform';
import { deletePairingKey, PHONE_PEER_ID, savePairingKey } from '@reader/protocol';
import type { FakeWatchOptions } from '../conditions';
import { openTestReceiver } from '../transfer/testReceiver';
import { FAKE_WEAR_WATCH_NAME } from './FakeNetwork';

const APPLIED_VALUE_KEY = 'fake-wear-link.isPaired';

async function loadDeviceId({ watchStorage, cryptoProvider }: FakeWatchOptions) {
  const receiver = await openTestReceiver({ fileStore: watchStorage.fileStore, cryptoProvider });
  receiver.stopReceiver();
  return receiver.deviceId;
}

/**
 * Writes or deletes a pairing on both devices when `isPaired` differs from its last applied value.
 * So a restart keeps a pairing that the user has made or removed in the apps.
 */
export async function applyPairedCondition(options: FakeWatchOptions) {
  const { phoneStorage, watchStorage, watchConditions, cryptoProvider } = options;
  const { secretStore } = watchStorage;
  const { isPaired } = watchConditions.getState();
  if ((await secretStore.getSecret(APPLIED_VALUE_KEY)) === String(isPaired)) return;

  const deviceId = await loadDeviceId(options);
  if (isPaired) {
    const pairingKey = cryptoProvider.getRandomBytes(32);
    const name = FAKE_WEAR_WATCH_NAME;
    await savePairedWatch(phoneStorage, { deviceId, name, supportsBluetooth: true, pairingKey });
    await savePairingKey(secretStore, PHONE_PEER_ID, pairingKey);
  } else {
    await deletePairedWatch(phoneStorage, deviceId);
    await deletePairingKey(secretStore, PHONE_PEER_ID);
  }
  await secretStore.setSecret(APPLIED_VALUE_KEY, String(isPaired));
}

/** Returns the reader's secret store. Its only secret is the pairing key, which `isPaired` follows. */
export function observePairingKey({
  watchStorage,
  watchConditions,
}: FakeWatchOptions): SecretStore {
  const { secretStore } = watchStorage;

  async function reportPairing(isPaired: boolean) {
    await secretStore.setSecret(APPLIED_VALUE_KEY, String(isPaired));
    watchConditions.setState({ isPaired });
  }

  return {
    ...secretStore,
    async setSecret(key, value) {
      await secretStore.setSecret(key, value);
      await reportPairing(true);
    },
    async deleteSecret(key) {
      await secretStore.deleteSecret(key);
      await reportPairing(false);
    },
  };
}
