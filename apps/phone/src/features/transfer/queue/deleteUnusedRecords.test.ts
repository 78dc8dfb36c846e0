import {
  createTransferFixture,
  SECOND_WATCH_ID,
} from '../../../../../../test/fakes/transfer/TransferFixture';

jest.useFakeTimers();

it('cancels the transfer of a deleted book', async () => {
  const fixture = await createTransferFixture();
  await fixture.sendChapters();
  await jest.advanceTimersByTimeAsync(25);

  await fixture.phone.bookRepository.deleteBook(fixture.bookId);
  await jest.runAllTimersAsync();

  expect(fixture.watch.sentMessages.map(({ type }) => type)).toEqual(['hello', 'book', 'cancel']);
});

it('removes every record of a deleted book from the phone', async () => {
  const fixture = await createTransferFixture();
  const { database, bookRepository, fileStore } = fixture.phone;
  fixture.secondWatch.disconnectWatch();
  await fixture.sendChapters(['c0']);
  await fixture.completeSend(['c0'], SECOND_WATCH_ID);

  await bookRepository.deleteBook(fixture.bookId);
  await jest.runAllTimersAsync();

  expect([...database.transfers.getRows(), ...database.watchCopies.getRows()]).toEqual([]);
  expect([...fileStore.files.keys()]).toEqual(['database.json']);
});

it('leaves a deleted book on the watch', async () => {
  const fixture = await createTransferFixture(['One\n']);
  await fixture.completeSend();

  await fixture.phone.bookRepository.deleteBook(fixture.bookId);
  await jest.runAllTimersAsync();

  expect(await fixture.readWatchText()).toBe('One\n');
});

it('keeps the 20 latest finished transfers', async () => {
  const fixture = await createTransferFixture();

  for (let sendIndex = 0; sendIndex < 25; sendIndex++) {
    await fixture.completeSend();
  }

  const revisions = fixture.phone.database.transfers.getRows().map(({ revision }) => revision);
  expect(revisions).toHaveLength(20);
  expect(Math.min(...revisions)).toBe(6);
});

it('reads only the database at launch when no transfer is unfinished', async () => {
  const fixture = await createTransferFixture();
  await fixture.completeSend();
  const readBytes = jest.spyOn(fixture.phone.fileStore, 'readBytes');

  await fixture.restartPhone();
  fixture.watch.receiver.reportBookState(fixture.bookId);
  await jest.runAllTimersAsync();

  expect(readBytes.mock.calls).toEqual([['database.json']]);
});
