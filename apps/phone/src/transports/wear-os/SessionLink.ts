import type { Unsubscribe } from '@reader/platform';
import {
  type FlowControl,
  parseWatchMessage,
  type PhoneMessage,
  type Session,
  type WatchLink,
  type WatchMessage,
  type WearLinkKind,
} from '@reader/protocol';
import { EventEmitter } from 'eventemitter3';
import { getFlowControl } from './linkProfiles';

/** Presents a session as the link that the chunk sender uses. */
export class SessionLink implements WatchLink {
  readonly kind: WearLinkKind;
  readonly flowControl: FlowControl;
  private readonly events = new EventEmitter<{ message: [WatchMessage]; close: [] }>();

  constructor(private readonly session: Session) {
    this.kind = session.kind;
    this.flowControl = getFlowControl(session.kind);
  }

  get isClosed(): boolean {
    return this.session.isClosed;
  }

  /** Emits the watch's messages, and resolves when the session ends. */
  async runLink(): Promise<void> {
    await this.session.receiveMessages((rawMessage) => {
      const message = parseWatchMessage(rawMessage);
      if (message) this.events.emit('message', message);
    });
    this.events.emit('close');
  }

  sendMessage(message: PhoneMessage): Promise<void> {
    return this.session.sendMessage(message);
  }

  addMessageListener(listener: (message: WatchMessage) => void): Unsubscribe {
    this.events.on('message', listener);
    return () => this.events.off('message', listener);
  }

  addCloseListener(listener: () => void): Unsubscribe {
    this.events.on('close', listener);
    return () => this.events.off('close', listener);
  }

  closeLink(): void {
    this.session.closeSession();
  }
}
