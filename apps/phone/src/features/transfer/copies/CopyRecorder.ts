import {
  type BookStateMessage,
  createSerialRunner,
  PROTOCOL_VERSION,
  type SavedMessage,
  subtractRanges,
  type WatchInfoMessage,
} from '@reader/protocol';
import { isEqual, omit } from 'es-toolkit';
import type { Database } from '../../../storage/Database';
import type { Transfer } from '../../../storage/rows/transfer';
import { getCopyId, type WatchCopy } from '../../../storage/rows/watchCopy';
import type { BookVersion, CopyComparator } from './CopyComparator';
import {
  applyBookState,
  applySavedGroup,
  createEmptyCopy,
  type GroupText,
  invalidateRanges,
} from './copyUpdates';

/** The only writer of the `watchCopies` table. Its operations run in call order. */
export class CopyRecorder {
  private readonly runInOrder = createSerialRunner();

  constructor(
    private readonly database: Database,
    private readonly comparator: CopyComparator,
  ) {}

  /** Resolves after the messages that have arrived so far are recorded. */
  loadCopy(watchId: string, bookId: string): Promise<WatchCopy | undefined> {
    return this.runInOrder(() => this.database.watchCopies.findRow(getCopyId(watchId, bookId)));
  }

  async recordWatchInfo(watchId: string, info: WatchInfoMessage): Promise<void> {
    const previousInfo = this.database.watches.findRow(watchId)?.info;
    const now = new Date().toISOString();
    this.database.watches.updateRow(watchId, { info, infoReceivedAt: now, lastSeenAt: now });
    if (info.protocolVersion !== PROTOCOL_VERSION) return;
    const isReinstalled =
      previousInfo?.protocolVersion === PROTOCOL_VERSION && previousInfo.deviceId !== info.deviceId;
    await this.deleteCopies(
      (copy) => copy.watchId === watchId && (isReinstalled || isDeletedSince(copy, info)),
    );
  }

  recordBookState(watchId: string, message: BookStateMessage): Promise<void> {
    return this.updateCopy(watchId, message.bookId, (copy) =>
      this.isObsolete(watchId, message) ? copy : applyBookState(copy, message),
    );
  }

  recordSavedGroup(watchId: string, message: SavedMessage, group: GroupText): Promise<void> {
    return this.updateCopy(watchId, message.bookId, (copy) =>
      this.isObsolete(watchId, message) ? copy : applySavedGroup(copy, group, message.stateVersion),
    );
  }

  /**
   * Resolves when it is durable that the watch can hold either version of the text that a transfer
   * replaces. The watch applies each part as it arrives, also when no `saved` follows.
   */
  async recordReplacement(
    { watchId, bookId, selectedRanges, revision }: Transfer,
    bookVersion: BookVersion,
  ): Promise<void> {
    await this.updateCopy(watchId, bookId, async (copy) => {
      const currentRanges = await this.comparator.findCurrentRanges(copy, bookVersion);
      return invalidateRanges(copy, subtractRanges(selectedRanges, currentRanges), revision);
    });
    await this.database.flushChanges();
  }

  /** Follows the changes of books, watches and settings. An unaffected copy costs no file read. */
  async refreshCopies(): Promise<void> {
    await this.deleteCopies((copy) => this.isOrphaned(copy));
    const staleCopies = this.database.watchCopies
      .getRows()
      .filter(
        (copy) => !this.isOrphaned(copy) && copy.summaryKey !== this.comparator.getSummaryKey(copy),
      );
    for (const { watchId, bookId } of staleCopies) {
      await this.updateCopy(watchId, bookId, (copy) => copy);
    }
  }

  deleteCopies(predicate: (copy: WatchCopy) => boolean): Promise<void> {
    const { watchCopies } = this.database;
    return this.runInOrder(() => {
      for (const { id } of watchCopies.getRows().filter(predicate)) watchCopies.deleteRow(id);
    });
  }

  private updateCopy(
    watchId: string,
    bookId: string,
    update: (copy: WatchCopy) => WatchCopy | Promise<WatchCopy>,
  ): Promise<void> {
    const { watchCopies } = this.database;
    return this.runInOrder(async () => {
      const oldCopy =
        watchCopies.findRow(getCopyId(watchId, bookId)) ?? createEmptyCopy(watchId, bookId);
      const copy = await update(oldCopy);
      const isEmpty = copy.storedRanges.length === 0 && copy.position === null;
      if (isEmpty || this.isOrphaned(copy)) {
        watchCopies.deleteRow(copy.id);
        return;
      }
      const isSummaryValid =
        copy.summaryKey === this.comparator.getSummaryKey(copy) &&
        isEqual(omit(copy, ['stateVersion']), omit(oldCopy, ['stateVersion']));
      watchCopies.setRow(isSummaryValid ? copy : await this.comparator.summarizeCopy(copy));
    });
  }

  private isObsolete(watchId: string, message: BookStateMessage | SavedMessage): boolean {
    const info = this.database.watches.findRow(watchId)?.info;
    return info ? isDeletedSince(message, info) : false;
  }

  private isOrphaned({ watchId, bookId }: WatchCopy): boolean {
    return !this.database.watches.findRow(watchId) || !this.database.books.findRow(bookId);
  }
}

/** True when `info` is at least as recent as the report of a book, and does not list that book. */
function isDeletedSince(
  { bookId, stateVersion }: Pick<WatchCopy, 'bookId' | 'stateVersion'>,
  info: WatchInfoMessage,
): boolean {
  return info.stateVersion >= stateVersion && !info.bookIds.includes(bookId);
}
