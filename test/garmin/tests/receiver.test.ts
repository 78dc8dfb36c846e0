import { watchInfoSchema } from '@reader/protocol';
import fc from 'fast-check';
import { FAKE_GARMIN_DISPLAY } from '../../fakes/garmin/fakeGarminDisplay';
import { buildTestGroup, plainTextEncoder } from '../../fakes/transfer/testGroups';
import { FORERUNNER_965 } from '../deviceProfiles';
import { SimulatedWatch } from '../SimulatedWatch';
import { createGroupMessages, exchangeMessage, readWatchState } from '../testHelpers';

jest.useFakeTimers();

async function createMessages(byteCount: number) {
  return createGroupMessages(
    await buildTestGroup(['x'.repeat(byteCount)], { encoder: plainTextEncoder }),
  );
}

describe('watchInfo', () => {
  it('is valid for the phone', () => {
    const { watchInfo } = readWatchState(new SimulatedWatch());

    expect(watchInfoSchema.parse(watchInfo).screen).toEqual({
      shape: 'round',
      width: 454,
      height: 454,
    });
  });

  it('keeps its deviceId after a restart', () => {
    const watch = new SimulatedWatch();
    const { deviceId } = readWatchState(watch).watchInfo;

    watch.restartReader();

    expect(readWatchState(watch).watchInfo.deviceId).toBe(deviceId);
  });

  it('has a new deviceId after a reinstallation', () => {
    const watch = new SimulatedWatch();
    const { deviceId } = readWatchState(watch).watchInfo;

    watch.storage.clearValues();
    watch.restartReader();

    expect(readWatchState(watch).watchInfo.deviceId).not.toBe(deviceId);
  });

  it('measures the characters that the phone expects', () => {
    const profile = { ...FORERUNNER_965, fontHeights: [34, 43, 50, 58, 67] };

    const { watchInfo } = readWatchState(new SimulatedWatch({ profile }));

    expect(watchInfo.fonts).toEqual(FAKE_GARMIN_DISPLAY.fonts);
  });

  it('has fonts also when the measuring bitmap cannot be allocated', () => {
    const watch = new SimulatedWatch();
    watch.isGraphicsPoolFull = true;

    const { fonts } = watchInfoSchema.parse(readWatchState(watch).watchInfo);

    expect(fonts?.sizes.map(({ height }) => height)).toEqual([37, 47, 53, 61, 71]);
  });

  it('lists the Han script on a watch set to Chinese', () => {
    const { watchInfo } = readWatchState(new SimulatedWatch({ language: 'zhs' }));

    expect(watchInfo.fonts?.scripts).toContain('han');
  });

  it('subtracts a stored part and its overhead from freeBytes', async () => {
    const watch = new SimulatedWatch();
    const { header, chunks } = await createMessages(1_000);

    for (const message of [header, ...chunks]) exchangeMessage(watch, message);

    expect(readWatchState(watch).watchInfo.freeBytes).toBe(9_000_000 - 1_000 - 512);
  });

  it('is transmitted again after two failures', () => {
    const watch = new SimulatedWatch();
    watch.communications.failingTransmissionCount = 2;

    expect(exchangeMessage(watch, { type: 'hello', protocolVersion: 1 })).toMatchObject([
      { type: 'watchInfo' },
    ]);
  });
});

it('refuses a group that exceeds the counted free space', async () => {
  const watch = new SimulatedWatch();
  watch.storage.importJson({ usedBytes: 9_000_000 - 999 });
  const { header } = await createMessages(1_000);

  expect(exchangeMessage(watch, header)).toMatchObject([{ code: 'storageFull' }]);
});

it('stores nothing from the mailbox of a cancelled transfer', async () => {
  const watch = new SimulatedWatch();
  const { header, chunks } = await createMessages(1_000);
  watch.terminateReader();
  for (const message of [header, ...chunks, { type: 'cancel', transferId: 't1' }]) {
    watch.communications.receiveMessage(message);
  }

  watch.restartReader();
  jest.advanceTimersByTime(5_000);

  expect(watch.storage.exportJson()).toEqual({});
});

it('rejects a chunk that is longer than its part', async () => {
  const watch = new SimulatedWatch();
  const { header, chunks } = await createMessages(10);
  exchangeMessage(watch, header);

  const replies = exchangeMessage(watch, { ...chunks[0], data: 'x'.repeat(11) });

  expect(replies).toEqual([{ type: 'error', requestId: 'r1', code: 'invalidMessage' }]);
});

it.each([[null], ['hello'], [[1]], [{}], [{ type: 'upgrade' }]])(
  'rejects the message %j',
  (message) => {
    expect(exchangeMessage(new SimulatedWatch(), message)).toEqual([
      { type: 'error', code: 'invalidMessage' },
    ]);
  },
);

it('answers a header whatever one of its fields contains', async () => {
  const watch = new SimulatedWatch();
  const headerJson = JSON.stringify((await createMessages(10)).header);
  const fieldNames = Array.from(headerJson.matchAll(/"(\w+)":/g), ([, name]) => name);
  const fieldValue = fc.oneof(fc.integer(), fc.jsonValue({ maxDepth: 1 }));

  fc.assert(
    fc.property(fc.constantFrom(...fieldNames), fieldValue, (fieldName, replacement) => {
      const header: unknown = JSON.parse(headerJson, (name, value: unknown) =>
        name === fieldName ? replacement : value,
      );
      expect(exchangeMessage(watch, header)).toHaveLength(1);
    }),
    { numRuns: 1_000 },
  );
});

describe('the transfer screen', () => {
  it('shows the progress of the whole transfer', async () => {
    const watch = new SimulatedWatch();
    const { header, chunks } = await createMessages(512);

    exchangeMessage(watch, { ...header, percentRange: [40, 60] });
    exchangeMessage(watch, chunks[0]);

    expect(watch.getTexts()).toEqual(['Receiving', 'Keep this app open', '50', '%', 'Test Book']);
  });

  it('closes after 60 s without a message', async () => {
    const watch = new SimulatedWatch();
    exchangeMessage(watch, (await createMessages(512)).header);
    expect(watch.getTexts()).toContain('Receiving');

    jest.advanceTimersByTime(60_000);

    expect(watch.getTexts()).toContain('No books yet');
  });
});

it.each([
  [0, ['ack', 'saved']],
  [3, ['ack']],
])(
  'after %d failures to transmit the book state, answers %j',
  async (failureCount, expectedTypes) => {
    const watch = new SimulatedWatch();
    const { header, chunks } = await createMessages(10);
    exchangeMessage(watch, header);
    const types: string[] = [];
    watch.communications.onTransmit = ({ type }) => {
      if (type === 'ack') watch.communications.failingTransmissionCount = failureCount;
      if (type !== 'bookState') types.push(type);
    };

    watch.communications.receiveMessage(chunks[0]);
    jest.advanceTimersByTime(20_000);

    expect(types).toEqual(expectedTypes);
  },
);
