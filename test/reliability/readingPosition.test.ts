import type { WatchFamily } from '@reader/protocol';
import { processEvents, startLinkedDevices } from './startLinkedDevices';

const READING_OFFSET = 5;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function restartBeforePositionIsStored(family: WatchFamily) {
  const devices = await startLinkedDevices(family, ['One\n', 'Two\n']);
  const { bookId, receiver } = devices;
  await devices.enqueueBook();
  await processEvents();

  devices.getPhone().fileStore.isTerminated = true;
  await receiver.library.saveReadingOffset(bookId, READING_OFFSET);
  receiver.reportBookState(bookId);
  await processEvents();
  expect(devices.getCopy()?.position?.offset).toBe(READING_OFFSET);

  await devices.restartPhone();
  return devices;
}

describe('when the phone app is terminated between receiving and storing a position', () => {
  it.each(['openPlatform', 'phoneMaker'] as const)(
    'has it again from %s after the next launch',
    async (family) => {
      const devices = await restartBeforePositionIsStored(family);

      expect(devices.getCopy()?.position?.offset).toBe(READING_OFFSET);
    },
  );

  it('has it again from a Garmin with the next Send', async () => {
    const devices = await restartBeforePositionIsStored('fitness');
    expect(devices.getCopy()?.position).toBeNull();

    await devices.enqueueBook();
    await processEvents();

    expect(devices.getCopy()?.position?.offset).toBe(READING_OFFSET);
  });
});
