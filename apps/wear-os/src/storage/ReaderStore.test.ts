import { DEFAULT_READING_PREFS } from '@reader/protocol';
import { MemoryFileStore } from '../../../../test/fakes/MemoryFileStore';
import { loadFixture } from '../../../../test/stored-formats/loadFixture';
import { openReaderStore } from './ReaderStore';

async function createFileStore(stateJson: string) {
  const fileStore = new MemoryFileStore();
  await fileStore.writeFile('reader.json', stateJson);
  return fileStore;
}

it('opens the stored format of version 1', async () => {
  const store = await openReaderStore(loadFixture('wear-reader-v1'));

  expect(store.state.getState()).toMatchObject({
    prefs: { fontSize: 18, theme: 'sepia' },
    openBookId: 'b1',
    books: [{ bookmarks: [{ offset: 120 }], readRanges: [{ startOffset: 0, endOffset: 240 }] }],
  });
});

it('writes the stored format of version 1', async () => {
  const fileStore = loadFixture('wear-reader-v1');
  const storedJson = await fileStore.readText('reader.json');
  const store = await openReaderStore(fileStore);

  store.updatePrefs({ theme: 'light' });
  await store.saveState();

  expect(await fileStore.readText('reader.json')).toBe(
    storedJson?.trim().replace('sepia', 'light'),
  );
});

it('backs up an invalid file before it replaces it', async () => {
  const fileStore = await createFileStore('{"version":2}');

  await openReaderStore(fileStore);

  expect(await fileStore.readText('reader.invalid.json')).toBe('{"version":2}');
});

it('writes a change whose first save failed', async () => {
  const fileStore = new MemoryFileStore();
  const store = await openReaderStore(fileStore);
  jest.spyOn(fileStore, 'writeFile').mockRejectedValueOnce(new Error('I/O error'));
  store.updatePrefs({ fontSize: 20 });
  await expect(store.saveState()).rejects.toThrow('I/O error');

  await store.saveState();

  expect((await openReaderStore(fileStore)).state.getState().prefs.fontSize).toBe(20);
});

describe('options that the phone pushes', () => {
  it('keep the wearer’s font size when they are unchanged', async () => {
    const store = await openReaderStore(new MemoryFileStore());
    store.applyPushedPrefs({ ...DEFAULT_READING_PREFS });
    store.updatePrefs({ fontSize: 20 });

    store.applyPushedPrefs({ ...DEFAULT_READING_PREFS });

    expect(store.state.getState().prefs.fontSize).toBe(20);
  });

  it('replace the wearer’s font size when they have changed', async () => {
    const store = await openReaderStore(new MemoryFileStore());
    store.applyPushedPrefs(DEFAULT_READING_PREFS);
    store.updatePrefs({ fontSize: 20 });

    store.applyPushedPrefs({ ...DEFAULT_READING_PREFS, fontSize: 13 });

    expect(store.state.getState().prefs.fontSize).toBe(13);
  });
});
