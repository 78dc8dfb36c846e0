import { dropMessages } from '../../../../../../test/fakes/transfer/MemoryLink';
import { createTransferFixture } from '../../../../../../test/fakes/transfer/TransferFixture';

const CHUNK_BYTES = 1_024;

jest.useFakeTimers();

it('continues at the data of chunk 4 when a restarted watch has kept only chunks 0 to 3', async () => {
  const text = Array.from('01234567', (digit) => digit.repeat(CHUNK_BYTES)).join('');
  const fixture = await createTransferFixture([text]);
  const { watch } = fixture;
  watch.linkOptions.toWatch = dropMessages(
    (message) => message.type === 'chunk' && message.seq > 5,
  );
  await fixture.completeSend();
  expect(fixture.transfer).toMatchObject({ state: 'failed', bytesAcked: 6 * CHUNK_BYTES });

  const [partialPath = ''] = watch.fileStore.findFilePaths('library/partial');
  await watch.fileStore.writeFile(partialPath, text.slice(0, 4 * CHUNK_BYTES));
  watch.linkOptions.toWatch = undefined;
  await watch.restartReader();
  watch.clearSentMessages();
  await fixture.retryTransfer();
  await jest.runAllTimersAsync();

  const firstDigits = fixture.sentChunks.map(({ data }) => String.fromCharCode(data[0] ?? 0));
  expect(firstDigits).toEqual(['4', '5', '6', '7']);
  expect(await fixture.readWatchText()).toBe(text);
  expect(fixture.syncsUsed).toBe(1);
});

it('sends only the third chapter after the reader closed with two of three', async () => {
  const fixture = await createTransferFixture(['One\n', 'Two\n', 'Three\n']);
  fixture.disconnectAt((message) => message.type === 'chunk' && message.chapterId === 'c2');
  await fixture.completeSend();
  await fixture.watch.restartReader();
  fixture.watch.clearSentMessages();

  await fixture.retryTransfer();
  await jest.runAllTimersAsync();

  expect(fixture.sentChapterIds).toEqual(['c2']);
  expect(fixture.transfer.state).toBe('saved');
});

it('leaves one incomplete part and no book after five cancellations at 50%', async () => {
  const chapterTexts = Array.from('abcde', (letter) => letter.repeat(4 * CHUNK_BYTES));
  const fixture = await createTransferFixture(chapterTexts);
  const { watch } = fixture;
  watch.linkOptions.toWatch = dropMessages(
    (message) => message.type === 'chunk' && message.seq > 1,
  );

  for (const chapterId of ['c0', 'c1', 'c2', 'c3', 'c4']) {
    await fixture.sendChapters([chapterId]);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(fixture.progress?.fraction).toBe(0.5);
    await fixture.cancelTransfer();
  }
  await jest.runAllTimersAsync();

  const expectedPaths = ['library/device.json', expect.stringContaining('library/partial/')];
  expect([...watch.fileStore.files.keys()]).toEqual(expectedPaths);
  expect(watch.receiver.library.state.getState().books).toEqual([]);
});
