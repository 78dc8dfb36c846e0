import { noop, range } from 'es-toolkit';
import fc from 'fast-check';
import { generateChapterTexts } from '../../support/generateBook';
import { confirmStorageAction } from '../selectRow';
import { SimulatedWatch } from '../SimulatedWatch';
import { createWatchWithOtherBook, readStorageUse } from '../storageUse';
import {
  installBook,
  joinVisibleText,
  listStorageKeys,
  readFirstBook,
  readWatchState,
} from '../testHelpers';

jest.useFakeTimers();

describe('deleting a book', () => {
  it('frees all of its storage', async () => {
    const { watch, initialUse } = await createWatchWithOtherBook();
    await installBook(watch, generateChapterTexts({ chapterCount: 3, chapterLength: 9_000 }));

    confirmStorageAction(watch, 'Delete book');

    expect(readStorageUse(watch)).toEqual(initialUse);
  });

  it('frees leaked storage if it is the last book', async () => {
    const watch = new SimulatedWatch();
    watch.storage.importJson({ 'payload:7:0': 'Leaked', usedBytes: 518 });
    await installBook(watch, ['Fog']);

    confirmStorageAction(watch, 'Delete book');

    expect(readStorageUse(watch)).toEqual({ freeBytes: 9_000_000, keys: [] });
  });

  it('keeps the settings if it is the last book', async () => {
    const watch = new SimulatedWatch();
    await installBook(watch, ['Fog']);

    confirmStorageAction(watch, 'Delete book');
    jest.advanceTimersByTime(1_000);

    expect(watch.storage.exportJson().settings).toMatchObject({ autoPageSeconds: 10 });
  });

  it('is offered for the book that the wearer holds', async () => {
    const { watch } = await createWatchWithOtherBook();
    await installBook(watch, ['Fog']);

    watch.holdScreen(50, 78);

    expect(watch.getTexts()).toEqual(['10:09', 'Other', 'Delete book']);
  });

  it('needs a confirmation', async () => {
    const watch = new SimulatedWatch();
    await installBook(watch, ['Fog']);

    watch.pressButtons('menu', 'start', 'start');

    expect(readWatchState(watch).watchInfo.bookIds).toEqual(['b1']);
  });

  it('tells the phone', async () => {
    const watch = new SimulatedWatch();
    await installBook(watch, ['Fog']);
    const onTransmit = (watch.communications.onTransmit = jest.fn());

    confirmStorageAction(watch, 'Delete book');
    jest.advanceTimersByTime(1_000);

    expect(onTransmit.mock.calls).toMatchObject([[{ type: 'watchInfo', bookIds: [] }]]);
  });

  it('continues after a restart', async () => {
    const { watch, initialUse } = await createWatchWithOtherBook();
    await installBook(watch, generateChapterTexts({ chapterCount: 100, chapterLength: 1 }));
    confirmStorageAction(watch, 'Delete book');
    jest.advanceTimersByTime(50);

    watch.restartReader();

    expect(readStorageUse(watch)).toEqual(initialUse);
  });

  it('works by touch from the open book', async () => {
    const watch = new SimulatedWatch();
    await installBook(watch, ['Fog']);
    watch.tapScreen(50, 50);
    watch.tapScreen(50, 90);
    range(8).forEach(() => watch.swipeScreen('up'));

    watch.tapScreen(50, 50);
    watch.tapScreen(50, 50);
    watch.tapScreen(66, 70);

    expect(watch.getTexts()).toContain('No books yet');
  });
});

describe('removing read chapters', () => {
  it.each([
    ['with free space', Infinity],
    ['in full storage', 0],
  ])('keeps the current chapter and the later ones %s', async (_name, freeBytes) => {
    const watch = new SimulatedWatch();
    await installBook(watch, ['Fog\n', 'Sun\n', 'Ice\n']);
    watch.storage.capacityBytes = watch.storage.usedBytes + freeBytes;
    watch.pressButtons('start', 'down', 'back');

    confirmStorageAction(watch, 'Remove read chapters');

    expect(readWatchState(watch).bookState?.storedRanges).toEqual([[4, 12]]);
    expect(listStorageKeys(watch, /^payload:\d+$/)).toEqual(['payload:2', 'payload:3']);
  });

  it('is not offered in the first chapter', async () => {
    const watch = new SimulatedWatch();
    await installBook(watch, ['Fog\n', 'Sun\n']);

    watch.pressButtons('menu');

    expect(watch.getTexts()).toEqual(['10:09', 'Test Book', 'Delete book']);
  });
});

it('recovers without a leak whichever write finds the storage full', async () => {
  const chapterTexts = ['Fog\n', 'Sun\n'];
  for (const freeBytes of range(0, 2_000, 20)) {
    const { watch, initialUse } = await createWatchWithOtherBook();
    watch.storage.capacityBytes = watch.storage.usedBytes + freeBytes;
    await installBook(watch, chapterTexts).catch(noop);

    watch.storage.capacityBytes = Infinity;
    await installBook(watch, chapterTexts);

    expect(readFirstBook(watch)).toBe('FogSun');
    watch.pressButtons('back');
    confirmStorageAction(watch, 'Delete book');
    expect(readStorageUse(watch)).toEqual(initialUse);
  }
});

it('completes a transfer whichever step a crash interrupts', async () => {
  for (const delayMs of range(0, 1_500, 25)) {
    const watch = new SimulatedWatch();
    setTimeout(() => watch.restartReader(), delayMs);

    await installBook(watch, ['Fog\n', 'Sun\n']);

    expect(readFirstBook(watch)).toBe('FogSun');
  }
});

it('shows every paragraph once and leaks nothing when later revisions overlap earlier ones', async () => {
  const lines = range(100, 160).map((number) => `${number}\n`);
  const lineRange = fc.tuple(fc.nat(59), fc.integer({ min: 1, max: 60 }));

  await fc.assert(
    fc.asyncProperty(fc.array(lineRange, { maxLength: 6 }), async (lineRanges) => {
      const { watch, initialUse } = await createWatchWithOtherBook();
      await installBook(watch, lines);
      for (const [index, [firstLine, lineCount]] of lineRanges.entries()) {
        const offsets = {
          startOffset: 4 * firstLine,
          endOffset: 4 * Math.min(firstLine + lineCount, 60),
        };
        await installBook(watch, lines, {
          book: { revision: index + 2 },
          chapters: [{ id: 'merged', title: 'Merged', index: 0, ...offsets }],
        });
      }

      expect(readFirstBook(watch)).toBe(joinVisibleText(lines));
      watch.pressButtons('back');
      confirmStorageAction(watch, 'Delete book');
      expect(readStorageUse(watch)).toEqual(initialUse);
    }),
    { numRuns: 15 },
  );
});
