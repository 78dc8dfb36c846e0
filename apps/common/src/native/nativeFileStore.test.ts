import { StorageFullError } from '@reader/platform';
import { noop } from 'es-toolkit';
import { disk, File } from '../../../../test/production/expoFileSystemMock';
import { nativeFileStore } from './nativeFileStore';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../../../test/production/expoFileSystemMock'),
);

beforeEach(async () => {
  disk.files.clear();
  disk.capacityBytes = 1_000_000_000;
  await nativeFileStore.writeFile('books/a.json', 'old');
});

async function interruptWrite(allowedStepCount: number) {
  disk.allowedStepCount = allowedStepCount;
  await nativeFileStore.writeFile('books/a.json', 'new').catch(noop);
  disk.allowedStepCount = Infinity;
}

it.each([
  [1, 'old'],
  [2, 'old'],
  [3, 'new'],
  [4, 'new'],
  [5, 'new'],
])('after %d steps of a write, reads the %s content', async (stepCount, expectedContent) => {
  await interruptWrite(stepCount);

  expect(await nativeFileStore.readText('books/a.json')).toBe(expectedContent);
});

it.each([1, 2, 3, 4])('after %d steps of a write, lists no temporary file', async (stepCount) => {
  await interruptWrite(stepCount);

  expect(await nativeFileStore.listDirectory('books')).toEqual(['a.json']);
});

it('reports a full disk as StorageFullError', async () => {
  disk.capacityBytes = 5;

  await expect(nativeFileStore.writeFile('books/a.json', 'new')).rejects.toThrow(StorageFullError);
});

it("reports Android's ENOSPC as StorageFullError although reserved blocks are free", async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  });

  await expect(nativeFileStore.writeFile('books/a.json', 'new')).rejects.toThrow(StorageFullError);
});

it('reports a short write as StorageFullError', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(2);

  const write = nativeFileStore.writeFile('books/a.json', Uint8Array.of(1, 2, 3));

  await expect(write).rejects.toThrow(StorageFullError);
});

it.each(['books', 'books/a.json'])('reads null after the deletion of %s', async (path) => {
  await nativeFileStore.deletePath(path);

  expect(await nativeFileStore.readBytes('books/a.json')).toBeNull();
});
