import { getWatchId } from '@reader/phone/src/storage/rows/watch';
import { getCopyId } from '@reader/phone/src/storage/rows/watchCopy';
import type { PhoneMessage } from '@reader/protocol';
import { uniq } from 'es-toolkit';
import { createMemoryTransport, DEVICE_ID, type MemoryTransport } from './createMemoryTransport';
import { deliverAfterLatency, filterMessages, LATENCY_MS } from './MemoryLink';
import { MemoryWatch } from './MemoryWatch';
import { startTestPhone, type TestPhone } from './startTestPhone';
import { readStoredText } from './testReceiver';

export const WATCH_ID = getWatchId('fitness', DEVICE_ID);
export const SECOND_WATCH_ID = getWatchId('openPlatform', DEVICE_ID);

/** A phone on the lifetime tier with one book and two connected watches. */
export class TransferFixture {
  /** The id of the latest transfer that `sendChapters` queued. */
  transferId = '';

  constructor(
    public phone: TestPhone,
    readonly watch: MemoryWatch,
    readonly transport: MemoryTransport,
    readonly secondWatch: MemoryWatch,
    readonly bookId: string,
  ) {}

  get transfer() {
    return this.phone.database.transfers.getRow(this.transferId);
  }

  get progress() {
    return this.phone.transferQueue.progress.getState()[this.transferId];
  }

  get copy() {
    return this.phone.database.watchCopies.findRow(getCopyId(WATCH_ID, this.bookId));
  }

  get syncsUsed() {
    return this.phone.database.entitlement.getValue().syncsUsed;
  }

  get sentChunks() {
    return filterMessages(this.watch.sentMessages, 'chunk');
  }

  get sentHeaders() {
    return filterMessages(this.watch.sentMessages, 'book');
  }

  get sentChapterIds() {
    return uniq(this.sentChunks.map(({ chapterId }) => chapterId));
  }

  /** Sends the whole book by default. */
  async sendChapters(chapterIds?: string[], watchId = WATCH_ID) {
    const chapters = await this.phone.bookRepository.loadChapters(this.bookId);
    const result = await this.phone.transferQueue.enqueueTransfer({
      watchId,
      bookId: this.bookId,
      chapterIds: chapterIds ?? chapters.map(({ id }) => id),
    });
    if (result.status === 'queued') this.transferId = result.transferId;
    return result;
  }

  /** Sends, and runs the fake timers until the transfer has a result. */
  async completeSend(chapterIds?: string[], watchId = WATCH_ID) {
    await this.sendChapters(chapterIds, watchId);
    await jest.runAllTimersAsync();
  }

  retryTransfer() {
    return this.phone.transferQueue.retryTransfer(this.transferId);
  }

  cancelTransfer() {
    return this.phone.transferQueue.cancelTransfer(this.transferId);
  }

  async renameChapter(chapterId: string, title: string) {
    const chapters = await this.phone.bookRepository.loadChapters(this.bookId);
    await this.phone.bookRepository.saveChapters(
      this.bookId,
      chapters.map((chapter) => (chapter.id === chapterId ? { ...chapter, title } : chapter)),
    );
  }

  /** Closes the connection once, in place of the first message that satisfies `predicate`. */
  disconnectAt(predicate: (message: PhoneMessage) => boolean) {
    const { linkOptions } = this.watch;
    linkOptions.toWatch = (message, deliver) => {
      if (predicate(message)) {
        linkOptions.toWatch = undefined;
        setTimeout(() => this.watch.disconnectWatch(), LATENCY_MS);
      }
      deliverAfterLatency(message, deliver);
    };
  }

  async restartPhone() {
    this.phone.stopTransferSystem();
    await this.phone.database.flushChanges();
    this.phone = await startTestPhone(this.phone.transports, this.phone.fileStore);
  }

  readWatchText() {
    return readStoredText(this.watch.receiver.library, this.bookId);
  }
}

export async function createTransferFixture(
  chapterTexts = ['One\n', 'Two\n', 'Three\n'],
  payloadFormat: MemoryWatch['payloadFormat'] = 'plainText',
) {
  const watch = await MemoryWatch.openWatch(payloadFormat);
  const secondWatch = await MemoryWatch.openWatch('deflate');
  const transport = createMemoryTransport('fitness', watch);
  const phone = await startTestPhone([
    transport,
    createMemoryTransport('openPlatform', secondWatch),
  ]);
  phone.database.entitlement.updateValue({ tier: 'lifetime' });
  return new TransferFixture(
    phone,
    watch,
    transport,
    secondWatch,
    await phone.addBook(chapterTexts),
  );
}
