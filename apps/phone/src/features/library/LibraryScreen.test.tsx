import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createDocument } from '../../../../../test/fakes/documents/createFakeDocumentSource';
import { MemoryFileStore } from '../../../../../test/fakes/MemoryFileStore';
import { createParsedBook } from '../../../../../test/support/generateBook';
import { openPhoneStorage, TEST_SOURCE } from '../../../../../test/support/openPhoneStorage';
import {
  createShortChapters,
  renderBookScreens,
} from '../../../../../test/support/renderBookScreens';
import { advanceTime } from '../../../../../test/support/renderPhoneApp';

async function renderLibraryWithEmma() {
  const app = await renderBookScreens();
  const book = await app.addBook(createShortChapters(12), 'Emma');
  return { ...app, bookId: book.id };
}

function deleteWithScreenReader(title: RegExp) {
  fireEvent(screen.getByRole('button', { name: title }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

it('shows only the books that match the search', async () => {
  const { addBook, pressButton } = await renderLibraryWithEmma();
  await addBook(['Text'], 'Walden');
  await pressButton('Search your library');

  fireEvent.changeText(screen.getByRole('searchbox'), 'wal');

  expect(screen.getByRole('button', { name: /chapter/ })).toHaveTextContent(/Walden/);
});

if (Platform.OS === 'android') {
  it('closes the search with the system’s Back button', async () => {
    const { pressButton } = await renderLibraryWithEmma();
    await pressButton('Search your library');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByRole('searchbox')).toBeNull();
  });
}

it('stores the chosen sort order', async () => {
  const { addBook, pressButton, selectOption, runtime } = await renderLibraryWithEmma();
  await addBook(['Text'], 'Walden');

  await pressButton('Sort by: Recently added');
  await selectOption('Title');

  expect(runtime.database.settings.getValue().librarySort).toBe('title');
});

it('launches without reading a book’s text or chapters', async () => {
  jest.useRealTimers();
  const { fileStore, repository } = await openPhoneStorage();
  await repository.addBook(createParsedBook(['Text'], 'Emma'), TEST_SOURCE);
  const readBytes = jest.spyOn(fileStore, 'readBytes');

  await renderBookScreens({
    openFileStore: (deviceName) => (deviceName === 'phone' ? fileStore : new MemoryFileStore()),
  });

  expect(screen.getByRole('button', { name: /Emma/ })).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalledWith(expect.stringMatching(/^books\//));
});

it('is in Chinese on a Chinese phone', async () => {
  await renderBookScreens({ locale: 'zh-Hans-CN' });

  expect(screen.getByRole('button', { name: '导入第一本书' })).toBeOnTheScreen();
});

describe('watch badges', () => {
  it('counts the chapters of a partly sent book', async () => {
    const { bookId, sendChapters } = await renderLibraryWithEmma();

    await sendChapters(bookId, 'fitness', 3);

    expect(screen.getByText('Forerunner 265 · 3 of 12')).toBeOnTheScreen();
  });

  it('shows a completely sent book as saved', async () => {
    const { bookId, sendChapters } = await renderLibraryWithEmma();

    await sendChapters(bookId, 'phoneMaker', 12);

    expect(screen.getByLabelText('Saved on Apple Watch')).toBeOnTheScreen();
  });

  it('shows a copy as outdated after its chapters are edited', async () => {
    const { bookId, sendChapters, pressButton } = await renderLibraryWithEmma();
    await sendChapters(bookId, 'phoneMaker', 12);

    for (const name of [/Emma/, 'Edit chapters', 'Merge with next', 'Save', 'Back']) {
      await pressButton(name);
    }

    expect(screen.getByText('Apple Watch · Outdated')).toBeOnTheScreen();
  });

  it('leads back to an unfinished transfer', async () => {
    const { bookId, sendChapters, pressButton, watches, view } = await renderLibraryWithEmma();
    act(() => watches.phoneMaker.conditions.setState({ isInRange: false }));
    await sendChapters(bookId, 'phoneMaker', 3);

    await pressButton('Waiting for Apple Watch');

    expect(view.getPathname()).toMatch(/^\/transfers\//);
  });
});

describe('reading card', () => {
  it('shows the chapter that is open on the watch', async () => {
    const { bookId, sendChapters, readOnGarmin } = await renderLibraryWithEmma();
    await sendChapters(bookId, 'fitness', 3);

    await readOnGarmin(bookId, 1);

    const card = screen.getByRole('button', { name: /Reading on Forerunner 265/ });
    expect(card).toHaveTextContent(/Chapter 2/);
  });

  it('offers the chapters that the watch lacks', async () => {
    const { bookId, sendChapters, readOnGarmin, pressButton, runtime } =
      await renderLibraryWithEmma();
    await sendChapters(bookId, 'fitness', 10);
    await readOnGarmin(bookId, 9);
    act(() => runtime.database.entitlement.updateValue({ tier: 'lifetime' }));

    await pressButton('Send next chapters');

    expect(screen.getByText(/^2 chapters/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('says that watch copies stay', async () => {
    await renderLibraryWithEmma();

    deleteWithScreenReader(/Emma/);

    expect(screen.getByText('Copies on your watches stay.')).toBeOnTheScreen();
  });

  it('restores the book on Undo', async () => {
    const { pressButton } = await renderLibraryWithEmma();
    deleteWithScreenReader(/Emma/);

    await pressButton('Undo');
    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: /Emma/ })).toBeOnTheScreen();
  });

  it('deletes the files when the undo period ends', async () => {
    const { phone } = await renderLibraryWithEmma();
    deleteWithScreenReader(/Emma/);

    await advanceTime(8_000);

    expect(await phone.services.fileStore.listDirectory('books')).toEqual([]);
  });

  it('completes at once when the app leaves the foreground', async () => {
    const { phone, runtime } = await renderLibraryWithEmma();
    deleteWithScreenReader(/Emma/);

    await act(async () => phone.services.lifecycle.setState({ isForeground: false }));

    expect(runtime.database.books.getRows()).toEqual([]);
  });

  it('deletes the first book when a second deletion follows it', async () => {
    const { addBook, runtime } = await renderLibraryWithEmma();
    await addBook(['Text'], 'Walden');

    deleteWithScreenReader(/Emma/);
    deleteWithScreenReader(/Walden/);
    await advanceTime(0);

    expect(runtime.database.books.getRows()).toMatchObject([{ title: 'Walden' }]);
  });

  it('keeps a file that is imported again during its undo period', async () => {
    const { importDocuments, pressButton, runtime } = await renderBookScreens();
    const poem = createDocument('Poem.txt', 'Snow fell.');
    await importDocuments([poem]);
    await pressButton('Back');
    deleteWithScreenReader(/Poem/);

    await importDocuments([poem]);
    await advanceTime(60_000);

    expect(runtime.database.books.getRows()).toMatchObject([{ title: 'Poem' }]);
  });

  it('returns to the Library after a confirmed deletion in Book Detail', async () => {
    const { pressButton, answerDialog } = await renderLibraryWithEmma();
    for (const name of [/Emma/, 'Book options', 'Delete book']) await pressButton(name);

    await answerDialog(true);

    expect(screen.getByRole('button', { name: 'Import your first book' })).toBeOnTheScreen();
  });

  it('explains a link to a deleted book', async () => {
    await renderBookScreens({ initialUrl: '/books/deleted' });

    expect(screen.getByText('This book is gone')).toBeOnTheScreen();
  });
});
