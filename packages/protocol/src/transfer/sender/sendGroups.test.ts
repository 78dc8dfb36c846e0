import { utf8toString } from '@exodus/bytes/utf8.js';
import {
  deliverAfterLatency,
  dropMessages,
  filterMessages,
  LATENCY_MS,
  MemoryLink,
  type MemoryLinkOptions,
} from '../../../../../test/fakes/transfer/MemoryLink';
import {
  createGroupSource,
  createTestDelivery,
  plainTextEncoder,
} from '../../../../../test/fakes/transfer/testGroups';
import { openTestReceiver, readStoredText } from '../../../../../test/fakes/transfer/testReceiver';
import type { Delivery } from '../Delivery';
import { TransferError } from '../TransferError';
import { sendGroups } from './sendGroups';

const FOUR_CHUNK_TEXT = 'x'.repeat(1_024);
const ROUND_TRIP_MS = 2 * LATENCY_MS;
const stopAndWait = { windowBytes: 0, getTimeoutMs: () => 10_000 };

jest.useFakeTimers();

/** Starts to send one group for each text, in 256-byte chunks. */
async function startSending(
  chapterTexts: string[],
  linkOptions?: MemoryLinkOptions,
  deliveryOverrides?: Partial<Delivery>,
) {
  const receiver = await openTestReceiver({ decodePayload: (payload) => utf8toString(payload) });
  const link = new MemoryLink(receiver, linkOptions);
  const source = createGroupSource(chapterTexts, {
    encoder: plainTextEncoder,
    getChaptersPerSend: () => 1,
  });
  const outcome = sendGroups(link, createTestDelivery(source, deliveryOverrides)).then(
    () => 'resolved',
    (error: unknown) => (error as TransferError).code,
  );
  return {
    link,
    receiver,
    getChunks: () => filterMessages(link.sentMessages, 'chunk'),
    waitForOutcome: () => jest.runAllTimersAsync().then(() => outcome),
  };
}

describe('flow control', () => {
  it('delivers the text of every group', async () => {
    const { receiver, waitForOutcome } = await startSending(['One\n', 'Two\n', FOUR_CHUNK_TEXT]);

    await waitForOutcome();

    expect(await readStoredText(receiver.library)).toBe(`One\nTwo\n${FOUR_CHUNK_TEXT}`);
  });

  it('sends at most windowBytes before the first ack', async () => {
    const { getChunks } = await startSending([FOUR_CHUNK_TEXT], {
      flowControl: { windowBytes: 512, getTimeoutMs: () => 10_000 },
    });

    await jest.advanceTimersByTimeAsync(2 * ROUND_TRIP_MS);

    expect(getChunks().map(({ seq }) => seq)).toEqual([0, 1]);
  });

  it('sends the next header before the last chunks of a group', async () => {
    const { link, waitForOutcome } = await startSending(['One', 'Two']);

    await waitForOutcome();

    const types = link.sentMessages.map(({ type }) => type);
    expect(types).toEqual(['hello', 'book', 'book', 'chunk', 'chunk']);
  });

  it('sends one message for each round trip when windowBytes is 0', async () => {
    const { link } = await startSending(['One', 'Two'], { flowControl: stopAndWait });

    await jest.advanceTimersByTimeAsync(3 * ROUND_TRIP_MS);

    expect(link.sentMessages.map(({ type }) => type)).toEqual(['hello', 'book', 'chunk', 'book']);
  });

  it('applies a new chunk size in the middle of a group', async () => {
    let chunkSizeBytes = 256;
    const { getChunks, waitForOutcome } = await startSending(
      [FOUR_CHUNK_TEXT],
      { flowControl: stopAndWait },
      { getChunkSizeBytes: () => chunkSizeBytes },
    );
    await jest.advanceTimersByTimeAsync(2 * ROUND_TRIP_MS);

    chunkSizeBytes = 512;
    await waitForOutcome();

    expect(getChunks().map(({ data }) => data.length)).toEqual([256, 512, 256]);
  });

  it('reports sent and acknowledged bytes separately', async () => {
    const onProgress = jest.fn();
    await startSending([FOUR_CHUNK_TEXT], { flowControl: stopAndWait }, { onProgress });

    await jest.advanceTimersByTimeAsync(3 * ROUND_TRIP_MS);

    expect(onProgress).toHaveBeenLastCalledWith({
      groupIndex: 0,
      sentByteCount: 512,
      ackedByteCount: 256,
    });
  });

  it('resolves without another message when the signal aborts', async () => {
    const controller = new AbortController();
    const { link, waitForOutcome } = await startSending(['One'], {}, { signal: controller.signal });

    controller.abort();

    expect(await waitForOutcome()).toBe('resolved');
    expect(link.sentMessages.map(({ type }) => type)).toEqual(['hello']);
  });
});

describe('retries', () => {
  it.each(['hello', 'book', 'chunk'])('succeeds after 3 lost %s messages', async (lostType) => {
    const { waitForOutcome } = await startSending(['One'], {
      toWatch: dropMessages(({ type }) => type === lostType, 3),
    });

    expect(await waitForOutcome()).toBe('resolved');
  });

  it.each([
    ['hello', 'noReply'],
    ['book', 'connectionLost'],
    ['chunk', 'connectionLost'],
  ])('fails after 4 lost %s messages with %s', async (lostType, expectedCode) => {
    const { waitForOutcome } = await startSending(['One'], {
      toWatch: dropMessages(({ type }) => type === lostType, 4),
    });

    expect(await waitForOutcome()).toBe(expectedCode);
  });

  it('continues at the first unacknowledged chunk', async () => {
    const { getChunks, waitForOutcome } = await startSending([FOUR_CHUNK_TEXT], {
      toWatch: dropMessages((message) => message.type === 'chunk' && message.seq === 2, 1),
    });

    await waitForOutcome();

    expect(getChunks().map(({ seq }) => seq)).toEqual([0, 1, 2, 3, 2, 3]);
  });

  it('retries a chunk that the link rejects 3 times', async () => {
    const { getChunks, waitForOutcome } = await startSending(['One'], {
      toWatch: (message, deliver) => {
        if (message.type === 'chunk') throw new Error('The device is busy');
        deliverAfterLatency(message, deliver);
      },
    });

    expect(await waitForOutcome()).toBe('connectionLost');
    expect(getChunks()).toHaveLength(4);
  });

  it('does not retry when the link names the cause of a rejection', async () => {
    const { link, waitForOutcome } = await startSending(['One'], {
      toWatch: () => {
        throw new TransferError('readerMissing');
      },
    });

    expect(await waitForOutcome()).toBe('readerMissing');
    expect(link.sentMessages).toHaveLength(1);
  });

  it('fails with dataCorrupted when every try of a part is damaged', async () => {
    const { waitForOutcome } = await startSending(['One'], {
      toWatch: (message, deliver) =>
        deliver(message.type === 'chunk' ? { ...message, data: Uint8Array.of(1, 2, 3) } : message),
    });

    expect(await waitForOutcome()).toBe('dataCorrupted');
  });

  it('ignores an ack of another request', async () => {
    const { waitForOutcome } = await startSending(['One'], {
      toPhone: (message, deliver) =>
        deliver(message.type === 'ack' ? { ...message, requestId: 'old' } : message),
    });

    expect(await waitForOutcome()).toBe('connectionLost');
  });

  it('fails with connectionLost when the link closes', async () => {
    const { link, waitForOutcome } = await startSending(['One']);

    link.closeLink();

    expect(await waitForOutcome()).toBe('connectionLost');
  });
});
