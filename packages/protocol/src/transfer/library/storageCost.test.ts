import { once } from 'es-toolkit';
import { MemoryFileStore } from '../../../../../test/fakes/MemoryFileStore';
import { buildTestGroups } from '../../../../../test/fakes/transfer/testGroups';
import { openTestReceiver, storeGroups } from '../../../../../test/fakes/transfer/testReceiver';

const CHAPTER_TEXT = 'Chapter\nWind rose.\n';

jest.useFakeTimers();

class CountingFileStore extends MemoryFileStore {
  private byteCount = 0;

  override async readBytes(path: string) {
    const bytes = await super.readBytes(path);
    this.byteCount += bytes?.length ?? 0;
    return bytes;
  }

  override writeFile(path: string, content: Uint8Array | string) {
    this.byteCount += content.length;
    return super.writeFile(path, content);
  }

  async countBytes(action: () => Promise<unknown>) {
    this.byteCount = 0;
    await action();
    return this.byteCount;
  }
}

/** Returns the bytes that each operation reads and writes. */
async function measureBook(chapterCount: number) {
  const fileStore = new CountingFileStore();
  const receiver = await openTestReceiver({ fileStore });
  const groups = await buildTestGroups(Array<string>(chapterCount).fill(CHAPTER_TEXT));
  const middleOffset = (chapterCount * CHAPTER_TEXT.length) / 2;
  return {
    receivePart: (await fileStore.countBytes(() => storeGroups(receiver, groups))) / chapterCount,
    savePosition: await fileStore.countBytes(() =>
      receiver.library.saveReadingOffset('b1', middleOffset),
    ),
    launchAndReadPart: await fileStore.countBytes(async () => {
      const { library } = await openTestReceiver({ fileStore });
      await library.readPart('b1', middleOffset);
    }),
  };
}

const measureBothBooks = once(() => Promise.all([measureBook(200), measureBook(2_000)]));

it.each(['receivePart', 'savePosition', 'launchAndReadPart'] as const)(
  '%s moves less than twice the bytes for 2,000 chapters as for 200',
  async (operation) => {
    const [smallBook, largeBook] = await measureBothBooks();

    expect(largeBook[operation]).toBeLessThan(2 * smallBook[operation]);
  },
);
