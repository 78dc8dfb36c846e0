import { dropMessages } from '../../../../../../../test/fakes/transfer/MemoryLink';
import {
  createTransferFixture,
  WATCH_ID,
} from '../../../../../../../test/fakes/transfer/TransferFixture';

jest.useFakeTimers();

/** Five chapters of two chunks each, in groups of two. The watch stops in the fourth chapter. */
async function startStalledTransfer() {
  const fixture = await createTransferFixture(Array<string>(5).fill('x'.repeat(2_048)));
  fixture.phone.watchRegistry.updateTransferSettings(WATCH_ID, { chaptersPerSend: 2 });
  fixture.watch.linkOptions.flowControl = { windowBytes: 0, getTimeoutMs: () => 10_000 };
  fixture.watch.linkOptions.toWatch = dropMessages(
    (message) => message.type === 'chunk' && message.chapterId === 'c3' && message.seq === 3,
  );
  await fixture.sendChapters();
  await jest.advanceTimersByTimeAsync(1_000);
  return fixture;
}

it('reports the bytes, chapter and group in transit', async () => {
  const fixture = await startStalledTransfer();

  expect(fixture.progress).toEqual({
    bytesTotal: 10_240,
    bytesSent: 8_192,
    bytesAcked: 7_168,
    fraction: 0.7,
    ackedChapterCount: 3,
    chapterFraction: 0.5,
    groupIndex: 1,
    groupCount: 3,
    secondsLeft: 3.072,
    link: 'ble',
    isWaitingForReader: false,
  });
});

it('moves the last figures to the row when the transfer fails', async () => {
  const fixture = await startStalledTransfer();

  await jest.runAllTimersAsync();

  expect(fixture.transfer).toMatchObject({ bytesAcked: 7_168, ackedChapterCount: 3 });
  expect(fixture.progress).toBeUndefined();
});

it('computes the time left from the measured rate', async () => {
  const fixture = await createTransferFixture(['x'.repeat(15 * 1_024)]);
  fixture.watch.linkOptions.flowControl = { windowBytes: 0, getTimeoutMs: () => 10_000 };
  fixture.watch.linkOptions.toWatch = (message, deliver) => {
    setTimeout(() => deliver(message), message.type === 'chunk' ? 4_000 : 0);
  };

  await fixture.sendChapters();
  await jest.advanceTimersByTimeAsync(21_000);

  expect(fixture.progress?.secondsLeft).toBeCloseTo(10 * 4, 0);
});
