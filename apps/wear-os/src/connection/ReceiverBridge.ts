import type { Unsubscribe } from '@reader/platform';
import type { Session, WatchReceiver, WearLinkKind } from '@reader/protocol';
import { noop } from 'es-toolkit';

/** Connects the receiver to the paired phone's latest session. */
export class ReceiverBridge {
  private session: Session | null = null;
  private readonly removeMessageListener: Unsubscribe;

  constructor(
    private readonly receiver: WatchReceiver,
    private readonly onLinkChange: (link: WearLinkKind | null) => void,
  ) {
    this.removeMessageListener = receiver.addMessageListener((message) => {
      // A failed send ends the session, and the next `hello` or header recovers the message.
      this.session?.sendMessage(message).catch(noop);
    });
  }

  /** Replaces the current session, and resolves when `session` ends. */
  async serveSession(session: Session): Promise<void> {
    this.replaceSession(session);
    await session.receiveMessages((message) => {
      if (this.session === session) void this.receiver.handleMessage(message);
    });
    if (this.session === session) this.closeSession();
  }

  closeSession(): void {
    this.replaceSession(null);
  }

  stopBridge(): void {
    this.removeMessageListener();
    this.closeSession();
  }

  private replaceSession(session: Session | null): void {
    this.session?.closeSession();
    this.session = session;
    this.onLinkChange(session?.kind ?? null);
  }
}
