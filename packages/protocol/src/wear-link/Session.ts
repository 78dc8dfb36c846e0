import { isPlainObject, noop, withTimeout } from 'es-toolkit';
import type { FrameChannel } from './FrameChannel';
import type { WearLinkKind } from './links';
import type { LinkMessage } from './messageCodec';

/** Over Bluetooth LE, a heartbeat can wait behind a chunk that takes many seconds. */
const IDLE_TIMEOUTS_MS: Record<WearLinkKind, number> = { wifi: 9_000, ble: 45_000 };
const HEARTBEATS_PER_TIMEOUT = 3;
const HEARTBEAT = { type: 'heartbeat' };

/**
 * An authenticated, encrypted connection. Both sides send heartbeats, because neither TCP nor
 * GATT reports a peer whose app the system has suspended.
 */
export class Session {
  constructor(
    readonly kind: WearLinkKind,
    private readonly channel: FrameChannel,
  ) {}

  get isClosed(): boolean {
    return this.channel.isClosed;
  }

  sendMessage(message: LinkMessage): Promise<void> {
    return this.channel.sendMessage(message);
  }

  /**
   * Passes each message to `listener`, unvalidated. Resolves with the cause when the session ends:
   * a closed stream, an invalid frame or the idle timeout.
   */
  async receiveMessages(listener: (message: unknown) => void): Promise<unknown> {
    const idleTimeoutMs = IDLE_TIMEOUTS_MS[this.kind];
    const heartbeatTimer = setInterval(() => {
      this.sendMessage(HEARTBEAT).catch(noop);
    }, idleTimeoutMs / HEARTBEATS_PER_TIMEOUT);
    try {
      for (;;) {
        const message = await withTimeout(() => this.channel.readMessage(), idleTimeoutMs);
        const isHeartbeat = isPlainObject(message) && message.type === HEARTBEAT.type;
        if (!isHeartbeat) listener(message);
      }
    } catch (cause) {
      return cause;
    } finally {
      clearInterval(heartbeatTimer);
      this.closeSession();
    }
  }

  closeSession(): void {
    this.channel.closeChannel();
  }
}
