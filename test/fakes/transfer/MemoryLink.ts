import type {
  FlowControl,
  PhoneMessage,
  WatchLink,
  WatchMessage,
  WatchReceiver,
} from '@reader/protocol';
import { EventEmitter } from 'eventemitter3';

/** One direction of a link. It can call `deliver` late, repeatedly, or never. */
export type Channel<Message> = (message: Message, deliver: (message: Message) => void) => void;

export interface MemoryLinkOptions {
  flowControl?: FlowControl;
  /** An exception from it rejects `sendMessage`. */
  toWatch?: Channel<PhoneMessage>;
  toPhone?: Channel<WatchMessage>;
}

export const LATENCY_MS = 10;
export const REPLY_TIMEOUT_MS = 5_000;

export function deliverAfterLatency<Message>(
  message: Message,
  deliver: (message: Message) => void,
) {
  setTimeout(() => deliver(message), LATENCY_MS);
}

/** Returns a channel that loses the first `maxCount` messages that satisfy `predicate`. */
export function dropMessages<Message>(
  predicate: (message: Message) => boolean,
  maxCount = Infinity,
): Channel<Message> {
  let droppedCount = 0;
  return (message, deliver) => {
    if (droppedCount < maxCount && predicate(message)) droppedCount++;
    else deliverAfterLatency(message, deliver);
  };
}

/** Connects a sender to a real receiver. It follows later changes of `options`. */
export class MemoryLink implements WatchLink {
  readonly kind = 'ble';
  readonly sentMessages: PhoneMessage[] = [];

  private readonly events = new EventEmitter<{ message: [WatchMessage]; close: [] }>();
  private isOpen = true;

  constructor(
    private readonly receiver: Pick<WatchReceiver, 'handleMessage' | 'addMessageListener'>,
    private readonly options: MemoryLinkOptions = {},
  ) {
    const removeListener = receiver.addMessageListener((reply) => {
      const { toPhone = deliverAfterLatency } = options;
      toPhone(reply, (message) => {
        if (this.isOpen) this.events.emit('message', message);
      });
    });
    this.events.once('close', removeListener);
  }

  get flowControl(): FlowControl {
    return (
      this.options.flowControl ?? { windowBytes: 32_768, getTimeoutMs: () => REPLY_TIMEOUT_MS }
    );
  }

  async sendMessage(sentMessage: PhoneMessage) {
    if (!this.isOpen) throw new Error('The link is closed');
    this.sentMessages.push(sentMessage);
    const { toWatch = deliverAfterLatency } = this.options;
    toWatch(sentMessage, (message) => {
      if (this.isOpen) void this.receiver.handleMessage(message);
    });
  }

  addMessageListener(listener: (message: WatchMessage) => void) {
    this.events.on('message', listener);
    return () => this.events.off('message', listener);
  }

  addCloseListener(listener: () => void) {
    this.events.on('close', listener);
    return () => this.events.off('close', listener);
  }

  closeLink() {
    this.isOpen = false;
    this.events.emit('close');
  }
}

export function filterMessages<Message extends { type: string }, Type extends Message['type']>(
  messages: readonly Message[],
  type: Type,
) {
  return messages.filter(
    (message): message is Extract<Message, { type: Type }> => message.type === type,
  );
}
