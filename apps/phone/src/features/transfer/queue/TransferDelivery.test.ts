import { DATABASE_PATH } from '../../../../../../test/fakes/createFakeDatabaseStorage';
import { createTransferFixture } from '../../../../../../test/fakes/transfer/TransferFixture';

jest.useFakeTimers();

it.each([
  [2, 'phoneAppOutdated'],
  [0, 'watchAppOutdated'],
])('sends nothing to a watch of protocol version %d and fails with %s', async (version, error) => {
  const fixture = await createTransferFixture();
  fixture.watch.linkOptions.toPhone = (message, deliver) =>
    deliver(message.type === 'watchInfo' ? { ...message, protocolVersion: version } : message);

  await fixture.completeSend();

  expect(fixture.watch.sentMessages.map(({ type }) => type)).toEqual(['hello']);
  expect(fixture.transfer).toMatchObject({ state: 'failed', error });
  expect(fixture.syncsUsed).toBe(0);
});

it('sends no header for an edited chapter while the database cannot be saved', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const fixture = await createTransferFixture();
  const { fileStore } = fixture.phone;
  await fixture.completeSend();
  await fixture.renameChapter('c1', 'Fog');
  fixture.watch.clearSentMessages();
  await fixture.sendChapters();
  await jest.advanceTimersByTimeAsync(0);
  const writeFile = fileStore.writeFile.bind(fileStore);
  fileStore.writeFile = (path, content) =>
    path === DATABASE_PATH ? Promise.reject(new Error('Disk I/O error')) : writeFile(path, content);

  await jest.runAllTimersAsync();

  expect(fixture.sentHeaders).toEqual([]);
  expect(fixture.transfer.error).toBe('phoneStorage');
  warn.mockRestore();
});

describe('200 KB in chapters of 20,000 bytes', () => {
  async function sendToWatch(freeBytes: number) {
    const fixture = await createTransferFixture(Array<string>(10).fill('x'.repeat(20_000)));
    fixture.watch.linkOptions.toPhone = (message, deliver) =>
      deliver(message.type === 'watchInfo' ? { ...message, freeBytes } : message);
    await fixture.completeSend();
    return fixture;
  }

  it('is saved on a watch with 6,000,000,000 bytes free', async () => {
    const fixture = await sendToWatch(6_000_000_000);

    expect(fixture.transfer.state).toBe('saved');
  });

  it('fails before the first header when the watch first reports 50,000 bytes free', async () => {
    const fixture = await sendToWatch(50_000);

    expect(fixture.transfer).toMatchObject({ state: 'failed', error: 'storageFull' });
    expect(fixture.sentHeaders).toEqual([]);
  });

  it('is refused with the number of chapters that fit into 50,000 known free bytes', async () => {
    const fixture = await sendToWatch(50_000);

    expect(await fixture.sendChapters()).toEqual({ status: 'storageFull', fittingChapterCount: 2 });
  });
});
