import { startTransferSystem } from '@reader/phone/src/features/transfer/queue/startTransferSystem';
import type { WatchTransport } from '@reader/phone/src/transports/WatchTransport';
import { createStore } from 'zustand/vanilla';
import { createParsedBook } from '../../support/generateBook';
import { openPhoneStorage, TEST_SOURCE } from '../../support/openPhoneStorage';
import { MemoryFileStore } from '../MemoryFileStore';
import { softwareCryptoProvider as cryptoProvider } from '../softwareCryptoProvider';

/** One process of the phone app, reduced to its storage and its transfer system. */
export async function startTestPhone(
  transports: WatchTransport[],
  fileStore = new MemoryFileStore(),
) {
  const { database, repository: bookRepository } = await openPhoneStorage(fileStore);
  const lifecycle = createStore(() => ({ isForeground: true }));
  const services = { database, bookRepository, transports, fileStore, cryptoProvider, lifecycle };
  return {
    ...services,
    ...(await startTransferSystem(services)),
    /** The chapters get the ids `c0`, `c1` and so on. Resolves with the book's id. */
    addBook: async (chapterTexts: string[]) => {
      const book = await bookRepository.addBook(createParsedBook(chapterTexts), TEST_SOURCE);
      return book.id;
    },
  };
}

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;
