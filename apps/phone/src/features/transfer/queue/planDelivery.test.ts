import {
  createTransferFixture,
  WATCH_ID,
} from '../../../../../../test/fakes/transfer/TransferFixture';

jest.useFakeTimers();

async function createFixtureWithSavedChapters(chapterIds: string[], chapterTexts?: string[]) {
  const fixture = await createTransferFixture(chapterTexts);
  await fixture.completeSend(chapterIds);
  fixture.watch.clearSentMessages();
  return fixture;
}

it('sends no header for the chapters that the watch has', async () => {
  const fixture = await createFixtureWithSavedChapters(['c0', 'c2']);

  await fixture.completeSend();

  expect(fixture.sentHeaders).toMatchObject([{ chapters: [{ id: 'c1' }] }]);
});

it('renames a chapter on the watch without chunks', async () => {
  const fixture = await createFixtureWithSavedChapters(['c0', 'c1', 'c2']);
  await fixture.renameChapter('c1', 'Fog');

  await fixture.completeSend();

  const chapters = await fixture.watch.receiver.library.loadChapters(fixture.bookId);
  expect(chapters.map(({ title }) => title)).toEqual(['One', 'Fog', 'Three']);
  expect(fixture.sentChunks).toEqual([]);
});

it('delivers a new book title when the watch has every chapter', async () => {
  const fixture = await createFixtureWithSavedChapters(['c0', 'c1', 'c2']);
  fixture.phone.bookRepository.renameBook(fixture.bookId, 'Weather');

  await fixture.completeSend();

  const { books } = fixture.watch.receiver.library.state.getState();
  expect(books).toMatchObject([{ title: 'Weather' }]);
});

it('sends everything again after the book was deleted on a disconnected watch', async () => {
  const fixture = await createFixtureWithSavedChapters(['c0', 'c1']);
  fixture.watch.disconnectWatch();
  await fixture.watch.receiver.library.deleteBook(fixture.bookId);
  fixture.watch.connectWatch();

  await fixture.completeSend();

  expect(fixture.sentChapterIds).toEqual(['c0', 'c1', 'c2']);
});

it('adds a chapter that a late bookState reports as missing', async () => {
  const fixture = await createFixtureWithSavedChapters(['c0', 'c1']);
  const { fileStore, receiver, linkOptions } = fixture.watch;
  const [payloadPath = ''] = fileStore.findFilePaths(`library/books/${fixture.bookId}/payloads`);
  await fileStore.deletePath(payloadPath);
  await receiver.library.readPart(fixture.bookId, 0);
  linkOptions.toPhone = (message, deliver) => {
    setTimeout(() => deliver(message), message.type === 'bookState' ? 15 : 10);
  };

  await fixture.completeSend();

  expect(fixture.sentChapterIds).toEqual(['c2', 'c0']);
});

it('estimates the size and duration of the missing chapters only', async () => {
  const chapterTexts = ['a'.repeat(5_000), 'b'.repeat(3_000)];
  const { phone, bookId } = await createFixtureWithSavedChapters(['c0'], chapterTexts);

  const request = { watchId: WATCH_ID, bookId, chapterIds: ['c0', 'c1'] };
  const estimate = await phone.transferQueue.estimateTransfer(request);

  expect(estimate).toEqual({ payloadBytes: 3_000, seconds: 3, fittingChapterCount: 2 });
});

it('asks the watch again when its report of a full disk is older than 5 minutes', async () => {
  const fixture = await createTransferFixture();
  fixture.watch.fileStore.capacityBytes = 0;
  await fixture.completeSend();
  fixture.watch.fileStore.capacityBytes = 1_000_000;
  jest.advanceTimersByTime(5 * 60_000);

  await fixture.completeSend();

  expect(fixture.transfer.state).toBe('saved');
});

it('rejects a Send without chapters', async () => {
  const fixture = await createTransferFixture();

  await expect(fixture.sendChapters([])).rejects.toThrow('chapterIds must name at least one');
});
