import type { Unsubscribe } from '@reader/platform';
import { noop } from 'es-toolkit';
import type { PhoneMessage, WatchMessage } from '../../messages';
import { startActiveTimer } from '../startActiveTimer';
import { TransferError } from '../TransferError';
import type { WatchLink } from '../WatchLink';

export const MAX_RETRY_COUNT = 3;
const FAILED_SEND_DELAY_MS = 1_000;

/** Turns the events of a link into replies that the sender awaits one at a time. */
export class LinkChannel {
  /** True when the link has rejected a message since the latest `sendMessage` call. */
  hasSendFailed = false;

  private readonly replies: WatchMessage[] = [];
  private readonly subscriptions: Unsubscribe[];
  private closeError: TransferError | null = null;
  private endWait = noop;

  constructor(
    readonly link: WatchLink,
    signal: AbortSignal,
  ) {
    const handleClose = (): void => this.closeChannel(new TransferError('connectionLost'));
    signal.addEventListener('abort', handleClose);
    this.subscriptions = [
      () => signal.removeEventListener('abort', handleClose),
      link.addCloseListener(handleClose),
      link.addMessageListener((message) => {
        this.replies.push(message);
        this.endWait();
      }),
    ];
    if (signal.aborted) handleClose();
  }

  /** It does not await the link, whose completion callback can be lost. */
  sendMessage(message: PhoneMessage): void {
    this.throwIfClosed();
    this.hasSendFailed = false;
    this.link.sendMessage(message).catch((error: unknown) => this.handleSendError(error));
  }

  /** Resolves with null when the messages in flight need a retry. */
  async receiveReply(inFlightByteCount: number): Promise<WatchMessage | null> {
    const timeoutMs = this.link.flowControl.getTimeoutMs(inFlightByteCount);
    if (!this.hasSendFailed) await this.waitForEvent(timeoutMs);
    if (this.hasSendFailed) await this.waitForEvent(FAILED_SEND_DELAY_MS);
    this.throwIfClosed();
    return this.replies.shift() ?? null;
  }

  removeListeners(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private async waitForEvent(timeoutMs: number): Promise<void> {
    if (this.replies.length > 0 || this.closeError) return;
    await new Promise<void>((resolve) => {
      const cancelTimer = startActiveTimer(timeoutMs, resolve);
      this.endWait = () => {
        cancelTimer();
        resolve();
      };
    });
  }

  private handleSendError(error: unknown): void {
    if (error instanceof TransferError && error.code !== 'connectionLost') {
      this.closeChannel(error);
    } else if (!this.hasSendFailed) {
      this.hasSendFailed = true;
      this.endWait();
    }
  }

  private closeChannel(error: TransferError): void {
    this.closeError ??= error;
    this.endWait();
  }

  private throwIfClosed(): void {
    if (this.closeError) throw this.closeError;
  }
}
