import { mergeWithNextChapter } from '@reader/book';
import { getCopyId } from '@reader/phone/src/storage/rows/watchCopy';
import {
  APPLE_WATCH_ID,
  type AppleTransferFixture,
  createAppleTransferFixture,
} from '../fakes/apple-watch/AppleTransferFixture';
import { generateChapterTexts, generateProse } from '../support/generateBook';
import { buildSwiftReceiver, SwiftWatch } from './SwiftWatch';

jest.useFakeTimers();

/** Each chapter has several parts. */
const CHAPTER_TEXTS = [
  `The "café" \\ e\u0301\n\n${generateProse(40_000)}\n\n`,
  `第二章 春雨\n\n${'风起了，他走进房间。𠮷野家的灯还亮着。\n'.repeat(2_000)}`,
  `Launch 👩‍🚀\n\n${'🌧👨‍👩‍👧🇳🇴'.repeat(3_000)}`,
];

let watch: SwiftWatch;
let fixture: AppleTransferFixture;
let files: string[];

/** Returns the files of the current attempt, which the system then reports as delivered. */
async function takeQueuedFiles() {
  const queuedFiles = await fixture.readQueuedFiles();
  await fixture.finishQueuedFiles();
  return queuedFiles;
}

async function deliverToWatch(transferFiles: string[]) {
  const { replies, context, books } = watch.receiveFiles(transferFiles);
  await fixture.receiveReplies(replies);
  await fixture.updateWatch({ applicationContext: context });
  return books[fixture.bookId];
}

beforeAll(buildSwiftReceiver);

beforeEach(async () => {
  watch = new SwiftWatch();
  fixture = await createAppleTransferFixture(CHAPTER_TEXTS);
  await fixture.sendBook();
  files = await takeQueuedFiles();
});

afterEach(() => watch.deleteStorage());

it.each([
  ['in order', () => files],
  ['out of order', () => [...files].reverse()],
  ['twice', () => [...files, ...files]],
])(
  'transfers English, Chinese and emoji text when the files arrive %s',
  async (_, arrangeFiles) => {
    expect(files).toHaveLength(2);

    const book = await deliverToWatch(arrangeFiles());

    expect(book).toEqual({
      title: 'Test Book',
      chapterTitles: ['The "café" \\ e\u0301', '第二章 春雨', 'Launch 👩‍🚀'],
      text: CHAPTER_TEXTS.join(''),
    });
    expect(fixture.transfer.state).toBe('saved');
  },
);

it("completes the transfer only on the Swift receiver's saved", async () => {
  const { replies, context } = watch.receiveFiles(files);

  await fixture.updateWatch({ applicationContext: context });
  expect(fixture.transfer.state).toBe('awaitingConfirm');

  await fixture.receiveReplies(replies);
  expect(fixture.transfer.state).toBe('saved');
});

it('does not complete the transfer while a file is missing', async () => {
  await deliverToWatch(files.slice(1));

  expect(fixture.transfer.state).toBe('awaitingConfirm');
});

describe.each([
  ['a changed payload', (file: string) => file.replace(/"data":"..../, '"data":"AAAA')],
  ['a changed chapter title', (file: string) => file.replace('第二章', '第三章')],
  ['a malformed header', (file: string) => file.replace('"chapters":[', '"chapters":')],
  ['a missing chunk', (file: string) => file.replace(/\n\{"type":"chunk".*/, '')],
  ['a truncated end', (file: string) => file.slice(0, -20)],
])('when a file has %s', (_, corruptFile) => {
  beforeEach(() => deliverToWatch(files.map(corruptFile)));

  it('fails the transfer without counting a sync', () => {
    expect(fixture.transfer.state).toBe('failed');
    expect(fixture.phone.database.entitlement.getValue().syncsUsed).toBe(0);
  });

  it('stores the identical text after Retry', async () => {
    await fixture.retryTransfer();

    const book = await deliverToWatch(await takeQueuedFiles());

    expect(book?.text).toBe(CHAPTER_TEXTS.join(''));
    expect(fixture.transfer.state).toBe('saved');
  });
});

it("records the watch's application context on the phone", async () => {
  await deliverToWatch(files);

  expect(fixture.phone.database.watches.getRow(APPLE_WATCH_ID).info).toMatchObject({
    freeBytes: 6_000_000_000,
    screen: { shape: 'square', width: 198, height: 242 },
  });
});

it('keeps the copy when an older application context arrives after saved', async () => {
  const emptyContext = watch.receiveFiles([]).context;
  await fixture.receiveReplies(watch.receiveFiles(files).replies);

  await fixture.updateWatch({ applicationContext: emptyContext });

  const copyId = getCopyId(APPLE_WATCH_ID, fixture.bookId);
  expect(fixture.phone.database.watchCopies.findRow(copyId)?.savedChapterCount).toBe(3);
});

describe('a Send of a book that the watch has lost since its last context', () => {
  beforeEach(async () => {
    await deliverToWatch(files);
    watch.deleteBook(fixture.bookId);
    fixture.phone.database.entitlement.updateValue({ tier: 'lifetime' });
    await fixture.sendBook();
    await fixture.receiveReplies(watch.receiveFiles(await takeQueuedFiles()).replies);
  });

  it('does not complete on the first reply', () => {
    expect(fixture.transfer.state).toBe('sending');
  });

  it('restores the whole text without a Retry', async () => {
    const book = await deliverToWatch(await takeQueuedFiles());

    expect(book?.text).toBe(CHAPTER_TEXTS.join(''));
    expect(fixture.transfer.state).toBe('saved');
  });
});

it('restores the chapters after a merge is delivered, cancelled and undone', async () => {
  const { bookId, phone } = fixture;
  const chapters = await phone.bookRepository.loadChapters(bookId);
  await deliverToWatch(files);
  phone.database.entitlement.updateValue({ tier: 'lifetime' });
  await phone.bookRepository.saveChapters(bookId, mergeWithNextChapter(chapters, 'c1'));
  await fixture.sendBook();
  watch.receiveFiles(await takeQueuedFiles());
  await fixture.cancelTransfer();

  await phone.bookRepository.saveChapters(bookId, chapters);
  await fixture.sendBook();
  const book = await deliverToWatch(await takeQueuedFiles());

  expect(book?.chapterTitles).toEqual(chapters.map(({ title }) => title));
});

it('transfers a book of 2,001 chapters', async () => {
  const chapterTexts = generateChapterTexts({ chapterCount: 2_001, chapterLength: 500 });
  fixture = await createAppleTransferFixture(chapterTexts);
  await fixture.sendBook({ chaptersPerSend: 50 });

  const book = await deliverToWatch(await takeQueuedFiles());

  expect(book?.text).toBe(chapterTexts.join(''));
  expect(fixture.transfer.state).toBe('saved');
});
