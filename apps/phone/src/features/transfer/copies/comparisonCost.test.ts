import { createTransferFixture } from '../../../../../../test/fakes/transfer/TransferFixture';

jest.useFakeTimers();

/** Returns how often the phone reads a chapter's range while it sends a book after an edit. */
async function countChapterReads(chapterCount: number) {
  const fixture = await createTransferFixture(Array<string>(chapterCount).fill('Text\n'));
  await fixture.completeSend(['c0']);
  await fixture.renameChapter('c1', 'Fog');

  let readCount = 0;
  for (const chapter of await fixture.phone.bookRepository.loadChapters(fixture.bookId)) {
    const { endOffset } = chapter;
    Object.defineProperty(chapter, 'endOffset', {
      get() {
        readCount++;
        return endOffset;
      },
    });
  }
  await fixture.completeSend();
  return readCount;
}

it('reads chapters less than 6 times as often for 4 times as many', async () => {
  expect(await countChapterReads(400)).toBeLessThan(6 * (await countChapterReads(100)));
});
