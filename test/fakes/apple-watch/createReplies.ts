import type { ErrorMessage } from '@reader/protocol';
import { decodeTransferFile } from './decodeTransferFile';

export function listHeaders(transferFile: string) {
  return decodeTransferFile(transferFile).filter((message) => message.type === 'book');
}

/** Returns one `saved` line for each group in `transferFiles`. */
export function createSavedReplies(transferFiles: string[]) {
  return transferFiles
    .flatMap(listHeaders)
    .map(({ transferId, bookId, hash }, index) =>
      JSON.stringify({ type: 'saved', transferId, bookId, hash, stateVersion: index + 1 }),
    );
}

/** Returns one `error` line for each group in `transferFiles`. */
export function createErrorReplies(transferFiles: string[], code: ErrorMessage['code']) {
  return transferFiles
    .flatMap(listHeaders)
    .map(({ requestId }) => JSON.stringify({ type: 'error', requestId, code }));
}
