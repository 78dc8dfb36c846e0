import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { MAX_PART_CHAR_COUNT, type PayloadEncoder, PROTOCOL_VERSION } from '@reader/protocol';
import type { Watch } from '../../../storage/rows/watch';
import { getTransport } from '../../../transports/WatchTransport';
import { findWatchEncoder } from '../copies/findWatchEncoder';
import { planDelivery } from './planDelivery';
import type { Selection } from './selection';
import type { TransferContext } from './TransferContext';
import type { TransferEstimate } from './TransferQueue';

/** The wearer can free space while the phone is away, so an older figure refuses no Send. */
const FREE_BYTES_MAX_AGE_MS = 5 * 60_000;

/** Stands for the payload format until the reader has answered once. */
const uncompressedEncoder: PayloadEncoder = {
  layoutKey: null,
  maxPartCharCount: MAX_PART_CHAR_COUNT,
  encodePart: (text) => utf8fromStringLoose(text),
};

/** Estimates from the last `watchInfo`, without contacting the watch. */
export async function estimateSelection(
  context: TransferContext,
  selection: Selection,
): Promise<TransferEstimate> {
  const { database, transports } = context;
  const watch = database.watches.getRow(selection.watchId);
  const encoder = findWatchEncoder(database, transports, watch.id) ?? uncompressedEncoder;
  const plan = await planDelivery(context, selection, encoder, getKnownFreeBytes(watch));
  const transport = getTransport(transports, watch.family);
  return {
    payloadBytes: plan.pendingBytes,
    seconds: transport.estimateSeconds(watch.deviceId, plan.pendingBytes, watch.chunkSizeBytes),
    fittingChapterCount: plan.fittingChapterCount,
  };
}

function getKnownFreeBytes({ info, infoReceivedAt }: Watch): number {
  if (info?.protocolVersion !== PROTOCOL_VERSION || infoReceivedAt === null) return Infinity;
  const isRecent = Date.now() - Date.parse(infoReceivedAt) < FREE_BYTES_MAX_AGE_MS;
  return isRecent ? info.freeBytes : Infinity;
}
