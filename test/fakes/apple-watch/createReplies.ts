import type { BookStateMessage, ErrorMessage } from '@reader/protocol';
import { decodeTransferFile } from './decodeTransferFile';

export function listHeaders(transferFile: string) {
  return decodeTransferFile(transferFile).filter((message) => message.type === 'book');
}

/** Returns one `saved` line for each group in `transferFiles`. */
export function createSavedReplies(transferFiles: string[], firstStateVersion = 1) {
  return transferFiles.flatMap(listHeaders).map(({ transferId, bookId, hash }, index) =>
    JSON.stringify({
      type: 'saved',
      transferId,
      bookId,
      hash,
      stateVersion: firstStateVersion + index,
    }),
  );
}

/** Returns one `error` line for each group in `transferFiles`. */
export function createErrorReplies(transferFiles: string[], code: ErrorMessage['code']) {
  return transferFiles
    .flatMap(listHeaders)
    .map(({ requestId }) => JSON.stringify({ type: 'error', requestId, code }));
}

/** Returns the `bookState` line of a book that the wearer has not opened. */
export function createBookStateReply(
  fields: Pick<BookStateMessage, 'bookId' | 'stateVersion' | 'storedRanges'>,
) {
  return JSON.stringify({ type: 'bookState', readingOffset: 0, positionUpdatedAt: 0, ...fields });
}
