import type { WatchMessage } from '@reader/protocol';
import { noop } from 'es-toolkit';
import { convertFromJson, convertToJson } from '../interpreter/json';
import { createScope, type Scope } from '../interpreter/Scope';
import type { Value } from '../interpreter/values';
import type { EventLoop } from './EventLoop';
import { CLASS_WITHOUT_INSTANCES } from './lang';

const MAX_TRANSMISSION_COUNT = 3;
const MAX_MESSAGE_BYTES = 16_000;

function checkMessageSize(message: unknown) {
  const byteCount = Buffer.byteLength(JSON.stringify(message));
  if (byteCount > MAX_MESSAGE_BYTES) throw new RangeError(`The message has ${byteCount} bytes`);
}

/** `Toybox.Communications`. Its mailbox outlives a restart of the reader. */
export class FakeCommunications {
  onTransmit: (message: WatchMessage) => void = noop;
  /** The number of upcoming transmissions that end in `onError`. */
  failingTransmissionCount = 0;
  transmissionDurationMs = 10;
  private readonly mailbox: Scope[] = [];
  private registration: { eventLoop: EventLoop; method: Scope } | null = null;

  receiveMessage(message: unknown) {
    checkMessageSize(message);
    const phoneAppMessage = createScope({ data: convertFromJson(message) });
    if (!this.registration?.eventLoop.isRunning) {
      this.mailbox.push(phoneAppMessage);
      return;
    }
    const { eventLoop, method } = this.registration;
    eventLoop.watchdog.runCallback(() => method.callMember('invoke', phoneAppMessage));
  }

  createModule(eventLoop: EventLoop) {
    let transmissionCount = 0;
    return createScope({
      ConnectionListener: CLASS_WITHOUT_INSTANCES,
      registerForPhoneAppMessages: (method: Scope) => {
        this.registration = { eventLoop, method };
        for (const message of this.mailbox.splice(0)) method.callMember('invoke', message);
      },
      transmit: (content: Value, _options: null, listener: Scope) => {
        const message = convertToJson(content) as WatchMessage;
        checkMessageSize(message);
        transmissionCount++;
        if (transmissionCount > MAX_TRANSMISSION_COUNT) throw new Error('Transmit queue is full');
        eventLoop.scheduleCallback(this.transmissionDurationMs, () => {
          transmissionCount--;
          this.finishTransmission(message, listener);
        });
      },
    });
  }

  private finishTransmission(message: WatchMessage, listener: Scope) {
    if (this.failingTransmissionCount > 0) {
      this.failingTransmissionCount--;
      listener.callMember('onError');
    } else {
      this.onTransmit(message);
      listener.callMember('onComplete');
    }
  }
}
