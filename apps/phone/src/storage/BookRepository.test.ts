import { StorageFullError } from '@reader/platform';
import { createParsedBook } from '../../../../test/support/generateBook';
import { openPhoneStorage, TEST_SOURCE } from '../../../../test/support/openPhoneStorage';

describe('readText', () => {
  it('returns a surrogate pair that spans two segments', async () => {
    const { repository } = await openPhoneStorage();
    const text = `${'a'.repeat(63_999)}😀b`;
    const { id } = await repository.addBook(createParsedBook([text]), TEST_SOURCE);

    expect(await repository.readText(id, { startOffset: 63_998, endOffset: 64_002 })).toBe('a😀b');
  });

  it('reads one file for a short range of a long book', async () => {
    const { repository, fileStore } = await openPhoneStorage();
    const { id } = await repository.addBook(createParsedBook(['a'.repeat(1_000_000)]), TEST_SOURCE);
    const readText = jest.spyOn(fileStore, 'readText');

    await repository.readText(id, { startOffset: 500_000, endOffset: 501_000 });

    expect(readText).toHaveBeenCalledTimes(1);
  });

  it('reads one file for 100 consecutive short chapters', async () => {
    const { repository, fileStore } = await openPhoneStorage();
    const parsedBook = createParsedBook(Array<string>(100).fill('Text\n'));
    const { id } = await repository.addBook(parsedBook, TEST_SOURCE);
    const readText = jest.spyOn(fileStore, 'readText');

    for (const chapter of parsedBook.chapters) await repository.readText(id, chapter);

    expect(readText).toHaveBeenCalledTimes(1);
  });
});

describe('loadChapters', () => {
  it('reads each list once while two transfers alternate between two books', async () => {
    const { repository, fileStore } = await openPhoneStorage();
    const firstBook = await repository.addBook(createParsedBook(['One']), TEST_SOURCE);
    const secondBook = await repository.addBook(createParsedBook(['Two']), TEST_SOURCE);
    const restarted = await openPhoneStorage(fileStore);
    const readText = jest.spyOn(fileStore, 'readText');

    for (const { id } of [firstBook, secondBook, firstBook, secondBook]) {
      await restarted.repository.loadChapters(id);
    }

    expect(readText).toHaveBeenCalledTimes(2);
  });
});

describe('addBook', () => {
  it('leaves no file when the disk fills up', async () => {
    const { repository, fileStore } = await openPhoneStorage();
    fileStore.capacityBytes = 100_000;

    const result = repository.addBook(createParsedBook(['a'.repeat(200_000)]), TEST_SOURCE);

    await expect(result).rejects.toThrow(StorageFullError);
    expect(await fileStore.listDirectory('books')).toEqual([]);
  });

  it('adds no book when onProgress throws', async () => {
    const { repository, database } = await openPhoneStorage();

    const result = repository.addBook(createParsedBook(['One']), TEST_SOURCE, () => {
      throw new Error('Cancelled');
    });

    await expect(result).rejects.toThrow('Cancelled');
    expect(database.books.getRows()).toEqual([]);
  });

  it('keeps the source file for a change of encoding', async () => {
    const { repository } = await openPhoneStorage();

    const { id } = await repository.addBook(createParsedBook(['One']), TEST_SOURCE);

    expect(await repository.readSource(id)).toEqual(TEST_SOURCE);
  });
});

describe('saveChapters', () => {
  it('changes the content hash', async () => {
    const { repository, database } = await openPhoneStorage();
    const book = await repository.addBook(createParsedBook(['OneTwo']), TEST_SOURCE);

    await repository.saveChapters(book.id, createParsedBook(['One', 'Two']).chapters);

    expect(database.books.getRow(book.id).contentHash).not.toBe(book.contentHash);
  });

  it('keeps the file of a list that is saved unchanged', async () => {
    const { repository, fileStore } = await openPhoneStorage();
    const parsedBook = createParsedBook(['One', 'Two']);
    const { id } = await repository.addBook(parsedBook, TEST_SOURCE);

    await repository.saveChapters(id, parsedBook.chapters);

    const restarted = await openPhoneStorage(fileStore);
    expect(await restarted.repository.loadChapters(id)).toEqual(parsedBook.chapters);
  });
});
