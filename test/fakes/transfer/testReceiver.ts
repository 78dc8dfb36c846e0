import {
  openWatchReceiver,
  splitIntoChunks,
  type TransferGroup,
  type WatchLibrary,
  type WatchReceiver,
  type WatchReceiverOptions,
} from '@reader/protocol';
import { MemoryFileStore } from '../MemoryFileStore';
import { softwareCryptoProvider } from '../softwareCryptoProvider';
import { feedCompleteGroups } from './feedCompleteGroups';

export function openTestReceiver(options: Partial<WatchReceiverOptions> = {}) {
  return openWatchReceiver({
    fileStore: new MemoryFileStore(),
    cryptoProvider: softwareCryptoProvider,
    screen: { shape: 'round', width: 227, height: 227 },
    ...options,
  });
}

/** Returns the header and the chunks of all parts of `group`. */
export function createRequest(group: TransferGroup, requestId = 'r1', chunkSizeBytes = 256) {
  return {
    header: { ...group.header, requestId },
    chunks: splitIntoChunks(group, { requestId, chunkSizeBytes }),
  };
}

let requestCount = 0;

/** Stores `groups` on the watch without a link. */
export async function storeGroups(receiver: WatchReceiver, groups: TransferGroup[]) {
  for (const group of groups) {
    const { header, chunks } = createRequest(group, `direct${requestCount++}`, 8_192);
    await feedCompleteGroups(receiver, [header, ...chunks]);
  }
}

/** Concatenates all text of the book that the watch holds. */
export async function readStoredText(library: WatchLibrary, bookId = 'b1') {
  const book = library.findBook(bookId);
  let text = '';
  for (const range of book?.storedRanges ?? []) {
    let offset = range.startOffset;
    while (offset < range.endOffset) {
      const part = await library.readPart(bookId, offset);
      if (!part) throw new Error(`storedRanges includes offset ${offset}, which has no part`);
      text += part.text;
      offset = part.endOffset;
    }
  }
  return text;
}
