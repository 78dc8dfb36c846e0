import { getCopyId } from '@reader/phone/src/storage/rows/watchCopy';
import { createTransports } from '@reader/phone/src/transports/createTransports';
import type { WatchFamily } from '@reader/protocol';
import { startPhoneConnection } from '@reader/wear-os/src/connection/startPhoneConnection';
import { compact, noop } from 'es-toolkit';
import { createFakeDevices, type FakeDevices } from '../fakes/createFakeDevices';
import { startTestPhone } from '../fakes/transfer/startTestPhone';
import { openTestReceiver } from '../fakes/transfer/testReceiver';
import { ProcessFileStore } from './ProcessFileStore';

/** Long enough for a connection and for the transfer of a small book. */
export function processEvents() {
  return jest.advanceTimersByTimeAsync(10_000);
}

async function startReceiver({ watches }: FakeDevices, family: WatchFamily) {
  if (family !== 'openPlatform') return watches[family].receiver;
  const { services } = watches.openPlatform;
  const receiver = await openTestReceiver({ fileStore: services.fileStore });
  await startPhoneConnection(services, receiver);
  return receiver;
}

/** A phone with one book, and one watch behind the real transport of `family`. */
export async function startLinkedDevices(family: WatchFamily, chapterTexts: string[]) {
  const devices = await createFakeDevices();
  const receiver = await startReceiver(devices, family);
  const phoneFiles = new Map<string, Uint8Array>();

  async function launchPhone() {
    const fileStore = new ProcessFileStore(phoneFiles, noop);
    const transports = compact([createTransports(devices.phone.services)[family]]);
    const testPhone = await startTestPhone(transports, fileStore);
    await processEvents();
    return { ...testPhone, fileStore };
  }

  let phone = await launchPhone();
  phone.database.entitlement.updateValue({ tier: 'lifetime' });
  const bookId = await phone.addBook(chapterTexts);
  const watchId = phone.database.watches.getRows()[0]?.id ?? '';

  return {
    bookId,
    receiver,
    watchConditions: devices.watches[family].conditions,
    getPhone: () => phone,
    getCopy: () => phone.database.watchCopies.findRow(getCopyId(watchId, bookId)),

    /** Resolves with the transfer's id. */
    async enqueueBook() {
      const chapterIds = (await phone.bookRepository.loadChapters(bookId)).map(({ id }) => id);
      const result = await phone.transferQueue.enqueueTransfer({ watchId, bookId, chapterIds });
      if (result.status !== 'queued') throw new Error(`Send ended with status "${result.status}"`);
      return result.transferId;
    },

    /** Discards the changes that are not durable. */
    async restartPhone() {
      phone.fileStore.isTerminated = true;
      phone.stopTransferSystem();
      phone = await launchPhone();
    },
  };
}
