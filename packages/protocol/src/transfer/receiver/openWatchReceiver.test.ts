import { MemoryFileStore } from '../../../../../test/fakes/MemoryFileStore';
import { softwareCryptoProvider } from '../../../../../test/fakes/softwareCryptoProvider';
import { collectReplies } from '../../../../../test/fakes/transfer/feedCompleteGroups';
import { filterMessages } from '../../../../../test/fakes/transfer/MemoryLink';
import { buildTestGroup, buildTestGroups } from '../../../../../test/fakes/transfer/testGroups';
import {
  createRequest,
  openTestReceiver,
  storeGroups,
} from '../../../../../test/fakes/transfer/testReceiver';
import { deflateEncoder } from '../groups/deflateCodec';
import type { WatchReceiver } from '../WatchReceiver';

const hello = { type: 'hello', protocolVersion: 1 };

jest.useFakeTimers();

async function requestStateVersion(receiver: WatchReceiver) {
  return filterMessages(await collectReplies(receiver, hello), 'watchInfo')[0]?.stateVersion ?? NaN;
}

describe('reports', () => {
  it('answers hello with watchInfo and a bookState for each book', async () => {
    const receiver = await openTestReceiver({ deviceId: 'w1' });
    await storeGroups(receiver, await buildTestGroups(['One\n', 'Two\n']));
    await receiver.library.saveReadingOffset('b1', 5);

    expect(await collectReplies(receiver, hello)).toMatchObject([
      { type: 'watchInfo', protocolVersion: 1, deviceId: 'w1', bookIds: ['b1'] },
      { type: 'bookState', bookId: 'b1', storedRanges: [[0, 8]], readingOffset: 5 },
    ]);
  });

  it('tells a newer phone its own version', async () => {
    const receiver = await openTestReceiver();

    expect(await collectReplies(receiver, { ...hello, protocolVersion: 2 })).toMatchObject([
      { type: 'watchInfo', protocolVersion: 1 },
      { type: 'error', code: 'unsupportedVersion' },
    ]);
  });

  it('sends watchInfo when the wearer deletes a book', async () => {
    const receiver = await openTestReceiver();
    await storeGroups(receiver, await buildTestGroups(['One\n']));
    const listener = jest.fn();
    receiver.addMessageListener(listener);

    await receiver.library.deleteBook('b1');

    expect(listener.mock.calls).toMatchObject([[{ type: 'watchInfo', bookIds: [] }]]);
  });

  it('keeps its generated deviceId across a restart', async () => {
    const fileStore = new MemoryFileStore();
    const { deviceId } = await openTestReceiver({ fileStore });

    expect((await openTestReceiver({ fileStore })).deviceId).toBe(deviceId);
  });

  it('raises stateVersion across a deletion and a restart', async () => {
    const fileStore = new MemoryFileStore();
    const receiver = await openTestReceiver({ fileStore });
    await storeGroups(receiver, await buildTestGroups(['One\n']));
    const oldVersion = await requestStateVersion(receiver);

    await receiver.library.deleteBook('b1');

    const newVersion = await requestStateVersion(await openTestReceiver({ fileStore }));
    expect(newVersion).toBeGreaterThan(oldVersion);
  });
});

describe('verification', () => {
  it('rejects a payload whose text is longer than its range', async () => {
    const encoder = { ...deflateEncoder, encodePart: () => deflateEncoder.encodePart('Too long') };
    const { header, chunks } = createRequest(await buildTestGroup(['One'], { encoder }));

    const replies = await collectReplies(await openTestReceiver(), header, ...chunks);

    expect(replies.at(-1)).toEqual({ type: 'error', requestId: 'r1', code: 'invalidMessage' });
  });

  it('does not confirm a payload that the storage damages', async () => {
    const fileStore = new MemoryFileStore();
    const receiver = await openTestReceiver({ fileStore });
    const { header, chunks } = createRequest(await buildTestGroup(['One']));
    await receiver.handleMessage(header);
    jest.spyOn(fileStore, 'writeFile').mockImplementationOnce(async (path) => {
      fileStore.files.set(path, Uint8Array.of(0));
    });

    const replies = await collectReplies(receiver, ...chunks);

    expect(replies).toEqual([{ type: 'error', requestId: 'r1', code: 'hashMismatch' }]);
  });

  it('does not confirm a group whose book is deleted during the last chunk', async () => {
    const cryptoProvider = { ...softwareCryptoProvider };
    const receiver = await openTestReceiver({ cryptoProvider });
    const { header, chunks } = createRequest(await buildTestGroup(['One', 'Two']));
    await collectReplies(receiver, header, chunks[0]);
    jest.spyOn(cryptoProvider, 'hashSha256').mockImplementationOnce(async (bytes) => {
      await receiver.library.deleteBook('b1');
      return softwareCryptoProvider.hashSha256(bytes);
    });

    const replies = await collectReplies(receiver, chunks[1]);

    expect(filterMessages(replies, 'saved')).toEqual([]);
  });

  it('reports storageFull when the disk fills after the header', async () => {
    const fileStore = new MemoryFileStore();
    const receiver = await openTestReceiver({ fileStore });
    const { header, chunks } = createRequest(await buildTestGroup(['One']));
    await receiver.handleMessage(header);

    fileStore.capacityBytes = 0;

    const replies = await collectReplies(receiver, ...chunks);
    expect(replies).toEqual([{ type: 'error', requestId: 'r1', code: 'storageFull' }]);
  });
});

describe('progress', () => {
  it('covers the whole delivery', async () => {
    const receiver = await openTestReceiver();
    const groups = await buildTestGroups(['A', 'B', 'C', 'D'], { getChaptersPerSend: () => 1 });

    await storeGroups(receiver, groups.slice(0, 3));

    expect(receiver.state.getState().incoming).toMatchObject({ chapterTitle: 'C', fraction: 0.75 });
  });

  it('ends after 60 s without a message', async () => {
    const receiver = await openTestReceiver();
    await receiver.handleMessage(createRequest(await buildTestGroup(['One'])).header);
    expect(receiver.state.getState().incoming).not.toBeNull();

    jest.advanceTimersByTime(60_000);

    expect(receiver.state.getState().incoming).toBeNull();
  });
});
