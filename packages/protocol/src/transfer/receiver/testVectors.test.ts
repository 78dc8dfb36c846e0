import { fromBase64 } from '@exodus/bytes/base64.js';
import { pick } from 'es-toolkit';
import { MemoryFileStore } from '../../../../../test/fakes/MemoryFileStore';
import { softwareCryptoProvider } from '../../../../../test/fakes/softwareCryptoProvider';
import { collectReplies } from '../../../../../test/fakes/transfer/feedCompleteGroups';
import { openTestReceiver, readStoredText } from '../../../../../test/fakes/transfer/testReceiver';
import groupListings from '../../../test-vectors/group-listings.json';
import deflateMessages from '../../../test-vectors/messages-deflate.json';
import scenarios from '../../../test-vectors/scenarios.json';
import { formatGroupListing, hashGroupListing } from '../groupListing';

function getMessage(name: string): Record<string, unknown> {
  const message = deflateMessages[name as keyof typeof deflateMessages];
  return 'data' in message ? { ...message, data: fromBase64(message.data) } : message;
}

function expandReply(reply: { type: string; header?: string }) {
  if (reply.header === undefined) return reply;
  const headerFields = pick(getMessage(reply.header), ['transferId', 'bookId', 'hash']);
  return { type: 'saved', ...headerFields, stateVersion: expect.any(Number) as number };
}

it.each(groupListings)('lists and hashes $name', async ({ chapters, listing, hash }) => {
  expect(formatGroupListing(chapters)).toBe(listing);
  expect(await hashGroupListing(chapters, softwareCryptoProvider)).toBe(hash);
});

it.each(scenarios)('$name', async ({ isStorageFull, steps, expected }) => {
  const fileStore = new MemoryFileStore();
  if (isStorageFull) fileStore.capacityBytes = 0;
  let receiver = await openTestReceiver({ fileStore });

  for (const step of steps) {
    if (step.send === undefined) {
      receiver.stopReceiver();
      receiver = await openTestReceiver({ fileStore });
      continue;
    }
    const replies = await collectReplies(receiver, getMessage(step.send));
    expect(replies).toEqual(step.replies.map(expandReply));
  }
  receiver.stopReceiver();

  const storedRanges = receiver.library.state.getState().books[0]?.storedRanges ?? [];
  expect({
    storedRanges: storedRanges.map(({ startOffset, endOffset }) => [startOffset, endOffset]),
    chapters: await receiver.library.loadChapters('b1'),
    text: await readStoredText(receiver.library),
  }).toMatchObject(expected);
});
