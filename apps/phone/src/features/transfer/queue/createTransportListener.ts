import type { WatchFamily } from '@reader/protocol';
import { getWatchId } from '../../../storage/rows/watch';
import type { TransportListener } from '../../../transports/WatchTransport';
import { changeTransferState } from './changeTransferState';
import { confirmGroup } from './confirmGroup';
import type { TransferContext } from './TransferContext';

export function createTransportListener(
  context: TransferContext,
  family: WatchFamily,
): TransportListener {
  const { database, copyRecorder } = context;
  return {
    onWatchInfo(deviceId, message) {
      copyRecorder.recordWatchInfo(getWatchId(family, deviceId), message).catch(console.warn);
    },
    onBookState(deviceId, message) {
      copyRecorder.recordBookState(getWatchId(family, deviceId), message).catch(console.warn);
    },
    onSaved: (deviceId, message) => confirmGroup(context, getWatchId(family, deviceId), message),
    onTransferError(transferId, { code }) {
      changeTransferState(database, transferId, 'failed', code);
    },
  };
}
