import { createTransferFixture } from '../../../../../../test/fakes/transfer/TransferFixture';
import { startBackgroundScheduling } from './startBackgroundScheduling';

jest.useFakeTimers();

it('enables the task from Send until the transfer ends', async () => {
  const fixture = await createTransferFixture();
  const setResumeTaskEnabled = jest.fn();
  startBackgroundScheduling(fixture.phone.database.transfers, { setResumeTaskEnabled });

  await fixture.sendChapters();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(setResumeTaskEnabled.mock.calls).toEqual([[false], [true], [false]]);
});
