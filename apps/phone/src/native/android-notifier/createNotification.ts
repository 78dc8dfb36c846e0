import { escape as escapeHtml } from 'es-toolkit';
import { AndroidForegroundServiceType, type Notification } from 'react-native-notify-kit';
import type { TransferNotice } from '../../services/TransferNotifier';
import { lightColors } from '../../ui/tokens';

export const CHANNEL_ID = 'transfers';
export const NOTIFICATION_ID = 'transfer-progress';
export const CANCEL_ACTION_ID = 'cancel';

export function createNotification(
  notice: TransferNotice,
  asForegroundService: boolean,
): Notification {
  const cancelAction = { title: notice.cancelLabel, pressAction: { id: CANCEL_ACTION_ID } };
  return {
    id: NOTIFICATION_ID,
    // The library parses these fields as HTML.
    title: escapeHtml(notice.bookTitle),
    subtitle: escapeHtml(notice.watchName),
    body: escapeHtml(notice.statusText),
    data: { transferId: notice.transferId },
    android: {
      channelId: CHANNEL_ID,
      asForegroundService,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
      // Without the service, the notification can outlive the process and its transfer queue.
      ongoing: asForegroundService,
      actions: asForegroundService ? [cancelAction] : [],
      autoCancel: false,
      onlyAlertOnce: true,
      smallIcon: 'notification_icon',
      color: lightColors.accent,
      progress: { max: 100, current: Math.floor(notice.fraction * 100) },
      pressAction: { id: 'default' },
    },
  };
}
