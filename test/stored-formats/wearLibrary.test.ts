import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { buildTestGroups } from '../fakes/transfer/testGroups';
import { openTestReceiver, readStoredText, storeGroups } from '../fakes/transfer/testReceiver';
import { decodeFiles, loadFixture } from './loadFixture';
import { mockNextIds } from './mockNextIds';

jest.useFakeTimers({ now: new Date('2027-01-08T16:18:42Z') });

it('opens format version 1', async () => {
  const { library } = await openTestReceiver({ fileStore: loadFixture('wear-library-v1') });

  expect(library.findBook('b1')).toMatchObject({ title: 'Test Book', readingOffset: 3 });
  expect(await readStoredText(library)).toBe('ABCDEFGHIJKLMNOP春');
});

it('writes format version 1', async () => {
  mockNextIds('s8ghg07bah');
  const fileStore = new MemoryFileStore();
  const receiver = await openTestReceiver({ fileStore });

  await storeGroups(receiver, await buildTestGroups(Array.from('ABCDEFGHIJKLMNOP春')));
  await receiver.library.saveReadingOffset('b1', 3);

  expect(decodeFiles(fileStore)).toEqual(decodeFiles(loadFixture('wear-library-v1')));
});
