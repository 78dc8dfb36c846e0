import type { GroupProgress } from '@reader/protocol';
import { omit, throttle } from 'es-toolkit';
import type { Transfer } from '../../../../storage/rows/transfer';
import type { Watch } from '../../../../storage/rows/watch';
import { getTransport } from '../../../../transports/WatchTransport';
import type { DeliveryPlan } from '../planDelivery';
import type { Selection } from '../selection';
import type { TransferContext } from '../TransferContext';
import type { TransferProgress } from '../TransferQueue';
import { ProgressCounter, type ProgressCounts } from './ProgressCounter';
import { RateMeter } from './RateMeter';

const PUBLISH_INTERVAL_MS = 100;

type Connection = Pick<TransferProgress, 'link' | 'isWaitingForReader'>;

/** Publishes the live figures of one attempt, and stores the last ones in the transfer's row. */
export class ProgressReporter {
  private connection: Connection = { link: null, isWaitingForReader: false };
  private counter: ProgressCounter | null = null;
  private rateMeter = new RateMeter();
  private pendingBytes = Infinity;
  private fraction = 0;
  private hasEnded = false;
  private readonly schedulePublish = throttle(() => this.flushProgress(), PUBLISH_INTERVAL_MS);

  constructor(
    private readonly context: TransferContext,
    private readonly transfer: Transfer,
  ) {}

  setConnection(connection: Connection): void {
    this.connection = connection;
    this.flushProgress();
  }

  startCounter(selection: Selection, plan: DeliveryPlan): ProgressCounter {
    this.counter = new ProgressCounter(selection, plan);
    this.rateMeter = new RateMeter();
    const hasWatchLostText = plan.pendingBytes > this.pendingBytes;
    if (hasWatchLostText) this.fraction = 0;
    this.pendingBytes = plan.pendingBytes;
    this.flushProgress();
    return this.counter;
  }

  addGroupProgress(progress: GroupProgress): void {
    this.counter?.addGroupProgress(progress);
    this.schedulePublish();
  }

  flushProgress(): void {
    const { database, progress } = this.context;
    const { id, watchId } = this.transfer;
    const watch = database.watches.findRow(watchId);
    if (!watch || this.hasEnded) return;
    const counts = this.counter?.getCounts(watch.chaptersPerSend) ?? this.getStoredCounts(watch);
    this.rateMeter.addSample(counts.bytesAcked);
    // After a change of link, a new counter starts at the last confirmed group.
    const fraction = Math.max(counts.fraction, this.fraction);
    this.fraction = fraction;
    const secondsLeft = this.estimateSecondsLeft(watch, counts.bytesTotal - counts.bytesAcked);
    progress.setState({ [id]: { ...counts, ...this.connection, fraction, secondsLeft } });
  }

  endProgress(): void {
    const { database, progress } = this.context;
    const { id } = this.transfer;
    this.flushProgress();
    this.schedulePublish.cancel();
    this.hasEnded = true;

    const lastProgress = progress.getState()[id];
    if (!lastProgress) return;
    const { bytesTotal, bytesAcked, ackedChapterCount } = lastProgress;
    const isSaved = database.transfers.findRow(id)?.state === 'saved';
    database.transfers.updateRow(
      id,
      isSaved
        ? { bytesTotal, bytesAcked: bytesTotal }
        : { bytesTotal, bytesAcked, ackedChapterCount },
    );
    progress.setState(omit(progress.getState(), [id]), true);
  }

  /** The figures of the previous attempt, which hold until the watch has answered. */
  private getStoredCounts({ chaptersPerSend }: Watch): ProgressCounts {
    const { bytesTotal, bytesAcked, ackedChapterCount, chapterCount } = this.transfer;
    return {
      bytesTotal,
      bytesSent: bytesAcked,
      bytesAcked,
      fraction: bytesTotal > 0 ? bytesAcked / bytesTotal : 0,
      ackedChapterCount,
      chapterFraction: 0,
      groupIndex: 0,
      groupCount: Math.ceil(chapterCount / chaptersPerSend),
    };
  }

  private estimateSecondsLeft(watch: Watch, remainingBytes: number): number | null {
    if (this.connection.link === null) return null;
    const bytesPerSecond = this.rateMeter.getBytesPerSecond();
    if (bytesPerSecond !== null) return remainingBytes / bytesPerSecond;
    const transport = getTransport(this.context.transports, watch.family);
    return transport.estimateSeconds(watch.deviceId, remainingBytes, watch.chunkSizeBytes);
  }
}
