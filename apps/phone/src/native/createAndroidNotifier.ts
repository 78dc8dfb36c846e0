import { escape as escapeHtml, limitAsync, once } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import { requireNativeModule } from 'expo';
import { AppState } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';
import type { TransferNotice, TransferNotifier } from '../services/TransferNotifier';
import { lightColors } from '../ui/tokens';

const CHANNEL_ID = 'transfers';
const NOTIFICATION_ID = 'transfer-progress';
const CANCEL_ACTION_ID = 'cancel';

/** modules/wake-lock */
interface WakeLockModule {
  /** The lock expires 10 minutes after the last call. */
  setHeld(isHeld: boolean): void;
}

function createNotification(notice: TransferNotice, asForegroundService: boolean): Notification {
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

/** An app has one foreground service, so one notification shows the oldest running transfer. */
export function createAndroidNotifier(): TransferNotifier {
  const wakeLock = requireNativeModule<WakeLockModule>('WakeLock');
  const events = new EventEmitter<{ cancel: [transferId: string]; stopService: [] }>();
  const notices = new Map<string, TransferNotice>();
  let isServiceRunning = false;

  // The service also runs when the user denies the permission, so nothing waits for the answer.
  const requestPermission = once(() => void notifee.requestPermission().catch(console.warn));

  async function removeNotification(): Promise<void> {
    if (isServiceRunning) {
      isServiceRunning = false;
      events.emit('stopService');
      await notifee.stopForegroundService();
    }
    await notifee.cancelNotification(NOTIFICATION_ID);
  }

  const updateNotification = limitAsync(async (): Promise<void> => {
    const activeNotices = [...notices.values()];
    const runningNotice = activeNotices.find(({ state }) => state !== 'queued');
    wakeLock.setHeld(runningNotice !== undefined);
    const notice = runningNotice ?? activeNotices[0];
    if (!notice) return removeNotification();

    const importance = AndroidImportance.LOW;
    await notifee.createChannel({ id: CHANNEL_ID, name: notice.channelName, importance });
    // From Android 12, only an app in the foreground can start the service.
    const isForeground = AppState.currentState === 'active';
    const asForegroundService = isServiceRunning || isForeground;
    await notifee.displayNotification(createNotification(notice, asForegroundService));
    isServiceRunning = asForegroundService;
    if (isForeground) requestPermission();
  }, 1);

  function handleEvent({ type, detail }: Event): void {
    const transferId = detail.notification?.data?.transferId;
    const isCancel = type === EventType.ACTION_PRESS && detail.pressAction?.id === CANCEL_ACTION_ID;
    if (isCancel && typeof transferId === 'string') events.emit('cancel', transferId);
  }

  // JavaScript timers run in the background for as long as this task is pending.
  notifee.registerForegroundService(async () => {
    // A transfer that fails at once can end before the task starts.
    if (notices.size > 0) await new Promise<void>((resolve) => events.once('stopService', resolve));
  });
  // This starts the service for a transfer that was restored in the background, and shows a
  // notification that the user has just permitted.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && notices.size > 0) updateNotification().catch(console.warn);
  });
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    showNotice(notice) {
      notices.set(notice.transferId, notice);
      return updateNotification();
    },
    endNotice({ transferId }) {
      notices.delete(transferId);
      return updateNotification();
    },
    endOrphanedNotices: removeNotification,
    addCancelListener(listener) {
      events.on('cancel', listener);
      return () => events.off('cancel', listener);
    },
  };
}
