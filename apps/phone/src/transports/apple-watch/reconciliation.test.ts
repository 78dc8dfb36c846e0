import {
  APPLE_WATCH_ID,
  type AppleTransferFixture,
  createAppleTransferFixture,
} from '../../../../../test/fakes/apple-watch/AppleTransferFixture';
import {
  createErrorReplies,
  createSavedReplies,
} from '../../../../../test/fakes/apple-watch/createReplies';
import { APPLE_WATCH_DEVICE_ID } from '../../../../../test/fakes/apple-watch/FakeWatchSession';

jest.useFakeTimers();

let fixture: AppleTransferFixture;
let sentFiles: string[];

beforeEach(async () => {
  fixture = await createAppleTransferFixture();
  await fixture.sendBook();
  sentFiles = await fixture.readQueuedFiles();
});

describe('after a termination of the app', () => {
  beforeEach(() => fixture.terminateApp());

  it('does not enqueue the outstanding files again', async () => {
    await fixture.launchApp();

    expect(await fixture.readQueuedFiles()).toEqual(sentFiles);
  });

  it('follows the outstanding files to their end', async () => {
    await fixture.launchApp();
    expect(fixture.transfer.state).toBe('sending');

    await fixture.finishQueuedFiles();

    expect(fixture.transfer.state).toBe('awaitingConfirm');
  });

  it('reports an error about an outstanding file', async () => {
    await fixture.launchApp();

    await fixture.receiveReplies(createErrorReplies(sentFiles, 'hashMismatch'));

    expect(fixture.transfer.error).toBe('dataCorrupted');
  });

  it('replaces the outstanding files when the group size has changed', async () => {
    fixture.phone.database.watches.updateRow(APPLE_WATCH_ID, { chaptersPerSend: 3 });
    await fixture.phone.database.flushChanges();

    await fixture.launchApp();

    expect(fixture.session.getQueuedFiles()).toHaveLength(1);
    expect(fixture.transfer.state).toBe('sending');
  });

  it('resends files that finished without a confirmation', async () => {
    await fixture.finishQueuedFiles('failed');

    await fixture.launchApp();

    expect(fixture.session.getQueuedFiles()).toHaveLength(2);
  });

  describe('when the watch confirmed while no JavaScript ran', () => {
    beforeEach(async () => {
      await fixture.finishQueuedFiles();
      await fixture.receiveReplies(createSavedReplies(sentFiles));
      await fixture.launchApp();
    });

    it('completes the transfer', () => {
      expect(fixture.transfer.state).toBe('saved');
    });

    it('leaves no file behind', async () => {
      expect(await fixture.listOutboxFiles()).toEqual([]);
      expect(await fixture.session.readInbox()).toEqual([]);
    });
  });
});

it('keeps a confirmation that the phone cannot store', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  fixture.phone.fileStore.capacityBytes = 0;

  await fixture.receiveReplies(createSavedReplies(sentFiles));

  expect(await fixture.session.readInbox()).toHaveLength(3);
  warn.mockRestore();
});

describe('after a switch to another watch', () => {
  beforeEach(() => fixture.updateWatch({ deviceId: 'second-watch' }));

  it('returns the transfer to the queue', () => {
    expect(fixture.transfer.state).toBe('queued');
  });

  it('sends nothing to the other watch', () => {
    expect(fixture.session.getQueuedFiles()).toEqual([]);
  });

  it.each([true, false])(
    'continues when the first watch is active again, with isReachable %s',
    async (isReachable) => {
      await fixture.updateWatch({ deviceId: APPLE_WATCH_DEVICE_ID, isReachable });

      await fixture.finishQueuedFiles();

      expect(fixture.transfer.state).toBe('awaitingConfirm');
    },
  );

  it('dequeues a cancelled transfer when the first watch is active again', async () => {
    await fixture.cancelTransfer();

    await fixture.updateWatch({ deviceId: APPLE_WATCH_DEVICE_ID });

    expect(fixture.session.getQueuedFiles()).toEqual([]);
  });
});
