import fc from 'fast-check';
import { MemoryFileStore } from '../../../../../test/fakes/MemoryFileStore';
import { buildTestGroups } from '../../../../../test/fakes/transfer/testGroups';
import {
  openTestReceiver,
  readStoredText,
  storeGroups,
} from '../../../../../test/fakes/transfer/testReceiver';

const PAYLOADS_DIRECTORY = 'library/books/b1/payloads';

jest.useFakeTimers();

async function openWatchWithBook(chapterTexts: string[]) {
  const fileStore = new MemoryFileStore();
  const receiver = await openTestReceiver({ fileStore });
  await storeGroups(receiver, await buildTestGroups(chapterTexts));
  const reopenLibrary = async () => (await openTestReceiver({ fileStore })).library;
  return { fileStore, receiver, library: receiver.library, reopenLibrary };
}

it('returns the part that contains an offset, with its chapter', async () => {
  const { library } = await openWatchWithBook(['One\n', 'Two\n']);

  expect(await library.readPart('b1', 6)).toEqual({
    startOffset: 4,
    endOffset: 8,
    text: 'Two\n',
    chapter: { id: 'c1', title: 'Two', index: 1, startOffset: 4, endOffset: 8 },
  });
});

it('returns null for an offset that is not on the watch', async () => {
  const { library } = await openWatchWithBook(['One\n']);

  expect(await library.readPart('b1', 4)).toBeNull();
});

it('keeps the reading position across a restart', async () => {
  const { library, reopenLibrary } = await openWatchWithBook(['One\n']);

  await library.saveReadingOffset('b1', 2);

  expect((await reopenLibrary()).state.getState().books).toMatchObject([{ readingOffset: 2 }]);
});

it('publishes the reading position at once, also on a full disk', async () => {
  const { library, fileStore } = await openWatchWithBook(['One\n']);
  fileStore.capacityBytes = 0;

  const result = library.saveReadingOffset('b1', 2);

  expect(library.state.getState().books).toMatchObject([{ readingOffset: 2 }]);
  await expect(result).rejects.toThrow('Insufficient free space');
});

it('leaves no file when a position is saved during the deletion of its book', async () => {
  const { library, fileStore } = await openWatchWithBook(['One\n']);

  await Promise.all([library.deleteBook('b1'), library.saveReadingOffset('b1', 2)]);

  expect(fileStore.findFilePaths('library/books')).toEqual([]);
});

it('reports a damaged part as absent, so that the phone sends it again', async () => {
  const { library, fileStore } = await openWatchWithBook(['One\n', 'Two\n']);
  await fileStore.writeFile(fileStore.findFilePaths(PAYLOADS_DIRECTORY)[0] ?? '', 'damaged');

  expect(await library.readPart('b1', 0)).toBeNull();

  const [book] = library.state.getState().books;
  expect(book?.storedRanges).toEqual([{ startOffset: 4, endOffset: 8 }]);
});

it('opens the other books when one manifest is damaged', async () => {
  const { receiver, fileStore, reopenLibrary } = await openWatchWithBook(['One\n']);
  await storeGroups(receiver, await buildTestGroups(['Other\n'], { book: { bookId: 'b2' } }));

  await fileStore.writeFile('library/books/b1/manifest.json', '{');

  expect((await reopenLibrary()).state.getState().books).toMatchObject([{ id: 'b2' }]);
});

describe('revisions', () => {
  it('deletes the payloads that a later revision covers', async () => {
    const { receiver, fileStore } = await openWatchWithBook(['One\n', 'Two\n']);

    await storeGroups(receiver, await buildTestGroups(['One\nTwo\n'], { book: { revision: 2 } }));

    expect(fileStore.findFilePaths(PAYLOADS_DIRECTORY)).toHaveLength(1);
  });

  it('keeps the title of the highest revision', async () => {
    const { receiver, library } = await openWatchWithBook(['One\n']);
    const book = { revision: 0, title: 'Old title' };

    await storeGroups(receiver, await buildTestGroups(['One\n'], { book }));

    expect(library.state.getState().books).toMatchObject([{ title: 'Test Book' }]);
  });

  it('ends with the highest revision whatever the order of the groups', async () => {
    const text = Array.from({ length: 200 }, (_, index) => `${index} `).join('');
    const oldTexts = text.match(/.{1,7}/g) ?? [];
    const newTexts = text.match(/.{1,5}/g) ?? [];
    const groups = [
      ...(await buildTestGroups(oldTexts, { book: { revision: 1 } })),
      ...(await buildTestGroups(newTexts, { book: { revision: 2 } })),
    ];
    const shuffledGroups = fc.shuffledSubarray(groups, { minLength: groups.length });

    const property = fc.asyncProperty(shuffledGroups, async (arrivingGroups) => {
      const { receiver, fileStore, reopenLibrary } = await openWatchWithBook([]);

      await storeGroups(receiver, arrivingGroups);

      const library = await reopenLibrary();
      expect(await readStoredText(library)).toBe(text);
      expect((await library.loadChapters('b1')).map(({ title }) => title)).toEqual(newTexts);
      expect(fileStore.findFilePaths(PAYLOADS_DIRECTORY)).toHaveLength(newTexts.length);
    });
    await fc.assert(property, { seed: 1, numRuns: 10 });
  });
});
