import { noop, remove, sumBy } from 'es-toolkit';
import type { ErrorMessage, WatchMessage } from '../../messages';
import type { Delivery, TransferGroup } from '../Delivery';
import { convertWatchError, TransferError } from '../TransferError';
import { type LinkChannel, MAX_RETRY_COUNT } from './LinkChannel';
import { OutgoingGroup } from './OutgoingGroup';

/** One group awaits its last `ack`, one sends chunks, and one awaits its `resumeState`. */
const MAX_OPEN_GROUP_COUNT = 3;

/** A go-back-N sliding window that spans groups, so that the link does not idle between them. */
export class GroupSender {
  private readonly openGroups: OutgoingGroup[] = [];
  private readonly groupIterator: AsyncIterator<TransferGroup>;
  private readonly windowBytes: number;
  /** The next group, which is built while the link is busy. Null after the last group. */
  private prefetchedGroup: Promise<IteratorResult<TransferGroup>> | null = null;
  private retryCount = 0;

  constructor(
    private readonly channel: LinkChannel,
    private readonly delivery: Delivery,
    groups: AsyncIterable<TransferGroup>,
  ) {
    this.groupIterator = groups[Symbol.asyncIterator]();
    this.windowBytes = channel.link.flowControl.windowBytes;
  }

  async sendAllGroups(): Promise<void> {
    this.prefetchGroup();
    while (this.prefetchedGroup || this.openGroups.length > 0) {
      if (this.prefetchedGroup && this.isNextHeaderDue()) {
        this.openGroup(await this.prefetchedGroup);
        continue;
      }
      this.fillWindow();
      const reply = await this.channel.receiveReply(this.countInFlightBytes());
      if (reply) this.handleReply(reply);
      else this.handleTimeout();
    }
  }

  private prefetchGroup(): void {
    this.prefetchedGroup = this.groupIterator.next();
    // sendAllGroups receives the rejection, unless it has already ended.
    this.prefetchedGroup.catch(noop);
  }

  /** A header precedes the last window of the previous group, which hides its round trip. */
  private isNextHeaderDue(): boolean {
    const lastGroup = this.openGroups.at(-1);
    if (!lastGroup) return true;
    return (
      this.openGroups.length < MAX_OPEN_GROUP_COUNT &&
      lastGroup.hasResumeState &&
      lastGroup.unsentByteCount < this.windowBytes
    );
  }

  private openGroup(result: IteratorResult<TransferGroup>): void {
    if (result.done) {
      this.prefetchedGroup = null;
      return;
    }
    const openGroup = new OutgoingGroup(result.value);
    this.openGroups.push(openGroup);
    this.channel.sendMessage(openGroup.startRequest());
    this.prefetchGroup();
  }

  private fillWindow(): void {
    for (const openGroup of this.openGroups) {
      while (openGroup.nextChunk && this.hasWindowCapacity(openGroup.nextChunk.data.length)) {
        if (openGroup.chunkSizeBytes !== this.delivery.getChunkSizeBytes()) {
          openGroup.discardRequest();
          break;
        }
        this.channel.sendMessage(openGroup.nextChunk);
        openGroup.markChunkSent();
        this.delivery.onProgress(openGroup.progress);
      }
      if (openGroup.requestId === null) this.channel.sendMessage(openGroup.startRequest());
      // The chunks of a later group must not overtake those of this one.
      if (openGroup.nextChunk || !openGroup.hasResumeState) return;
    }
  }

  private hasWindowCapacity(byteCount: number): boolean {
    const inFlightByteCount = this.countInFlightBytes();
    return inFlightByteCount === 0 || inFlightByteCount + byteCount <= this.windowBytes;
  }

  private countInFlightBytes(): number {
    return sumBy(this.openGroups, (openGroup) => openGroup.inFlightByteCount);
  }

  private handleReply(reply: WatchMessage): void {
    if (!('requestId' in reply)) return;
    const openGroup = this.openGroups.find(({ requestId }) => requestId === reply.requestId);
    if (!openGroup) return;
    if (reply.type === 'error') {
      this.handleError(openGroup, reply);
      return;
    }
    const hasAdvanced =
      reply.type === 'ack'
        ? openGroup.applyAck(reply.seq)
        : openGroup.applyResumeState(reply, {
            chunkSizeBytes: this.delivery.getChunkSizeBytes(),
            isTextOnly: this.channel.link.isTextOnly,
          });
    if (!hasAdvanced) return;
    this.retryCount = 0;
    this.delivery.onProgress(openGroup.progress);
    remove(this.openGroups, ({ isAcknowledged }) => isAcknowledged);
  }

  private handleError(openGroup: OutgoingGroup, { code }: ErrorMessage): void {
    const isPermanent = code === 'storageFull' || code === 'unsupportedVersion';
    if (isPermanent || openGroup.errorCount === MAX_RETRY_COUNT) throw convertWatchError(code);
    openGroup.errorCount++;
    openGroup.discardRequest();
  }

  private handleTimeout(): void {
    if (this.retryCount === MAX_RETRY_COUNT) throw new TransferError('connectionLost');
    this.retryCount++;
    for (const openGroup of this.openGroups) openGroup.rewindRequest();
  }
}
