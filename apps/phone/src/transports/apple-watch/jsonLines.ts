import { toBase64 } from '@exodus/bytes/base64.js';
import {
  HELLO_MESSAGE,
  parseWatchMessage,
  splitIntoChunks,
  type TransferGroup,
  type WatchMessage,
} from '@reader/protocol';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

const requestSchema = z.object({ requestId: z.string(), hash: z.string() });
/** One transmission of the group that has this `hash`. */
export type GroupRequest = z.infer<typeof requestSchema>;

/** Returns the group's `book` line and its `chunk` lines. */
export function encodeGroup(
  group: TransferGroup,
  requestId: string,
  chunkSizeBytes: number,
): string {
  const chunkLines = splitIntoChunks(group, { requestId, chunkSizeBytes }).map((chunk) =>
    JSON.stringify({ ...chunk, data: toBase64(chunk.data) }),
  );
  return [JSON.stringify({ ...group.header, requestId }), ...chunkLines].join('\n');
}

/** Every file starts with `hello`, because files can arrive in any order. */
export function encodeTransferFile(encodedGroups: readonly string[]): string {
  return [JSON.stringify(HELLO_MESSAGE), ...encodedGroups].join('\n');
}

export function listGroupRequests(transferFile: string): GroupRequest[] {
  return parseJsonLines(transferFile).flatMap((line) => requestSchema.safeParse(line).data ?? []);
}

/** Omits invalid lines. */
export function parseWatchMessages(jsonLines: string): WatchMessage[] {
  return parseJsonLines(jsonLines).flatMap((line) => parseWatchMessage(line) ?? []);
}

/** A malformed line becomes null. */
function parseJsonLines(jsonLines: string): unknown[] {
  return jsonLines.split('\n').map((line) => {
    const [, value] = attempt((): unknown => JSON.parse(line));
    return value;
  });
}
