import type { BookMessage, LinkKind, WatchInfoMessage } from '../messages';

/** Converts the text of one part to the payload format of a watch. */
export interface PayloadEncoder {
  /** Identifies the page layout that the payloads depend on; null for plain text. */
  layoutKey: string | null;
  maxPartCharCount: number;
  encodePart(text: string): Uint8Array;
}

export interface TransferGroup {
  /** Zero-based index within one `readGroups` call. Across calls, `header.hash` identifies it. */
  index: number;
  header: Omit<BookMessage, 'requestId'>;
  /** One payload for each part of `header.chapters`, in order. */
  payloads: Uint8Array[];
}

/** Payload bytes of one group. Both counts include the bytes that the watch already had. */
export interface GroupProgress {
  groupIndex: number;
  sentByteCount: number;
  ackedByteCount: number;
}

/** One attempt to deliver the unconfirmed groups of a transfer. */
export interface Delivery {
  transferId: string;
  /** Stops the local work. Cancellation is reported to the watch separately. */
  signal: AbortSignal;
  /**
   * Returns the unconfirmed groups in order and builds each on demand. Throws a `TransferError`
   * when `watchInfo` shows another protocol version or insufficient free space.
   */
  readGroups(watchInfo: WatchInfoMessage): AsyncIterable<TransferGroup>;
  /** The user can change the chunk size during the delivery. */
  getChunkSizeBytes(): number;
  /** The wearer must open the reader before data can move. */
  onWaitingForReader(): void;
  /** Data starts to move over `link`. Called again after a change of link. */
  onStart(link: LinkKind): void;
  onProgress(progress: GroupProgress): void;
}
