import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { createMemoryTransport, DEVICE_ID } from '../fakes/transfer/createMemoryTransport';
import { MemoryWatch } from '../fakes/transfer/MemoryWatch';
import { startTestPhone } from '../fakes/transfer/startTestPhone';
import { openTestReceiver, readStoredText } from '../fakes/transfer/testReceiver';
import { WATCH_ID } from '../fakes/transfer/TransferFixture';

const BOOK_ID = 'de42gjemed';
const FAILED_TRANSFER_ID = '4n664616tk';

function loadFixture(name: string) {
  const directory = join('test/fixtures/stored-formats', name);
  const fileStore = new MemoryFileStore();
  for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const path = join(entry.parentPath, entry.name);
    fileStore.files.set(relative(directory, path).replaceAll(sep, '/'), readFileSync(path));
  }
  return fileStore;
}

async function startStoredPhone() {
  const transport = createMemoryTransport('fitness', await MemoryWatch.openWatch('plainText'));
  const startTransport = jest.spyOn(transport, 'startTransport');
  const phone = await startTestPhone([transport], loadFixture('phone-transfers-v1'));
  return { ...phone, listener: startTransport.mock.lastCall?.[0] };
}

it('opens a watch library of format version 1', async () => {
  const { library } = await openTestReceiver({ fileStore: loadFixture('wear-library-v1') });

  expect(library.state.getState().books).toMatchObject([{ title: 'Test Book', readingOffset: 3 }]);
  expect(await readStoredText(library)).toBe('ABCDEFGHIJKLMNOP春');
});

it('compares a copy with a chapter list of format version 1', async () => {
  const { watchCopies } = await startStoredPhone();

  const statuses = await watchCopies.loadChapterStatuses(WATCH_ID, BOOK_ID);

  expect(Object.fromEntries(statuses)).toEqual({ c0: 'saved', c1: 'outdated' });
});

it('matches a saved with a sent group of format version 1', async () => {
  const { database, listener } = await startStoredPhone();

  await listener?.onSaved(DEVICE_ID, {
    type: 'saved',
    transferId: FAILED_TRANSFER_ID,
    bookId: BOOK_ID,
    hash: '7a43f193566e3904d9f169f47990555a5bfd90fe160810681153c8933b141590',
    stateVersion: 2_000_000_000,
  });

  expect(database.transfers.getRow(FAILED_TRANSFER_ID).state).toBe('saved');
});
