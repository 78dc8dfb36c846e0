import { losePowerAfterEachWrite } from '../losePowerAfterEachWrite';
import { confirmStorageAction } from '../selectRow';
import { SimulatedWatch } from '../SimulatedWatch';
import { createWatchWithOtherBook, readStorageUse } from '../storageUse';
import { installBook, readFirstBook, readWatchState } from '../testHelpers';

jest.useFakeTimers();

const CHAPTER_TEXTS = ['Fog\nSun\nIce\n', 'Sea\n'];
const SPLIT_REVISION = {
  book: { revision: 2 },
  chapters: [{ id: 'split', title: 'Sun', index: 1, startOffset: 4, endOffset: 8 }],
};

it('completes an interrupted first send on the next attempt', async () => {
  const watch = new SimulatedWatch();

  const watches = await losePowerAfterEachWrite(watch, () => installBook(watch, CHAPTER_TEXTS));

  for (const restartedWatch of watches) {
    await installBook(restartedWatch, CHAPTER_TEXTS);
    expect(readFirstBook(restartedWatch)).toBe('FogSunIceSea');
  }
});

it('keeps a book readable while a new revision replaces its text', async () => {
  const watch = new SimulatedWatch();
  await installBook(watch, CHAPTER_TEXTS);

  const watches = await losePowerAfterEachWrite(watch, async () => {
    await installBook(watch, CHAPTER_TEXTS, SPLIT_REVISION);
    await installBook(watch, [CHAPTER_TEXTS.join('')], { book: { revision: 3 } });
  });

  expect(new Set(watches.map(readFirstBook))).toEqual(new Set(['FogSunIceSea']));
});

it('keeps the unread chapters while the read ones are removed', async () => {
  const watch = new SimulatedWatch();
  await installBook(watch, CHAPTER_TEXTS);
  await installBook(watch, CHAPTER_TEXTS, SPLIT_REVISION);
  watch.pressButtons('start', 'down', 'back');

  const watches = await losePowerAfterEachWrite(watch, () =>
    confirmStorageAction(watch, 'Remove read chapters'),
  );

  expect(new Set(watches.map(readFirstBook))).toEqual(new Set(['SunIceSea']));
});

it('deletes a book completely or not at all', async () => {
  const watch = new SimulatedWatch();
  await installBook(watch, ['Hail'], { book: { transferId: 't0', bookId: 'b0' } });
  await installBook(watch, CHAPTER_TEXTS);

  const watches = await losePowerAfterEachWrite(watch, () =>
    confirmStorageAction(watch, 'Delete book'),
  );

  for (const restartedWatch of watches) {
    const isKept = readWatchState(restartedWatch).watchInfo.bookIds.includes('b1');
    expect(readFirstBook(restartedWatch)).toBe(isKept ? 'FogSunIceSea' : 'Hail');
  }
});

describe('no storage leaks', () => {
  /** Sends book `b1` again and deletes it, which leaves only the values that have leaked. */
  async function expectStorageUse(watches: SimulatedWatch[], expectedUse: object) {
    for (const watch of watches) {
      await installBook(watch, ['Fog\nSun\n', 'Ice\nSea\n'], { book: { revision: 4 } });
      confirmStorageAction(watch, 'Delete book');
      expect(readStorageUse(watch)).toEqual(expectedUse);
    }
  }

  it('from an interrupted first send', async () => {
    const { watch, initialUse } = await createWatchWithOtherBook();

    const watches = await losePowerAfterEachWrite(watch, () => installBook(watch, CHAPTER_TEXTS));

    await expectStorageUse(watches, initialUse);
  });

  it('from an interrupted replacement', async () => {
    const { watch, initialUse } = await createWatchWithOtherBook();
    await installBook(watch, CHAPTER_TEXTS);

    const watches = await losePowerAfterEachWrite(watch, async () => {
      await installBook(watch, CHAPTER_TEXTS, SPLIT_REVISION);
      await installBook(watch, [CHAPTER_TEXTS.join('')], { book: { revision: 3 } });
    });

    await expectStorageUse(watches, initialUse);
  });

  it.each(['Remove read chapters', 'Delete book'])('from an interrupted "%s"', async (label) => {
    const { watch, initialUse } = await createWatchWithOtherBook();
    await installBook(watch, CHAPTER_TEXTS);
    await installBook(watch, CHAPTER_TEXTS, SPLIT_REVISION);
    watch.pressButtons('start', 'down', 'back');

    const watches = await losePowerAfterEachWrite(watch, () => confirmStorageAction(watch, label));

    await expectStorageUse(watches, initialUse);
  });
});
