import { debounce, limitAsync, once } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import { requireNativeModule } from 'expo';
import { AppState } from 'react-native';
import notifee, { AndroidImportance, type Event, EventType } from 'react-native-notify-kit';
import type { TransferNotice, TransferNotifier } from '../../services/TransferNotifier';
import {
  CANCEL_ACTION_ID,
  CHANNEL_ID,
  createNotification,
  NOTIFICATION_ID,
} from './createNotification';

/** The service keeps searching for an absent watch, which costs battery. */
const QUEUED_TIMEOUT_MS = 15 * 60_000;

/** modules/wake-lock */
interface WakeLockModule {
  /** The lock expires 10 minutes after the last call. */
  setHeld(isHeld: boolean): void;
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

  // The transfer stays queued. The background task or the next launch resumes it.
  const removeAfterTimeout = debounce(
    () => void removeNotification().catch(console.warn),
    QUEUED_TIMEOUT_MS,
  );

  const updateNotification = limitAsync(async (): Promise<void> => {
    const activeNotices = [...notices.values()];
    const runningNotice = activeNotices.find(({ state }) => state !== 'queued');
    wakeLock.setHeld(runningNotice !== undefined);
    const notice = runningNotice ?? activeNotices[0];
    removeAfterTimeout.cancel();
    if (!notice) return removeNotification();
    if (!runningNotice) removeAfterTimeout();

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
