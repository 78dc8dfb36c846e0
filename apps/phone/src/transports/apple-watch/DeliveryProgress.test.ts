import {
  buildTestGroups,
  createGroupSource,
  createTestDelivery,
  plainTextEncoder,
} from '../../../../../test/fakes/transfer/testGroups';
import { DeliveryProgress } from './DeliveryProgress';

/** One file with two groups of 100 payload bytes. */
async function trackFile() {
  const texts = ['a'.repeat(100), 'b'.repeat(100)];
  const onProgress = jest.fn();
  const progress = new DeliveryProgress(
    createTestDelivery(createGroupSource(texts), { onProgress }),
  );
  const overrides = { encoder: plainTextEncoder, getChaptersPerSend: () => 1 };
  for (const group of await buildTestGroups(texts, overrides)) progress.addGroup('file', group);
  return { progress, onProgress };
}

it("assigns a file's progress to its groups in order", async () => {
  const { progress, onProgress } = await trackFile();

  progress.setFraction('file', 0.75);

  expect(onProgress.mock.calls).toEqual([
    [{ groupIndex: 0, sentByteCount: 100, ackedByteCount: 100 }],
    [{ groupIndex: 1, sentByteCount: 50, ackedByteCount: 50 }],
  ]);
});

it('reports no decrease when a file is retried', async () => {
  const { progress, onProgress } = await trackFile();
  progress.setFraction('file', 0.4);

  progress.setFraction('file', 0.1);

  expect(onProgress).toHaveBeenCalledTimes(1);
});
