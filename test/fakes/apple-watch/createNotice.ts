import type { TransferNotice } from '@reader/phone/src/services/TransferNotifier';

export function createNotice(overrides: Partial<TransferNotice> = {}): TransferNotice {
  return {
    transferId: 't1',
    bookId: 'b1',
    family: 'phoneMaker',
    state: 'sending',
    fraction: 0.5,
    bookTitle: 'Moby-Dick',
    watchName: 'Apple Watch',
    statusText: 'Sending chapter 2 of 3',
    staleText: 'Open the app to see the progress',
    cancelLabel: 'Cancel',
    channelName: 'Transfers',
    ...overrides,
  };
}
