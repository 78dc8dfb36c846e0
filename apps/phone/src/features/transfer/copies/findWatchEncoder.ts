import type { PayloadEncoder } from '@reader/protocol';
import { attempt } from 'es-toolkit';
import type { Database } from '../../../storage/Database';
import { getTransport, type WatchTransport } from '../../../transports/WatchTransport';

/** Returns null until the reader has answered, and for a reader that its transport rejects. */
export function findWatchEncoder(
  database: Database,
  transports: readonly WatchTransport[],
  watchId: string,
): PayloadEncoder | null {
  const { family, info } = database.watches.getRow(watchId);
  if (!info) return null;
  const { readingPrefs } = database.settings.getValue();
  const transport = getTransport(transports, family);
  const [, encoder] = attempt(() => transport.createPayloadEncoder(info, readingPrefs));
  return encoder;
}
