import type { ReadableStore } from '@reader/platform';
import type { LinkKind } from '@reader/protocol';

export interface TransferRequest {
  watchId: string;
  bookId: string;
  chapterIds: readonly string[];
}

export interface TransferEstimate {
  /** Payload bytes of the selected chapters that the watch lacks. */
  payloadBytes: number;
  seconds: number;
  /** How many of the selected chapters fit into the watch's last reported free space. */
  fittingChapterCount: number;
}

export type SendResult =
  | { status: 'queued'; transferId: string }
  | { status: 'paywall' }
  | { status: 'storageFull'; fittingChapterCount: number };

/** The live figures of an unfinished transfer. */
export interface TransferProgress {
  /** An estimate until the last group is built. */
  bytesTotal: number;
  bytesSent: number;
  bytesAcked: number;
  /** Acknowledged fraction of the transfer, in [0, 1]. It never falls within one attempt. */
  fraction: number;
  ackedChapterCount: number;
  /** Acknowledged fraction of the chapter after those. */
  chapterFraction: number;
  /** Zero-based index of the group in transit. */
  groupIndex: number;
  groupCount: number;
  secondsLeft: number | null;
  link: LinkKind | null;
  isWaitingForReader: boolean;
}

/** Runs one transfer at a time for each watch, first in first out. */
export interface TransferQueue {
  /** Keyed by transfer id. The `transfers` table has the state and the final figures. */
  readonly progress: ReadableStore<Partial<Record<string, TransferProgress>>>;
  /** True when the tier is free and the free sync is used or reserved by an unfinished transfer. */
  isPaywallRequired(): boolean;
  estimateTransfer(request: TransferRequest): Promise<TransferEstimate>;
  enqueueTransfer(request: TransferRequest): Promise<SendResult>;
  retryTransfer(transferId: string): Promise<SendResult>;
  cancelTransfer(transferId: string): Promise<void>;
  /** Starts every unfinished transfer that can run, and resolves when these attempts end. */
  resumeTransfers(): Promise<void>;
  /** Returns the chapters as they were at Send, in transfer order. */
  loadTransferChapters(transferId: string): Promise<{ id: string; title: string }[]>;
}
