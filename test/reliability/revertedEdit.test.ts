import { mergeWithNextChapter } from '@reader/book';
import type { WatchFamily } from '@reader/protocol';
import { processEvents, startLinkedDevices } from './startLinkedDevices';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** The watch ends with "Two" and "Three" merged, and the phone has no `saved` for that. */
async function revertCancelledMerge(family: WatchFamily) {
  const devices = await startLinkedDevices(family, ['One\n', 'Two\n', 'Three\n']);
  const { bookId, receiver, watchConditions } = devices;
  const { bookRepository, transferQueue } = devices.getPhone();
  const loadWatchTitles = async () =>
    (await receiver.library.loadChapters(bookId)).map(({ title }) => title);
  await devices.enqueueBook();
  await processEvents();

  const chapters = await bookRepository.loadChapters(bookId);
  await bookRepository.saveChapters(bookId, mergeWithNextChapter(chapters, 'c1'));
  watchConditions.setState({ sendsSaved: false });
  const transferId = await devices.enqueueBook();
  await processEvents();
  await transferQueue.cancelTransfer(transferId);
  expect(await loadWatchTitles()).toEqual(['One', 'Two']);

  watchConditions.setState({ sendsSaved: true });
  await bookRepository.saveChapters(bookId, chapters);
  await processEvents();
  return { ...devices, loadWatchTitles };
}

describe.each(['openPlatform', 'phoneMaker', 'fitness'] as const)(
  'after a merge is sent to %s, cancelled and undone',
  (family) => {
    it('marks the copy as outdated', async () => {
      const devices = await revertCancelledMerge(family);

      expect(devices.getCopy()?.isOutdated).toBe(true);
    });

    it('restores the chapters with the next Send, also after a restart', async () => {
      const devices = await revertCancelledMerge(family);
      await devices.restartPhone();

      await devices.enqueueBook();
      await processEvents();

      expect(await devices.loadWatchTitles()).toEqual(['One', 'Two', 'Three']);
      expect(devices.getCopy()?.isOutdated).toBe(false);
    });
  },
);
