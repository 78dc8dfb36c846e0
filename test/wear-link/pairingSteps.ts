import { FAKE_WEAR_WATCH_NAME } from '../fakes/wear-os/FakeNetwork';
import type { WearLink } from './startWearLink';

/** Advances fake timers by more than any step of the pairing needs. */
export function exchangeMessages() {
  return jest.advanceTimersByTimeAsync(1_000);
}

export async function selectWatchOnPhone({ transport }: WearLink) {
  transport.pairing.startScan();
  await exchangeMessages();
  transport.pairing.selectCandidate(FAKE_WEAR_WATCH_NAME);
  await exchangeMessages();
}

export async function showCodes(wearLink: WearLink) {
  wearLink.connection.openPairing();
  await selectWatchOnPhone(wearLink);
}

export async function pairDevices(wearLink: WearLink) {
  await showCodes(wearLink);
  wearLink.transport.pairing.confirmCode();
  wearLink.connection.confirmCode();
  await exchangeMessages();
}

/** Returns the names of the pairing keys in the secret stores of both devices. */
export async function listPairingKeys({ phoneServices, watchServices }: WearLink) {
  const secretNames = [
    ...(await phoneServices.fileStore.listDirectory('secrets')),
    ...(await watchServices.fileStore.listDirectory('secrets')),
  ];
  return secretNames.filter((name) => name.startsWith('pairing-key.'));
}
