import { getWatchId } from '@reader/phone/src/storage/rows/watch';
import { createWearOsTransport } from '@reader/phone/src/transports/wear-os/createWearOsTransport';
import { startPhoneConnection } from '@reader/wear-os/src/connection/startPhoneConnection';
import { startTestPhone } from '../fakes/transfer/startTestPhone';
import { openTestReceiver } from '../fakes/transfer/testReceiver';
import { createDevices } from './startWearLink';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function sendToAbsentWatch() {
  const { phoneServices, watchServices, watchConditions } = await createDevices({
    watch: { isInRange: false },
  });
  const receiver = await openTestReceiver({ fileStore: watchServices.fileStore });
  await startPhoneConnection(watchServices, receiver);
  const phone = await startTestPhone([createWearOsTransport(phoneServices)]);
  await phone.watchRegistry.refreshWatches();
  await phone.transferQueue.enqueueTransfer({
    watchId: getWatchId('openPlatform', receiver.deviceId),
    bookId: await phone.addBook(['One\nSnow fell.']),
    chapterIds: ['c0'],
  });
  await jest.advanceTimersByTimeAsync(300_000);
  return { watchConditions, getTransferState: () => phone.database.transfers.getRows()[0]?.state };
}

it('keeps a transfer queued while the watch is absent', async () => {
  const { getTransferState } = await sendToAbsentWatch();

  expect(getTransferState()).toBe('queued');
});

it.each([true, false])(
  'saves it when the watch returns and isOnSameWifi is %s',
  async (isOnSameWifi) => {
    const { watchConditions, getTransferState } = await sendToAbsentWatch();

    watchConditions.setState({ isInRange: true, isOnSameWifi });
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getTransferState()).toBe('saved');
  },
);
