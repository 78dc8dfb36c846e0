import { dropMessages } from '../../../../../../test/fakes/transfer/MemoryLink';
import { createTransferFixture } from '../../../../../../test/fakes/transfer/TransferFixture';

jest.useFakeTimers();

async function createFreeTierFixture(chapterTexts?: string[]) {
  const fixture = await createTransferFixture(chapterTexts);
  fixture.phone.database.entitlement.updateValue({ tier: 'free' });
  return fixture;
}

it('counts a transfer of three groups as one sync', async () => {
  const fixture = await createFreeTierFixture(Array<string>(12).fill('Text\n'));

  await fixture.completeSend();

  expect(fixture.syncsUsed).toBe(1);
});

it('counts a duplicated saved once', async () => {
  const fixture = await createFreeTierFixture();
  fixture.watch.linkOptions.toPhone = (message, deliver) => {
    deliver(message);
    deliver(message);
  };

  await fixture.completeSend();

  expect(fixture.syncsUsed).toBe(1);
});

it('starts no transfer after the free sync', async () => {
  const fixture = await createFreeTierFixture();
  fixture.phone.database.entitlement.updateValue({ syncsUsed: 1 });

  expect(await fixture.sendChapters()).toEqual({ status: 'paywall' });
  expect(fixture.phone.database.transfers.getRows()).toEqual([]);
});

it('gives the free sync to only one of two simultaneous Sends', async () => {
  const fixture = await createFreeTierFixture();

  const results = await Promise.all([fixture.sendChapters(), fixture.sendChapters()]);

  expect(results.map(({ status }) => status)).toEqual(['queued', 'paywall']);
});

it('releases the free sync when the transfer fails', async () => {
  const fixture = await createFreeTierFixture();
  fixture.watch.linkOptions.toPhone = dropMessages(({ type }) => type === 'saved');

  await fixture.completeSend();

  expect(fixture.phone.transferQueue.isPaywallRequired()).toBe(false);
});

it('releases the free sync when the transfer is cancelled', async () => {
  const fixture = await createFreeTierFixture();
  await fixture.sendChapters();

  await fixture.cancelTransfer();

  expect(fixture.phone.transferQueue.isPaywallRequired()).toBe(false);
});

it('checks the paywall on a retry', async () => {
  const fixture = await createFreeTierFixture();
  await fixture.sendChapters();
  await fixture.cancelTransfer();
  fixture.phone.database.entitlement.updateValue({ syncsUsed: 1 });

  expect(await fixture.retryTransfer()).toEqual({ status: 'paywall' });
});
