import { DEFAULT_READING_PREFS } from '@reader/protocol';
import { dropMessages } from '../../../../../../test/fakes/transfer/MemoryLink';
import {
  createTransferFixture,
  SECOND_WATCH_ID,
  type TransferFixture,
  WATCH_ID,
} from '../../../../../../test/fakes/transfer/TransferFixture';

jest.useFakeTimers();

async function loadStatuses({ phone, bookId }: TransferFixture) {
  return Object.fromEntries(await phone.watchCopies.loadChapterStatuses(WATCH_ID, bookId));
}

async function reportPosition({ watch, bookId }: TransferFixture, offset: number) {
  await watch.receiver.library.saveReadingOffset(bookId, offset);
  watch.receiver.reportBookState(bookId);
  await jest.runAllTimersAsync();
}

describe('changes on the phone', () => {
  it('adds the chapters of separate Sends', async () => {
    const fixture = await createTransferFixture();

    await fixture.completeSend(['c0']);
    await fixture.completeSend(['c2']);

    expect(fixture.copy).toMatchObject({ savedChapterCount: 2, isOutdated: false });
  });

  it('marks only the edited chapter as outdated', async () => {
    const fixture = await createTransferFixture();
    await fixture.completeSend(['c0', 'c1']);

    await fixture.renameChapter('c1', 'Fog');
    await jest.runAllTimersAsync();

    expect(await loadStatuses(fixture)).toEqual({ c0: 'saved', c1: 'outdated' });
    expect(fixture.copy?.isOutdated).toBe(true);
  });

  it('ignores the edit of a chapter that is not on the watch', async () => {
    const fixture = await createTransferFixture();
    await fixture.completeSend(['c0']);

    await fixture.renameChapter('c2', 'Fog');
    await jest.runAllTimersAsync();

    expect(fixture.copy?.isOutdated).toBe(false);
  });

  it('leaves the copy outdated after an edit during the transfer', async () => {
    const fixture = await createTransferFixture();
    await fixture.sendChapters();

    await fixture.renameChapter('c1', 'Fog');
    await jest.runAllTimersAsync();

    expect(fixture.transfer.state).toBe('saved');
    expect(fixture.copy?.isOutdated).toBe(true);
  });

  it('sends the edited chapters on a retry', async () => {
    const fixture = await createTransferFixture();
    await fixture.sendChapters();
    await fixture.cancelTransfer();
    await fixture.renameChapter('c1', 'Fog');

    await fixture.retryTransfer();
    await jest.runAllTimersAsync();

    expect(fixture.copy).toMatchObject({ savedChapterCount: 3, isOutdated: false });
  });

  it('keeps a chapter outdated when only another group of its Send is confirmed', async () => {
    const fixture = await createTransferFixture();
    fixture.phone.watchRegistry.updateTransferSettings(WATCH_ID, { chaptersPerSend: 1 });
    await fixture.completeSend();
    await fixture.renameChapter('c0', 'Rain');
    await fixture.renameChapter('c1', 'Fog');
    fixture.watch.linkOptions.toPhone = dropMessages(({ type }) => type === 'saved', 1);

    await fixture.completeSend();

    expect(await loadStatuses(fixture)).toEqual({ c0: 'outdated', c1: 'saved', c2: 'saved' });
  });

  it('keeps a chapter outdated when the font size of its unconfirmed Send is reverted', async () => {
    const fixture = await createTransferFixture();
    const { settings } = fixture.phone.database;
    await fixture.completeSend();
    settings.updateValue({ readingPrefs: { ...DEFAULT_READING_PREFS, fontSize: 24 } });
    fixture.watch.linkOptions.toPhone = dropMessages(({ type }) => type === 'saved');
    await fixture.completeSend(['c1']);

    settings.updateValue({ readingPrefs: DEFAULT_READING_PREFS });

    expect(await loadStatuses(fixture)).toEqual({ c0: 'saved', c1: 'outdated', c2: 'saved' });
  });

  it('marks only a paginated copy as outdated when the font size changes', async () => {
    const fixture = await createTransferFixture();
    const { settings, watchCopies } = fixture.phone.database;
    await fixture.completeSend(['c0'], WATCH_ID);
    await fixture.completeSend(['c0'], SECOND_WATCH_ID);

    settings.updateValue({ readingPrefs: { ...DEFAULT_READING_PREFS, fontSize: 24 } });
    await jest.runAllTimersAsync();

    expect(watchCopies.getRows()).toMatchObject([
      { watchId: WATCH_ID, isOutdated: true },
      { watchId: SECOND_WATCH_ID, isOutdated: false },
    ]);
  });
});

describe('reports from the watch', () => {
  it('stores the reading position with its chapter', async () => {
    const fixture = await createTransferFixture(['One\n', 'Two\n']);
    await fixture.completeSend();

    await reportPosition(fixture, 5);

    const expectedPosition = { offset: 5, chapterIndex: 1, chapterTitle: 'Two' };
    expect(fixture.copy?.position).toMatchObject(expectedPosition);
  });

  it('keeps the later position when two reports arrive in reverse order', async () => {
    const fixture = await createTransferFixture(['One\n', 'Two\n']);
    const { receiver, linkOptions } = fixture.watch;
    await fixture.completeSend();
    linkOptions.toPhone = (message, deliver) => setTimeout(() => deliver(message), 10_000);
    await receiver.library.saveReadingOffset(fixture.bookId, 1);
    receiver.reportBookState(fixture.bookId);
    jest.advanceTimersByTime(5_000);
    linkOptions.toPhone = undefined;

    await reportPosition(fixture, 5);

    expect(fixture.copy?.position?.offset).toBe(5);
  });

  it('finds the next chapters after the position that the watch lacks', async () => {
    const fixture = await createTransferFixture(Array<string>(8).fill('Text\n'));
    await fixture.completeSend(['c2', 'c3', 'c5']);
    await reportPosition(fixture, 3 * 'Text\n'.length);

    const ids = await fixture.phone.watchCopies.findNextChapterIds(WATCH_ID, fixture.bookId, 2);

    expect(ids).toEqual(['c4', 'c6']);
  });

  it('counts the chapters that bookState reports without a saved', async () => {
    const fixture = await createTransferFixture();
    fixture.watch.linkOptions.toPhone = dropMessages(({ type }) => type === 'saved');
    await fixture.completeSend(['c0', 'c1']);

    await reportPosition(fixture, 0);

    expect(fixture.copy?.savedChapterCount).toBe(2);
  });

  it('includes a stored chapter without a saved in the next chapters', async () => {
    const fixture = await createTransferFixture();
    await fixture.completeSend(['c0']);
    fixture.watch.linkOptions.toPhone = dropMessages(({ type }) => type === 'saved');
    await fixture.completeSend(['c1']);
    await reportPosition(fixture, 0);

    const ids = await fixture.phone.watchCopies.findNextChapterIds(WATCH_ID, fixture.bookId, 2);

    expect(ids).toEqual(['c1', 'c2']);
  });

  it('removes the copy when the wearer deletes the book', async () => {
    const fixture = await createTransferFixture();
    await fixture.completeSend();

    await fixture.watch.receiver.library.deleteBook(fixture.bookId);
    await jest.runAllTimersAsync();

    expect(fixture.copy).toBeUndefined();
  });

  it('removes the copy when the reader is reinstalled with a lower stateVersion', async () => {
    const fixture = await createTransferFixture();
    await fixture.completeSend();
    jest.setSystemTime(Date.now() - 3_600_000);

    fixture.watch.fileStore.files.clear();
    await fixture.watch.restartReader();
    await fixture.watch.receiver.handleMessage({ type: 'hello', protocolVersion: 1 });
    await jest.runAllTimersAsync();

    expect(fixture.copy).toBeUndefined();
  });

  it.each(['watchInfo', 'bookState'])('ignores a %s from before the last saved', async (type) => {
    const fixture = await createTransferFixture();
    fixture.watch.linkOptions.toPhone = (message, deliver) => {
      deliver(message);
      if (message.type === type) setTimeout(() => deliver(message), 10_000);
    };

    await fixture.sendChapters(['c0']);
    await fixture.completeSend(['c1']);

    expect(fixture.copy?.savedChapterCount).toBe(2);
  });

  it('ignores a saved from before the deletion of its book', async () => {
    const fixture = await createTransferFixture();
    fixture.watch.linkOptions.toPhone = (message, deliver) => {
      setTimeout(() => deliver(message), message.type === 'saved' ? 10_000 : 0);
    };
    await fixture.sendChapters();
    await jest.advanceTimersByTimeAsync(1_000);

    await fixture.watch.receiver.library.deleteBook(fixture.bookId);
    await jest.runAllTimersAsync();

    expect(fixture.copy).toBeUndefined();
  });
});
