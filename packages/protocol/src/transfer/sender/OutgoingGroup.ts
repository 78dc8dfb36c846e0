import { sumBy } from 'es-toolkit';
import type { BookMessage, ChunkMessage, ResumeStateMessage } from '../../messages';
import type { GroupProgress, TransferGroup } from '../Delivery';
import { type ChunkOptions, splitIntoChunks } from '../groups/splitIntoChunks';

const REQUEST_ID_RADIX = 36;
const REQUEST_ID_COUNT = REQUEST_ID_RADIX ** 6;

/** The sender's state for one group that the watch has not acknowledged completely. */
export class OutgoingGroup {
  /** Null until the header is sent. */
  requestId: string | null = null;
  /** Null until `resumeState` arrives. */
  chunkSizeBytes: number | null = null;
  /** How often the watch has answered with `error`. */
  errorCount = 0;

  private chunks: ChunkMessage[] = [];
  private sentChunkCount = 0;
  private ackedChunkCount = 0;

  constructor(readonly group: TransferGroup) {}

  get hasResumeState(): boolean {
    return this.chunkSizeBytes !== null;
  }

  get isAcknowledged(): boolean {
    return this.hasResumeState && this.ackedChunkCount === this.chunks.length;
  }

  get nextChunk(): ChunkMessage | undefined {
    return this.chunks[this.sentChunkCount];
  }

  get unsentByteCount(): number {
    return countDataBytes(this.chunks.slice(this.sentChunkCount));
  }

  get inFlightByteCount(): number {
    if (this.requestId !== null && !this.hasResumeState) {
      return JSON.stringify(this.group.header).length;
    }
    return countDataBytes(this.chunks.slice(this.ackedChunkCount, this.sentChunkCount));
  }

  get progress(): GroupProgress {
    const totalByteCount = sumBy(this.group.payloads, (payload) => payload.length);
    const sentByteCount = totalByteCount - this.unsentByteCount;
    const ackedByteCount = sentByteCount - this.inFlightByteCount;
    return { groupIndex: this.group.index, sentByteCount, ackedByteCount };
  }

  /** Returns the header with a new `requestId`, which need not be unpredictable. */
  startRequest(): BookMessage {
    this.requestId = Math.floor(Math.random() * REQUEST_ID_COUNT).toString(REQUEST_ID_RADIX);
    return { ...this.group.header, requestId: this.requestId };
  }

  /** The header is sent again, and the watch reports where to continue. */
  discardRequest(): void {
    this.requestId = null;
    this.chunkSizeBytes = null;
    this.chunks = [];
    this.sentChunkCount = 0;
    this.ackedChunkCount = 0;
  }

  /** Schedules the unanswered messages to be sent again. */
  rewindRequest(): void {
    if (this.hasResumeState) this.sentChunkCount = this.ackedChunkCount;
    else this.discardRequest();
  }

  markChunkSent(): void {
    this.sentChunkCount++;
  }

  /** Returns false for a duplicate, or for a message that names a part outside the group. */
  applyResumeState(
    resumeState: ResumeStateMessage,
    options: Pick<ChunkOptions, 'chunkSizeBytes' | 'isTextOnly'>,
  ): boolean {
    const { requestId, missingPartIndexes } = resumeState;
    const partCount = this.group.payloads.length;
    if (this.hasResumeState || missingPartIndexes.some((index) => index >= partCount)) return false;
    this.chunkSizeBytes = options.chunkSizeBytes;
    this.chunks = splitIntoChunks(this.group, { ...options, requestId, resumeState });
    return true;
  }

  /** Returns false when `seq` acknowledges nothing new. */
  applyAck(seq: number): boolean {
    if (seq < this.ackedChunkCount || seq >= this.chunks.length) return false;
    this.ackedChunkCount = seq + 1;
    this.sentChunkCount = Math.max(this.sentChunkCount, this.ackedChunkCount);
    return true;
  }
}

function countDataBytes(chunks: readonly ChunkMessage[]): number {
  return sumBy(chunks, ({ data }) => data.length);
}
