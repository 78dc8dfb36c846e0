import type { ActiveWatch, FileResult } from '@reader/phone/src/services/WatchSession';
import { getWatchId } from '@reader/phone/src/storage/rows/watch';
import { createAppleWatchTransport } from '@reader/phone/src/transports/apple-watch/createAppleWatchTransport';
import { MemoryFileStore } from '../MemoryFileStore';
import { softwareCryptoProvider as cryptoProvider } from '../softwareCryptoProvider';
import { startTestPhone, type TestPhone } from '../transfer/startTestPhone';
import { APPLE_WATCH_DEVICE_ID, FakeWatchSession } from './FakeWatchSession';

export const APPLE_WATCH_ID = getWatchId('phoneMaker', APPLE_WATCH_DEVICE_ID);

/** Lets the phone finish the work that an event started. */
export function processEvents() {
  return jest.advanceTimersByTimeAsync(2_000);
}

async function startPhone(watchSession: FakeWatchSession, fileStore: MemoryFileStore) {
  const transport = createAppleWatchTransport({ watchSession, fileStore, cryptoProvider });
  const phone = await startTestPhone([transport], fileStore);
  await processEvents();
  return phone;
}

/** The phone's real transfer system and transport, with one book. It needs Jest's fake timers. */
export class AppleTransferFixture {
  private transferId = '';

  constructor(
    public phone: TestPhone,
    readonly session: FakeWatchSession,
    readonly bookId: string,
  ) {}

  get transfer() {
    return this.phone.database.transfers.getRow(this.transferId);
  }

  async sendBook(settings = { chaptersPerSend: 1 }) {
    const { bookId, phone } = this;
    phone.database.watches.updateRow(APPLE_WATCH_ID, settings);
    const chapterIds = (await phone.bookRepository.loadChapters(bookId)).map(({ id }) => id);
    const request = { watchId: APPLE_WATCH_ID, bookId, chapterIds };
    const result = await phone.transferQueue.enqueueTransfer(request);
    if (result.status !== 'queued') throw new Error(`Send ended with status "${result.status}"`);
    this.transferId = result.transferId;
    await processEvents();
  }

  async retryTransfer() {
    await this.phone.transferQueue.retryTransfer(this.transferId);
    await processEvents();
  }

  async cancelTransfer() {
    await this.phone.transferQueue.cancelTransfer(this.transferId);
    await processEvents();
  }

  readQueuedFiles() {
    const paths = this.session.getQueuedFiles().map(({ path }) => path);
    return Promise.all(
      paths.map(async (path) => (await this.phone.fileStore.readText(path)) ?? ''),
    );
  }

  listOutboxFiles() {
    return this.phone.fileStore.listDirectory('apple-watch-outbox');
  }

  async finishQueuedFiles(outcome?: FileResult['outcome']) {
    for (const file of this.session.getQueuedFiles()) this.session.finishFile(file, outcome);
    await processEvents();
  }

  async receiveReplies(replies: string[]) {
    for (const reply of replies) this.session.receiveReply(reply);
    await processEvents();
  }

  async updateWatch(changes: Partial<ActiveWatch>) {
    this.session.updateWatch(changes);
    await processEvents();
  }

  async terminateApp() {
    this.phone.stopTransferSystem();
    await this.phone.database.flushChanges();
  }

  async launchApp() {
    this.phone = await startPhone(this.session, this.phone.fileStore);
  }
}

export async function createAppleTransferFixture(
  chapterTexts = ['One\n', 'Two\n', 'Three\n'],
  session = new FakeWatchSession(),
  fileStore = new MemoryFileStore(),
) {
  const phone = await startPhone(session, fileStore);
  return new AppleTransferFixture(phone, session, await phone.addBook(chapterTexts));
}
