import type { Unsubscribe } from '@reader/platform';
import type { WatchFamily } from '@reader/protocol';

/** A transfer as it appears outside the app. All text is localized. */
export interface TransferNotice {
  transferId: string;
  bookId: string;
  family: WatchFamily;
  state: 'queued' | 'sending' | 'awaitingConfirm' | 'saved' | 'failed' | 'cancelled';
  /** Acknowledged fraction in [0, 1]. */
  fraction: number;
  bookTitle: string;
  watchName: string;
  statusText: string;
  /** Replaces `statusText` when the app is suspended and cannot update the notice. */
  staleText: string;
  cancelLabel: string;
  /** The name of the notification category in the system settings. */
  channelName: string;
}

/** The Live Activity on iOS and the ongoing notification on Android. */
export interface TransferNotifier {
  /** Starts or updates the notice of an unfinished transfer. */
  showNotice(notice: TransferNotice): Promise<void>;
  /** Ends the notice with its final state: `saved`, `failed` or `cancelled`. */
  endNotice(notice: TransferNotice): Promise<void>;
  /** Ends the notices that an earlier process left. Called once at launch. */
  endOrphanedNotices(): Promise<void>;
  addCancelListener(listener: (transferId: string) => void): Unsubscribe;
}
