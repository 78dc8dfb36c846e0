import { noop, uniq } from 'es-toolkit';
import { InterruptibleFileStore } from '../../../../test/fakes/InterruptibleFileStore';
import { MemoryFileStore } from '../../../../test/fakes/MemoryFileStore';
import { createParsedBook } from '../../../../test/support/generateBook';
import { openPhoneStorage, TEST_SOURCE } from '../../../../test/support/openPhoneStorage';
import type { BookRepository } from './BookRepository';

type PhoneStorage = Awaited<ReturnType<typeof openPhoneStorage>>;
type Operation = (repository: BookRepository, bookId: string) => Promise<unknown>;

/** Interrupts the operation before each of its writes, and returns the storage after each restart. */
async function interruptEveryWrite(runOperation: Operation) {
  const restartedStorages: PhoneStorage[] = [];
  for (let allowedWriteCount = 0; ; allowedWriteCount++) {
    const fileStore = new InterruptibleFileStore();
    const { database, repository } = await openPhoneStorage(fileStore);
    database.entitlement.updateValue({ tier: 'lifetime' });
    const book = await repository.addBook(createParsedBook(['OneTwo']), TEST_SOURCE);

    fileStore.allowedWriteCount = allowedWriteCount;
    await runOperation(repository, book.id).catch(noop);

    restartedStorages.push(await openPhoneStorage(new MemoryFileStore(fileStore.files)));
    if (!fileStore.wasInterrupted) return restartedStorages;
  }
}

/** Formats a library as its books' chapter texts, such as `[One|Two][Three]`. */
async function readLibrary({ database, repository }: PhoneStorage) {
  let library = '';
  for (const { id } of database.books.getRows()) {
    const chapters = await repository.loadChapters(id);
    const texts = await Promise.all(chapters.map((chapter) => repository.readText(id, chapter)));
    library += `[${texts.join('|')}]`;
  }
  return library;
}

describe.each<{ name: string; runOperation: Operation; libraryAfter: string }>([
  {
    name: 'import',
    runOperation: (repository) => repository.addBook(createParsedBook(['Three']), TEST_SOURCE),
    libraryAfter: '[OneTwo][Three]',
  },
  {
    name: 'edit',
    runOperation: (repository, bookId) =>
      repository.saveChapters(bookId, createParsedBook(['One', 'Two']).chapters),
    libraryAfter: '[One|Two]',
  },
  {
    name: 'deletion',
    runOperation: (repository, bookId) => repository.deleteBook(bookId),
    libraryAfter: '',
  },
])('an interrupted $name', ({ runOperation, libraryAfter }) => {
  it('leaves the library as it was before or after', async () => {
    const storages = await interruptEveryWrite(runOperation);

    expect(uniq(await Promise.all(storages.map(readLibrary)))).toEqual(['[OneTwo]', libraryAfter]);
  });

  it('leaves no directory without a book', async () => {
    for (const { database, fileStore } of await interruptEveryWrite(runOperation)) {
      const bookIds = database.books.getRows().map(({ id }) => id);
      expect((await fileStore.listDirectory('books')).sort()).toEqual(bookIds.sort());
    }
  });

  it('keeps the purchase', async () => {
    for (const { database } of await interruptEveryWrite(runOperation)) {
      expect(database.entitlement.getValue().tier).toBe('lifetime');
    }
  });
});
