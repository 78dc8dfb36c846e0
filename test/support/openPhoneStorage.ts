import { BookRepository, type BookSource } from '@reader/phone/src/storage/BookRepository';
import { openDatabase } from '@reader/phone/src/storage/Database';
import { createFakeDatabaseStorage } from '../fakes/createFakeDatabaseStorage';
import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { softwareCryptoProvider } from '../fakes/softwareCryptoProvider';

export const TEST_SOURCE: BookSource = {
  fileName: 'book.txt',
  bytes: Uint8Array.of(1, 2, 3),
  hash: 'source-hash',
};

/** Opens the database and the book files in one file store, as a launch of the app does. */
export async function openPhoneStorage(fileStore = new MemoryFileStore()) {
  const database = await openDatabase(createFakeDatabaseStorage(fileStore));
  const repository = new BookRepository(database, fileStore, softwareCryptoProvider);
  await repository.deleteOrphanedFiles();
  return { fileStore, database, repository };
}
