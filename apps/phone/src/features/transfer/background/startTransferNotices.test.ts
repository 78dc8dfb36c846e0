import { createI18n } from '@reader/common/src/i18n/createI18n';
import { createFakeTransferNotifier } from '../../../../../../test/fakes/createFakeTransferNotifier';
import { createTransferFixture } from '../../../../../../test/fakes/transfer/TransferFixture';
import { generateChapterTexts } from '../../../../../../test/support/generateBook';
import { resources } from '../../../i18n/resources';
import { startTransferNotices } from './startTransferNotices';

jest.useFakeTimers();

async function startTransfer(notifier = createFakeTransferNotifier()) {
  const chapterTexts = generateChapterTexts({ chapterCount: 3, chapterLength: 50_000 });
  const fixture = await createTransferFixture(chapterTexts);
  const i18nInstance = createI18n('en', resources);
  startTransferNotices({ ...fixture.phone, transferNotifier: notifier, i18nInstance });
  await fixture.sendChapters();
  await jest.advanceTimersByTimeAsync(100);
  return { fixture, notifier };
}

it('shows the book and its status while sending', async () => {
  const { notifier } = await startTransfer();

  expect(notifier.state.getState().activeNotices).toMatchObject([
    { bookTitle: 'Test Book', statusText: 'Sending chapter 1 of 3' },
  ]);
});

it('updates the progress at most once per second', async () => {
  const { notifier } = await startTransfer();
  const showNotice = jest.spyOn(notifier, 'showNotice');

  await jest.advanceTimersByTimeAsync(1_500);

  expect(showNotice).toHaveBeenCalledTimes(1);
});

it('ends the notice when the watch has saved the book', async () => {
  const { notifier } = await startTransfer();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(notifier.state.getState()).toMatchObject({
    activeNotices: [],
    endedNotices: [{ state: 'saved', fraction: 1 }],
  });
});

it('reports a confirmation that arrives after a failure', async () => {
  const { fixture, notifier } = await startTransfer();
  const { transfers } = fixture.phone.database;
  transfers.updateRow(fixture.transferId, { state: 'failed' });

  transfers.updateRow(fixture.transferId, { state: 'saved' });
  await jest.advanceTimersByTimeAsync(100);

  expect(notifier.state.getState().endedNotices).toMatchObject([
    { state: 'failed' },
    { state: 'saved' },
  ]);
});

it('ends the notice when the book is deleted', async () => {
  const { fixture, notifier } = await startTransfer();

  await fixture.phone.bookRepository.deleteBook(fixture.bookId);
  await jest.advanceTimersByTimeAsync(100);

  expect(notifier.state.getState().activeNotices).toEqual([]);
});

it('cancels the transfer when the user presses Cancel in the notice', async () => {
  const { fixture, notifier } = await startTransfer();

  notifier.pressCancel(fixture.transferId);
  await jest.advanceTimersByTimeAsync(100);

  expect(fixture.transfer.state).toBe('cancelled');
});

it('completes the transfer when the notice cannot be shown', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const notifier = createFakeTransferNotifier();
  jest.spyOn(notifier, 'showNotice').mockRejectedValue(new Error('Permission denied'));
  const { fixture } = await startTransfer(notifier);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(fixture.transfer.state).toBe('saved');
});
