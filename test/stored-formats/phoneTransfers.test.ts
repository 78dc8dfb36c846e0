import { createMemoryTransport, DEVICE_ID } from '../fakes/transfer/createMemoryTransport';
import { dropMessages } from '../fakes/transfer/MemoryLink';
import { MemoryWatch } from '../fakes/transfer/MemoryWatch';
import { startTestPhone } from '../fakes/transfer/startTestPhone';
import { createTransferFixture, WATCH_ID } from '../fakes/transfer/TransferFixture';
import { decodeFiles, loadFixture } from './loadFixture';
import { mockNextIds } from './mockNextIds';

const BOOK_ID = 'de42gjemed';
const FAILED_TRANSFER_ID = '4n664616tk';

async function startStoredPhone() {
  const transport = createMemoryTransport('fitness', await MemoryWatch.openWatch('plainText'));
  const startTransport = jest.spyOn(transport, 'startTransport');
  const phone = await startTestPhone([transport], loadFixture('phone-transfers-v1'));
  return { ...phone, listener: startTransport.mock.lastCall?.[0] };
}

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

it('writes format version 1', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T16:18:42.550Z') });
  mockNextIds('11jaflimbg', 'second', BOOK_ID, '2jmks4ud3b', FAILED_TRANSFER_ID);
  const fixture = await createTransferFixture(['One\n', 'Two\n', 'Three\n']);

  await fixture.completeSend(['c0', 'c1']);
  await fixture.renameChapter('c1', 'Fog');
  fixture.watch.linkOptions.toPhone = dropMessages(({ type }) => type === 'saved');
  await fixture.completeSend(['c2']);

  expect(decodeFiles(fixture.phone.fileStore)).toEqual(
    decodeFiles(loadFixture('phone-transfers-v1')),
  );
});
