import {
  createTransferFixture,
  SECOND_WATCH_ID,
  WATCH_ID,
} from '../../../../../../test/fakes/transfer/TransferFixture';

jest.useFakeTimers();

it('saves each detected watch with the defaults of its family', async () => {
  const { phone } = await createTransferFixture();

  expect(phone.database.watches.getRows()).toMatchObject([
    { family: 'fitness', name: 'Test Watch', chunkSizeBytes: 1_024, chaptersPerSend: 5 },
    { family: 'openPlatform', name: 'Test Watch', chunkSizeBytes: 8_192, chaptersPerSend: 5 },
  ]);
});

it('combines the statuses and issues of the transports', async () => {
  const { phone, watch, transport } = await createTransferFixture();

  watch.disconnectWatch();
  transport.state.setState({ issue: 'bluetoothOff' });

  expect(phone.watchRegistry.state.getState()).toEqual({
    statuses: { [WATCH_ID]: 'unreachable', [SECOND_WATCH_ID]: 'connected' },
    issues: { fitness: 'bluetoothOff' },
    isSearching: false,
  });
});

it('keeps the name that the user chose when the watch is detected again', async () => {
  const { phone, watch } = await createTransferFixture();
  phone.watchRegistry.renameWatch(WATCH_ID, 'Running watch');

  await watch.restartReader();

  expect(phone.database.watches.getRow(WATCH_ID).name).toBe('Running watch');
});

it.each([
  [{ chunkSizeBytes: 16_384 }, 'chunkSizeBytes must be an integer in [256, 8192], got 16384'],
  [{ chaptersPerSend: 0 }, 'chaptersPerSend must be an integer in [1, 50], got 0'],
  [{ chaptersPerSend: 1.5 }, 'chaptersPerSend must be an integer in [1, 50], got 1.5'],
])('rejects the Garmin setting %j', async (settings, message) => {
  const { phone } = await createTransferFixture();

  expect(() => phone.watchRegistry.updateTransferSettings(WATCH_ID, settings)).toThrow(message);
});

describe('forgetting a watch', () => {
  it('deletes its transfers and copies', async () => {
    const fixture = await createTransferFixture();
    const { database, watchRegistry } = fixture.phone;
    await fixture.completeSend(['c0']);
    await fixture.sendChapters(['c1']);

    await watchRegistry.forgetWatch(WATCH_ID);
    await jest.runAllTimersAsync();

    expect([...database.transfers.getRows(), ...database.watchCopies.getRows()]).toEqual([]);
  });

  it('hides a watch that stays paired until its family is restored', async () => {
    const { phone, watch } = await createTransferFixture();

    await phone.watchRegistry.forgetWatch(WATCH_ID);
    await watch.restartReader();
    expect(phone.database.watches.findRow(WATCH_ID)).toBeUndefined();

    phone.watchRegistry.restoreForgottenWatches('fitness');
    expect(phone.database.watches.findRow(WATCH_ID)).toBeDefined();
  });

  it('shows a watch that is paired again', async () => {
    const { phone, watch, transport } = await createTransferFixture();
    transport.forgetWatch = async () => transport.state.setState({ watches: [] });
    await phone.watchRegistry.forgetWatch(WATCH_ID);

    await watch.restartReader();

    expect(phone.database.watches.findRow(WATCH_ID)).toBeDefined();
  });
});
