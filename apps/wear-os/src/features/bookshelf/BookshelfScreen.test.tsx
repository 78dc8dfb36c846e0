import { screen } from '@testing-library/react-native';
import { buildTestGroup } from '../../../../../test/fakes/transfer/testGroups';
import { createRequest } from '../../../../../test/fakes/transfer/testReceiver';
import {
  advanceTime,
  getButton,
  getPageLines,
  holdButton,
  pressButtons,
  renderReader,
  runAction,
} from '../../../../../test/fakes/wear-reader/renderReader';

const book = { bookId: 'fog', title: 'Fog', chapterTexts: ['a'.repeat(100)] };

it('offers to continue the book that was read last', async () => {
  const unreadBook = { ...book, bookId: 'dew', title: 'Dew' };
  await renderReader({ books: [unreadBook, { ...book, readingOffset: 40 }] });

  expect(getButton(/Continue reading/)).toHaveTextContent('Continue readingFog40%');
});

it('speaks Chinese on a Chinese watch', async () => {
  await renderReader({ locale: 'zh-Hans-CN' });

  expect(screen.getByText('还没有书')).toBeOnTheScreen();
});

it('leaves the app on back', async () => {
  const watch = await renderReader();

  await watch.goBack();

  expect(watch.system.exitCount).toBe(1);
});

describe('deleting a book', () => {
  it('removes it after confirmation', async () => {
    await renderReader({ books: [book] });

    await pressButtons('Delete a book', 'Fog', 'Delete');

    expect(screen.getByText('No books yet')).toBeOnTheScreen();
  });

  it('keeps it after cancellation', async () => {
    await renderReader({ books: [book] });

    await holdButton(/Fog/);
    await pressButtons('Cancel');

    expect(getButton(/Fog/)).toBeOnTheScreen();
  });

  it('says when it fails', async () => {
    const watch = await renderReader({ books: [book] });
    jest.spyOn(watch.fileStore, 'deletePath').mockRejectedValue(new Error('I/O error'));

    await pressButtons('Delete a book', 'Fog', 'Delete');

    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
  });
});

describe('a book of which one of two chapters has arrived', () => {
  async function receiveFirstChapter(options?: Parameters<typeof renderReader>[0]) {
    const watch = await renderReader(options);
    const { header, chunks } = createRequest(await buildTestGroup(['One\n', 'Two\n']));
    await runAction(() => watch.receiver.handleMessage(header));
    await runAction(() => watch.receiver.handleMessage(chunks[0]));
    return { watch, lastChunk: chunks[1] };
  }

  it('shows its progress', async () => {
    await receiveFirstChapter();

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('keeps the screen on', async () => {
    const { watch } = await receiveFirstChapter();

    expect(watch.system.isKeptAwake).toBe(true);
  });

  it('can be read', async () => {
    await receiveFirstChapter();

    await pressButtons('Read now');

    expect(getPageLines()).toEqual(['One']);
  });

  it('is listed as arriving', async () => {
    const { watch } = await receiveFirstChapter();

    await watch.goBack();

    expect(getButton(/Test Book/)).toHaveTextContent(/Arriving/);
  });

  it('does not interrupt the reading of another book', async () => {
    await receiveFirstChapter({ books: [book], readerState: { openBookId: 'fog' } });

    expect(getButton('Next page')).toBeOnTheScreen();
  });

  it('appears on the bookshelf when the rest arrives', async () => {
    const { watch, lastChunk } = await receiveFirstChapter();

    await runAction(() => watch.receiver.handleMessage(lastChunk));
    await advanceTime(3_000);

    expect(getButton(/Test Book/)).toHaveTextContent(/Start reading/);
  });
});
