import {
  buildGroups,
  type Delivery,
  type GroupProgress,
  type LinkKind,
  listParts,
  mergeRanges,
  PROTOCOL_VERSION,
  subtractRanges,
  type TextRange,
  TransferError,
  type TransferGroup,
  type WatchInfoMessage,
} from '@reader/protocol';
import type { Transfer } from '../../../storage/rows/transfer';
import type { Watch } from '../../../storage/rows/watch';
import { getTransport } from '../../../transports/WatchTransport';
import { changeTransferState } from './changeTransferState';
import { planDelivery } from './planDelivery';
import type { ProgressReporter } from './progress/ProgressReporter';
import { findPendingRanges, loadSelection } from './selection';
import type { TransferContext } from './TransferContext';

/** Gives a transport the groups that the watch has not confirmed, and receives its events. */
export class TransferDelivery implements Delivery {
  readonly transferId: string;
  private plannedRanges: TextRange[] = [];
  private layoutKey: string | null = null;

  constructor(
    private readonly context: TransferContext,
    private readonly transfer: Transfer,
    readonly signal: AbortSignal,
    private readonly reporter: ProgressReporter,
  ) {
    this.transferId = transfer.id;
  }

  readGroups(watchInfo: WatchInfoMessage): AsyncIterable<TransferGroup> {
    if (watchInfo.protocolVersion > PROTOCOL_VERSION) throw new TransferError('phoneAppOutdated');
    if (watchInfo.protocolVersion < PROTOCOL_VERSION) throw new TransferError('watchAppOutdated');
    return this.generateGroups(watchInfo);
  }

  /** True when a `bookState` has shown since the plan that the watch lacks more of the text. */
  async hasUnsentText(): Promise<boolean> {
    if (this.plannedRanges.length === 0) return false;
    const selection = await loadSelection(this.context, this.transfer);
    const pendingRanges = await findPendingRanges(this.context, selection, this.layoutKey);
    return subtractRanges(pendingRanges, this.plannedRanges).length > 0;
  }

  getChunkSizeBytes(): number {
    return this.getWatch().chunkSizeBytes;
  }

  onWaitingForReader(): void {
    this.reporter.setConnection({ link: null, isWaitingForReader: true });
  }

  onStart(link: LinkKind): void {
    if (this.signal.aborted) return;
    this.reporter.setConnection({ link, isWaitingForReader: false });
    changeTransferState(this.context.database, this.transferId, 'sending');
  }

  onProgress(progress: GroupProgress): void {
    this.reporter.addGroupProgress(progress);
  }

  private async *generateGroups(watchInfo: WatchInfoMessage): AsyncGenerator<TransferGroup> {
    const { context, transferId } = this;
    const { database, bookRepository, cryptoProvider } = context;
    const { bookId, revision, contentHash } = this.transfer;
    const { title, charCount } = database.books.getRow(bookId);
    const { readingPrefs } = database.settings.getValue();
    const transport = getTransport(context.transports, this.getWatch().family);
    const encoder = transport.createPayloadEncoder(watchInfo, readingPrefs);
    const { layoutKey } = encoder;

    const selection = await loadSelection(context, this.transfer);
    const plan = await planDelivery(context, selection, encoder, watchInfo.freeBytes);
    if (plan.fittingChapterCount < selection.chapters.length)
      throw new TransferError('storageFull');
    this.plannedRanges = mergeRanges([...this.plannedRanges, ...plan.ranges]);
    this.layoutKey = layoutKey;
    const counter = this.reporter.startCounter(selection, plan);

    const bookVersion = { contentHash, chapters: selection.bookChapters, layoutKey };
    await context.copyRecorder.recordReplacement(this.transfer, bookVersion);

    const textVersion = { revision, contentHash, layoutKey };
    const groups = buildGroups({
      book: { transferId, bookId, revision, title, charCount, readingPrefs },
      chapters: selection.chapters,
      ranges: plan.ranges,
      readText: (range) => bookRepository.readText(bookId, range),
      getChaptersPerSend: () => this.getWatch().chaptersPerSend,
      encoder,
      cryptoProvider,
    });
    for await (const group of groups) {
      if (this.signal.aborted) return;
      const ranges = mergeRanges(listParts(group.header));
      await context.sentGroups.saveGroup(transferId, group.header.hash, { ranges, textVersion });
      counter.addGroup(group);
      yield group;
    }
  }

  private getWatch(): Watch {
    return this.context.database.watches.getRow(this.transfer.watchId);
  }
}
