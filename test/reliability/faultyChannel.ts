import type { PhoneMessage, WatchMessage } from '@reader/protocol';
import type { Channel } from '../fakes/transfer/MemoryLink';

/** Longer than the reply timeout and the confirm timeout. */
const MAX_DELAY_MS = 70_000;

export const DAMAGED_TITLE = 'Damaged';

/** The probability of each fault for one message. */
export interface FaultRates {
  loss: number;
  duplication: number;
  delay: number;
  corruption: number;
}

export function createFaultyChannel<Message>(
  rates: FaultRates,
  getRandom: () => number,
  corruptMessage: (message: Message, fraction: number) => Message,
): Channel<Message> {
  return (message, deliver) => {
    const copyCount = getRandom() < rates.duplication ? 2 : 1;
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
      if (getRandom() < rates.loss) continue;
      const copy = getRandom() < rates.corruption ? corruptMessage(message, getRandom()) : message;
      const delayMs = getRandom() < rates.delay ? MAX_DELAY_MS ** getRandom() : 10;
      setTimeout(() => {
        deliver(copy);
        // This duplicate arrives while the original is still being processed.
        if (getRandom() < rates.duplication) deliver(copy);
      }, delayMs);
    }
  };
}

/** `fraction` selects what is damaged. */
export function corruptPhoneMessage(message: PhoneMessage, fraction: number): PhoneMessage {
  if (message.type === 'chunk') {
    const damagedIndex = Math.floor(fraction * message.data.length);
    if (fraction < 0.2) return { ...message, data: message.data.slice(0, damagedIndex) };
    const data = message.data.map((byte, index) => (index === damagedIndex ? byte ^ 1 : byte));
    return { ...message, data };
  }
  if (message.type === 'book') {
    if (fraction < 0.3) return { ...message, bookId: '../damaged' };
    const damage = fraction < 0.6 ? { title: DAMAGED_TITLE } : { endOffset: 1 };
    return { ...message, chapters: message.chapters.map((chapter) => ({ ...chapter, ...damage })) };
  }
  return message;
}

export function corruptWatchMessage(message: WatchMessage, fraction: number): WatchMessage {
  if (message.type === 'saved') return { ...message, hash: '0'.repeat(64) };
  if (message.type === 'ack') return { ...message, seq: message.seq + 1 };
  if (message.type !== 'resumeState') return message;
  if (fraction < 0.3) return { ...message, missingPartIndexes: [] };
  if (fraction < 0.6) return { ...message, missingPartIndexes: [999] };
  return { ...message, partialByteCount: message.partialByteCount + 1 };
}
