import { MAX_FILE_BYTES } from '@reader/book';
import { delay } from 'es-toolkit';
import { createDocument } from '../../../../../test/fakes/documents/createFakeDocumentSource';
import { softwareCryptoProvider } from '../../../../../test/fakes/softwareCryptoProvider';
import { generateProse } from '../../../../../test/support/generateBook';
import { openPhoneStorage } from '../../../../../test/support/openPhoneStorage';
import type { ImportRequest } from './importDocument';
import { IMPORT_STAGES } from './importProgress';
import { ImportQueue, isJobPending } from './ImportQueue';

const NOTE = createDocument('note.txt', 'The café is closed.');
const NOVEL = createDocument('novel.txt', generateProse(300_000));

async function openImportQueue() {
  const { database, repository, fileStore } = await openPhoneStorage();
  const importQueue = new ImportQueue({
    database,
    bookRepository: repository,
    cryptoProvider: softwareCryptoProvider,
  });

  async function runRequests(...requests: ImportRequest[]) {
    importQueue.addRequests(requests);
    while (importQueue.state.getState().jobs.some(isJobPending)) await delay(5);
    return importQueue.state.getState().jobs.map(({ state }) => state);
  }

  return { importQueue, books: database.books, fileStore, runRequests };
}

it('continues with the next file after a failure', async () => {
  const { runRequests } = await openImportQueue();

  const outcomes = await runRequests(
    { sourceDocument: createDocument('book.pdf', '%PDF') },
    { sourceDocument: NOTE },
  );

  expect(outcomes).toMatchObject([{ failure: 'unsupportedFormat' }, { status: 'imported' }]);
});

it('refuses a file over 20 MB before reading it', async () => {
  const { runRequests } = await openImportQueue();
  const readBytes = () => Promise.reject(new Error('readBytes must not be called'));

  const outcomes = await runRequests({
    sourceDocument: { fileName: 'big.txt', sizeBytes: MAX_FILE_BYTES + 1, readBytes },
  });

  expect(outcomes).toEqual([{ status: 'failed', failure: 'fileTooLarge' }]);
});

it('reports a file that cannot be read', async () => {
  const { runRequests } = await openImportQueue();
  const readBytes = () => Promise.reject(new Error('Permission denied'));

  const outcomes = await runRequests({ sourceDocument: { ...NOTE, readBytes } });

  expect(outcomes).toEqual([{ status: 'failed', failure: 'unreadable' }]);
});

it('recognizes a duplicate by its content, whatever its name', async () => {
  const { runRequests, books } = await openImportQueue();

  const outcomes = await runRequests(
    { sourceDocument: NOTE },
    { sourceDocument: { ...NOTE, fileName: 'copy.txt' } },
  );

  expect(outcomes[1]).toEqual({ status: 'duplicate', bookId: books.getRows()[0]?.id });
});

it('leaves no book file when the storage fills up during an import', async () => {
  const { runRequests, fileStore } = await openImportQueue();
  fileStore.capacityBytes = 200_000;

  const outcomes = await runRequests({ sourceDocument: NOVEL });

  expect(outcomes).toEqual([{ status: 'failed', failure: 'storageFull' }]);
  expect(fileStore.findFilePaths('books')).toEqual([]);
});

it('reports progress that rises to 1', async () => {
  const { importQueue, runRequests } = await openImportQueue();
  const fractions: number[] = [];
  importQueue.progress.subscribe(({ fraction }) => fractions.push(fraction));

  await runRequests({ sourceDocument: NOVEL });

  // The last notification resets the progress for the next file.
  const importFractions = fractions.slice(0, -1);
  expect(importFractions).toEqual([...importFractions].sort((left, right) => left - right));
  expect(importFractions.at(-1)).toBe(1);
});

it.each(IMPORT_STAGES)('leaves no book file when cancelled during %s', async (cancelledStage) => {
  const { importQueue, runRequests, fileStore } = await openImportQueue();
  importQueue.progress.subscribe(({ stage }) => {
    if (stage === cancelledStage) importQueue.cancelPendingJobs();
  });

  const outcomes = await runRequests({ sourceDocument: NOVEL }, { sourceDocument: NOTE });

  expect(outcomes).toEqual([{ status: 'cancelled' }, { status: 'cancelled' }]);
  expect(fileStore.findFilePaths('books')).toEqual([]);
});

it('keeps a temporary copy for retries until the jobs are cleared', async () => {
  const { importQueue, runRequests } = await openImportQueue();
  const deleteTemporaryCopy = jest.fn();
  await runRequests({ sourceDocument: { ...NOTE, deleteTemporaryCopy } });
  expect(deleteTemporaryCopy).not.toHaveBeenCalled();

  importQueue.clearJobs();

  expect(deleteTemporaryCopy).toHaveBeenCalledTimes(1);
});

describe('changing the encoding', () => {
  it('replaces the book', async () => {
    const { runRequests, books } = await openImportQueue();
    await runRequests({ sourceDocument: NOTE });
    const [replacedBook] = books.getRows();

    await runRequests({ sourceDocument: NOTE, encoding: 'windows-1252', replacedBook });

    expect(books.getRows()).toMatchObject([{ encoding: 'windows-1252' }]);
  });

  it('keeps a title that the user chose', async () => {
    const { runRequests, books } = await openImportQueue();
    await runRequests({ sourceDocument: NOTE });
    const renameFields = { title: 'My Title', updatedAt: '2100-01-01T00:00:00.000Z' };
    const [replacedBook] = books.getRows().map((book) => ({ ...book, ...renameFields }));

    await runRequests({ sourceDocument: NOTE, encoding: 'windows-1252', replacedBook });

    expect(books.getRows()).toMatchObject([{ title: 'My Title' }]);
  });

  it('keeps the book when the new import fails', async () => {
    const { runRequests, books, fileStore } = await openImportQueue();
    await runRequests({ sourceDocument: NOTE });
    const [replacedBook] = books.getRows();
    fileStore.capacityBytes = 0;

    await runRequests({ sourceDocument: NOTE, encoding: 'windows-1252', replacedBook });

    expect(books.getRows()).toEqual([replacedBook]);
  });
});
