import { mergeWithNextChapter, renameChapter, splitChapter } from '@reader/book';
import fc from 'fast-check';
import { REPLY_TIMEOUT_MS } from '../fakes/transfer/MemoryLink';
import { readStoredText } from '../fakes/transfer/testReceiver';
import {
  createTransferFixture,
  type TransferFixture,
  WATCH_ID,
} from '../fakes/transfer/TransferFixture';
import { createRandom } from '../support/generateBook';
import { DAMAGED_TITLE } from './faultyChannel';
import { type Scenario, scenarioArbitrary } from './scenarioArbitrary';
import { Simulation } from './Simulation';

const SEED_COUNT = Number(process.env.TRANSFER_SEED_COUNT ?? 300);
const TIMEOUT_PER_SEED_MS = 1_000;

jest.useFakeTimers();

async function editFirstChapter({ phone, bookId }: TransferFixture, edit: Scenario['edit']) {
  const { bookRepository } = phone;
  const chapters = await bookRepository.loadChapters(bookId);
  const editChapters = {
    none: () => chapters,
    rename: () => renameChapter(chapters, 'c0', 'Renamed'),
    merge: () => mergeWithNextChapter(chapters, 'c0'),
    split: () => splitChapter(chapters, 'c0', 3, (range) => bookRepository.readText(bookId, range)),
  }[edit];
  await bookRepository.saveChapters(bookId, await editChapters());
}

/** The watch holds the first chapter, possibly in an older version, and one sync is counted. */
async function prepareFixture(scenario: Scenario) {
  const { chapterTexts, payloadFormat, windowBytes, chunkSizeBytes, chaptersPerSend } = scenario;
  const fixture = await createTransferFixture(chapterTexts, payloadFormat);
  await fixture.completeSend(['c0']);

  await editFirstChapter(fixture, scenario.edit);
  fixture.phone.watchRegistry.updateTransferSettings(WATCH_ID, { chunkSizeBytes, chaptersPerSend });
  fixture.watch.linkOptions.flowControl = { windowBytes, getTimeoutMs: () => REPLY_TIMEOUT_MS };
  return fixture;
}

async function expectUndamagedBook({ watch, bookId }: TransferFixture, chapterTexts: string[]) {
  const { library } = watch.receiver;
  const storedRanges = library.state.getState().books[0]?.storedRanges ?? [];
  const bookText = chapterTexts.join('');
  const expectedTexts = storedRanges.map((range) =>
    bookText.slice(range.startOffset, range.endOffset),
  );
  expect(await readStoredText(library, bookId)).toBe(expectedTexts.join(''));
  expect(expectedTexts[0]).toContain(chapterTexts[0]);
  const chapters = await library.loadChapters(bookId);
  expect(chapters.map(({ title }) => title)).not.toContain(DAMAGED_TITLE);
}

async function expectCompleteBook(fixture: TransferFixture, chapterTexts: string[]) {
  const { phone, watch, bookId } = fixture;
  const chapters = await phone.bookRepository.loadChapters(bookId);
  expect(await fixture.readWatchText()).toBe(chapterTexts.join(''));
  expect(await watch.receiver.library.loadChapters(bookId)).toMatchObject(
    chapters.map(({ title, startOffset, endOffset }) => ({ title, startOffset, endOffset })),
  );
  expect(fixture.copy).toMatchObject({ savedChapterCount: chapters.length, isOutdated: false });
}

/** A Send and a Retry run with faults, then a Retry without. */
async function expectReliableTransfer(scenario: Scenario) {
  const fixture = await prepareFixture(scenario);
  const simulation = new Simulation(fixture, scenario.rates, createRandom(scenario.faultSeed));
  await simulation.startSimulation();
  await fixture.sendChapters();
  await fixture.phone.database.flushChanges();

  for (const areFaultsEnabled of [true, true, false]) {
    simulation.areFaultsEnabled = areFaultsEnabled;
    // A terminated phone never resolves the retry.
    if (fixture.transfer.state === 'failed') void fixture.retryTransfer();
    await jest.runAllTimersAsync();

    const { state } = fixture.transfer;
    expect(['saved', 'failed']).toContain(state);
    expect(fixture.syncsUsed).toBe(state === 'saved' ? 2 : 1);
    await expectUndamagedBook(fixture, scenario.chapterTexts);
    if (state === 'saved') break;
  }
  expect(fixture.transfer.state).toBe('saved');
  await expectCompleteBook(fixture, scenario.chapterTexts);
}

it(
  'ends saved with identical text, at once or after a retry, under every fault',
  async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, (scenario) => expectReliableTransfer(scenario)),
      { seed: 1, numRuns: SEED_COUNT },
    );
  },
  SEED_COUNT * TIMEOUT_PER_SEED_MS,
);
