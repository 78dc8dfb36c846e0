import { uniq } from 'es-toolkit';
import { dropMessages } from '../../../../../../test/fakes/transfer/MemoryLink';
import {
  createTransferFixture,
  SECOND_WATCH_ID,
} from '../../../../../../test/fakes/transfer/TransferFixture';

jest.useFakeTimers();

it('runs the transfers of one watch first in, first out', async () => {
  const fixture = await createTransferFixture();

  await fixture.sendChapters(['c2']);
  await fixture.sendChapters(['c0']);
  await fixture.completeSend(['c1']);

  expect(fixture.sentChapterIds).toEqual(['c2', 'c0', 'c1']);
});

it('keeps a transfer queued while an earlier one awaits its confirmation', async () => {
  const fixture = await createTransferFixture();
  fixture.watch.linkOptions.toPhone = dropMessages(({ type }) => type === 'saved');

  await fixture.sendChapters(['c0']);
  await fixture.sendChapters(['c1']);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(fixture.transfer.state).toBe('queued');
});

it('does not let a silent watch delay another watch', async () => {
  const fixture = await createTransferFixture();
  fixture.watch.linkOptions.toPhone = dropMessages(() => true);

  await fixture.sendChapters(['c0']);
  await fixture.sendChapters(['c0'], SECOND_WATCH_ID);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(fixture.transfer.state).toBe('saved');
});

it('keeps a transfer queued until the watch reconnects', async () => {
  const fixture = await createTransferFixture();
  fixture.watch.disconnectWatch();
  await fixture.completeSend();
  expect(fixture.transfer.state).toBe('queued');

  fixture.watch.connectWatch();
  await jest.runAllTimersAsync();

  expect(fixture.transfer.state).toBe('saved');
});

it('continues at launch with the first unconfirmed group', async () => {
  const fixture = await createTransferFixture(Array<string>(7).fill('Text\n'));
  fixture.watch.linkOptions.toWatch = dropMessages(
    (message) => message.type === 'chunk' && message.chapterId === 'c5',
    1,
  );
  await fixture.sendChapters();
  await jest.advanceTimersByTimeAsync(1_000);
  fixture.watch.clearSentMessages();

  await fixture.restartPhone();
  await jest.runAllTimersAsync();

  expect(fixture.sentHeaders).toMatchObject([{ chapters: [{ id: 'c5' }, { id: 'c6' }] }]);
  expect(fixture.transfer.state).toBe('saved');
});

it('continues in the foreground a transfer that lost its connection in the background', async () => {
  const fixture = await createTransferFixture();
  const states: string[] = [];
  await fixture.sendChapters();
  fixture.phone.database.transfers.addRowListener(() => states.push(fixture.transfer.state));
  fixture.phone.lifecycle.setState({ isForeground: false });
  fixture.watch.linkOptions.toWatch = dropMessages(({ type }) => type === 'book', 4);
  await jest.runAllTimersAsync();

  fixture.phone.lifecycle.setState({ isForeground: true });
  await jest.runAllTimersAsync();

  expect(uniq(states)).toEqual(['sending', 'queued', 'awaitingConfirm', 'saved']);
});

it('keeps sending while the app runs in the background', async () => {
  const fixture = await createTransferFixture();
  await fixture.sendChapters();

  fixture.phone.lifecycle.setState({ isForeground: false });
  await jest.runAllTimersAsync();

  expect(fixture.transfer.state).toBe('saved');
});

it('resolves resumeTransfers when the attempts have ended', async () => {
  const fixture = await createTransferFixture();
  await fixture.sendChapters();

  const finalState = fixture.phone.transferQueue
    .resumeTransfers()
    .then(() => fixture.transfer.state);
  await jest.runAllTimersAsync();

  expect(await finalState).toBe('saved');
});
