import type { ReadableStore, Unsubscribe } from '@reader/platform';
import type { WatchMessage } from '../messages';
import type { WatchLibrary } from './WatchLibrary';

export interface IncomingTransfer {
  bookId: string;
  title: string;
  chapterTitle: string;
  /** Received fraction of the whole delivery, in [0, 1]. */
  fraction: number;
}

/** The watch's side of the protocol, independent of the link. */
export interface WatchReceiver {
  readonly deviceId: string;
  readonly library: WatchLibrary;
  readonly state: ReadableStore<{ incoming: IncomingTransfer | null }>;
  /** Validates and processes messages in call order. Failures become `error` messages. */
  handleMessage(message: unknown): Promise<void>;
  /** The listener receives every message for the phone. */
  addMessageListener(listener: (message: WatchMessage) => void): Unsubscribe;
  /** Emits `bookState`. The reader calls it when it closes a book. */
  reportBookState(bookId: string): void;
  /** Clears the receiver's timers. */
  stopReceiver(): void;
}
