import { concatBytes } from '@noble/hashes/utils.js';
import {
  type BookMessage,
  type ChunkMessage,
  listParts,
  MAX_CHUNK_BYTES,
  type PhoneMessage,
  splitIntoChunks,
  type WatchMessage,
  type WatchReceiver,
} from '@reader/protocol';

/**
 * Feeds messages in the Apple Watch form, where each header is followed by the chunks of all its
 * parts, to a receiver that expects only the parts that its `resumeState` lists.
 */
export async function feedCompleteGroups(receiver: WatchReceiver, messages: PhoneMessage[]) {
  const chunks = messages.filter((message) => message.type === 'chunk');
  for (const message of messages) {
    if (message.type === 'book') {
      const groupChunks = chunks.filter(({ requestId }) => requestId === message.requestId);
      await feedGroup(receiver, message, groupChunks);
    } else if (message.type !== 'chunk') {
      await receiver.handleMessage(message);
    }
  }
}

/** Returns the messages that the receiver emits while it handles `messages`. */
export async function collectReplies(receiver: WatchReceiver, ...messages: unknown[]) {
  const replies: WatchMessage[] = [];
  const removeListener = receiver.addMessageListener((reply) => replies.push(reply));
  for (const message of messages) await receiver.handleMessage(message);
  removeListener();
  return replies;
}

async function feedGroup(receiver: WatchReceiver, header: BookMessage, chunks: ChunkMessage[]) {
  const replies = await collectReplies(receiver, header);
  const resumeState = replies.find((reply) => reply.type === 'resumeState');
  if (!resumeState) return;

  const bytes = concatBytes(...chunks.map(({ data }) => data));
  let endIndex = 0;
  const payloads = listParts(header).map(({ len }) => {
    endIndex += len;
    return bytes.subarray(endIndex - len, endIndex);
  });
  const options = { requestId: header.requestId, chunkSizeBytes: MAX_CHUNK_BYTES, resumeState };
  for (const chunk of splitIntoChunks({ index: 0, header, payloads }, options)) {
    const chunkReplies = await collectReplies(receiver, chunk);
    if (chunkReplies.some(({ type }) => type === 'error')) return;
  }
}
