import { FAKE_GARMIN_DEVICE_ID } from '../../../../../test/fakes/garmin/createFakeFitnessTransport';
import { createMonkeyCGarmin } from '../../../../../test/garmin/createMonkeyCGarmin';
import { sendBook } from '../../../../../test/garmin/sendBook';
import { runUntilSettled } from '../../../../../test/garmin/testHelpers';
import { createGarminTransport } from './createGarminTransport';

jest.useFakeTimers();

function startTransport() {
  const garmin = createMonkeyCGarmin();
  const transport = createGarminTransport(garmin);
  const listener = {
    onWatchInfo: jest.fn(),
    onBookState: jest.fn(),
    onSaved: jest.fn(() => Promise.resolve()),
    onTransferError: jest.fn(),
  };
  transport.startTransport(listener);
  const sendChapter = () => runUntilSettled(sendBook(garmin.fitnessTransport, ['Fog']));
  return { ...garmin, transport, listener, sendChapter };
}

describe('the list of watches', () => {
  it.each([
    [{}, 'connected'],
    [{ isInRange: false }, 'unreachable'],
    [{ isReaderInstalled: false }, 'readerMissing'],
  ])('follows the conditions %j to status %s', async (conditions, status) => {
    const { transport, watchConditions } = startTransport();

    watchConditions.setState(conditions);
    await jest.advanceTimersByTimeAsync(100);

    expect(transport.state.getState().watches).toMatchObject([{ name: 'Forerunner 265', status }]);
  });

  it('keeps a watch as unreachable while Garmin Connect fails', async () => {
    const { transport, fitnessTransport } = startTransport();
    await transport.refreshWatches();
    jest.spyOn(fitnessTransport, 'listDevices').mockRejectedValue(new Error('SERVICE_ERROR'));

    await transport.refreshWatches();

    expect(transport.state.getState().watches).toMatchObject([{ status: 'unreachable' }]);
  });
});

describe('a delivery', () => {
  it('forwards the confirmation of the watch', async () => {
    const { listener, sendChapter } = startTransport();

    await sendChapter();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listener.onSaved.mock.calls).toMatchObject([
      [FAKE_GARMIN_DEVICE_ID, { transferId: 't1' }],
    ]);
  });

  it.each([
    [{ isInRange: false }, 'unreachable'],
    [{ isReaderInstalled: false }, 'readerMissing'],
  ])('under the conditions %j stops with %s', async (conditions, code) => {
    const { watchConditions, sendChapter } = startTransport();
    watchConditions.setState(conditions);

    await expect(sendChapter()).rejects.toMatchObject({ code });
  });

  it.each(['garminConnectMissing', 'bluetoothOff', 'permissionDenied'] as const)(
    'fails with the issue %s',
    async (issue) => {
      const { fitnessTransport, sendChapter } = startTransport();
      jest.spyOn(fitnessTransport, 'listDevices').mockResolvedValue({ devices: [], issue });

      await expect(sendChapter()).rejects.toMatchObject({ code: issue });
    },
  );

  it('fails with readerNotOpen when the wearer ignores the prompts', async () => {
    const { watch, sendChapter } = startTransport();
    watch.terminateReader();

    await expect(sendChapter()).rejects.toMatchObject({ code: 'readerNotOpen' });
  });

  it('fails with noReply when the wearer opens the reader and its answers never arrive', async () => {
    const { watch, sendChapter } = startTransport();
    watch.communications.onTransmit = jest.fn();
    watch.terminateReader();
    setTimeout(() => watch.restartReader(), 5_000);

    await expect(sendChapter()).rejects.toMatchObject({ code: 'noReply' });
  });

  it('retries a rejected chunk 3 times', async () => {
    const { fitnessTransport, watch, sendChapter } = startTransport();
    const rejectChunk = jest.fn(() => Promise.reject(new Error('FAILURE_DURING_TRANSFER')));
    fitnessTransport.sendMessage = async (_deviceId, message) =>
      'data' in message ? rejectChunk() : watch.communications.receiveMessage(message);

    await expect(sendChapter()).rejects.toMatchObject({ code: 'connectionLost' });
    expect(rejectChunk).toHaveBeenCalledTimes(4);
  });

  it('stops waiting for the reader when the signal aborts', async () => {
    const { fitnessTransport, watch } = startTransport();
    const controller = new AbortController();
    watch.terminateReader();
    const result = sendBook(fitnessTransport, ['Fog'], { delivery: { signal: controller.signal } });
    await jest.advanceTimersByTimeAsync(1_000);

    controller.abort();

    await expect(result).resolves.toBeUndefined();
  });
});

it('requests the fonts of a watch without a transfer', async () => {
  const { transport, listener } = startTransport();

  await runUntilSettled(transport.requestWatchInfo(FAKE_GARMIN_DEVICE_ID));

  expect(listener.onWatchInfo.mock.calls).toMatchObject([
    [FAKE_GARMIN_DEVICE_ID, { fonts: { scripts: ['latin', 'cyrillic', 'greek'] } }],
  ]);
});
