import type { Unsubscribe } from '@reader/platform';
import type { LinkKind, PhoneMessage, WatchMessage } from '../messages';

export interface FlowControl {
  /** Maximum unacknowledged payload bytes. With 0, exactly one message is in flight. */
  windowBytes: number;
  /** Returns the time allowed for the answer to a message of `byteCount` bytes. */
  getTimeoutMs(byteCount: number): number;
}

/** The phone's end of an open two-way connection to a watch. */
export interface WatchLink {
  kind: LinkKind;
  flowControl: FlowControl;
  /** The link carries `data` as a string, so chunks end at UTF-8 code point boundaries. */
  isTextOnly?: boolean;
  /**
   * Resolves when the link has accepted the message, which does not imply delivery. Calls can
   * overlap, and their messages leave in call order.
   */
  sendMessage(message: PhoneMessage): Promise<void>;
  /** Delivers validated messages only. */
  addMessageListener(listener: (message: WatchMessage) => void): Unsubscribe;
  addCloseListener(listener: () => void): Unsubscribe;
}
