import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  createShortChapters,
  renderBookScreens,
} from '../../../../../../test/support/renderBookScreens';

async function renderBookDetail(chapterCount = 8) {
  const app = await renderBookScreens();
  const book = await app.openBook(createShortChapters(chapterCount));
  return { ...app, bookId: book.id };
}

function getChapterRow(chapterNumber: number) {
  return screen.getByRole('checkbox', { name: `Chapter ${chapterNumber}` });
}

describe('selection', () => {
  it('starts with every chapter of a new book', async () => {
    await renderBookDetail(8);

    expect(screen.getByRole('button', { name: 'Send 8 chapters' })).toBeEnabled();
  });

  it('loses a chapter that is unticked', async () => {
    const { pressControl } = await renderBookDetail(8);

    await pressControl('checkbox', 'Chapter 2');

    expect(screen.getByRole('button', { name: 'Send 7 chapters' })).toBeEnabled();
  });

  it('cannot be sent after None', async () => {
    const { selectOption } = await renderBookDetail();

    await selectOption('None');

    expect(screen.getByRole('button', { name: 'Choose chapters to send' })).toBeDisabled();
  });

  it('moves to the chapters that the watch lacks', async () => {
    const { bookId, sendChapters } = await renderBookDetail(3);

    await sendChapters(bookId, 'fitness', 2);

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/^Chapter 3/);
  });

  it('takes a range of a 2,000-chapter book', async () => {
    const { pressButton, selectOption } = await renderBookDetail(2_000);
    await selectOption('Range…');

    fireEvent.changeText(screen.getByLabelText('From'), '1200');
    fireEvent.changeText(screen.getByLabelText('To'), '1250');
    await pressButton('Select 51 chapters');

    expect(screen.getByRole('button', { name: 'Send 51 chapters' })).toBeEnabled();
  });
});

it('finds a chapter by its title', async () => {
  const { pressButton } = await renderBookDetail(2_000);
  await pressButton('Search chapters');

  fireEvent.changeText(screen.getByRole('searchbox'), 'chapter 1337');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/^Chapter 1337/);
});

it('marks only the chapters that are on the watch', async () => {
  const { bookId, sendChapters } = await renderBookDetail();

  await sendChapters(bookId, 'fitness', 1);

  expect(getChapterRow(1)).toHaveTextContent(/On watch/);
  expect(getChapterRow(2)).not.toHaveTextContent(/On watch/);
});

it('marks the chapter that is open on the watch', async () => {
  const { bookId, sendChapters, readOnGarmin } = await renderBookDetail();
  await sendChapters(bookId, 'fitness', 3);

  await readOnGarmin(bookId, 1);

  expect(getChapterRow(2)).toHaveTextContent(/Reading now/);
});

it('loads the chapters on Try again after a read failure', async () => {
  const { openBook, pressButton, runtime } = await renderBookScreens();
  const loadChapters = jest.spyOn(runtime.bookRepository, 'loadChapters');
  loadChapters.mockRejectedValue(new Error('Disk I/O error'));
  await openBook(createShortChapters(2));

  loadChapters.mockRestore();
  await pressButton('Try again');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

describe('renaming the book', () => {
  async function typeTitle(title: string) {
    const app = await renderBookDetail();
    await app.pressButton('Rename Test Book');
    fireEvent.changeText(screen.getByLabelText('Title'), title);
    return app;
  }

  it('shows the new title', async () => {
    const { pressButton } = await typeTitle(' Walden ');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Rename Walden' })).toBeOnTheScreen();
  });

  it('keeps the typed title when the sheet is dismissed', async () => {
    await typeTitle('Walden');

    await act(async () => router.back());

    expect(screen.getByRole('button', { name: 'Rename Walden' })).toBeOnTheScreen();
  });

  it('keeps the old title on Cancel', async () => {
    const { pressButton } = await typeTitle('Walden');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Rename Test Book' })).toBeOnTheScreen();
  });

  it('refuses a blank title', async () => {
    await typeTitle('  ');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});
