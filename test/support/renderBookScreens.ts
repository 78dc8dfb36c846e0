import type { SourceDocument } from '@reader/phone/src/services/DocumentSource';
import type { WatchFamily } from '@reader/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { generateChapterTexts } from './generateBook';
import { advanceTime, renderPhoneApp } from './renderPhoneApp';

/** Lets file reads, time slices and navigation finish. */
const STEP_DURATION_MS = 100;
const IMPORT_DURATION_MS = 1_000;
const TRANSFER_DURATION_MS = 10_000;

/** Returns the texts of short chapters with the titles `Chapter 1`, `Chapter 2` and so on. */
export function createShortChapters(chapterCount: number) {
  return generateChapterTexts({ chapterCount, chapterLength: 100 });
}

/** `renderPhoneApp`, with the steps that the screen tests share. */
export async function renderBookScreens(options?: Parameters<typeof renderPhoneApp>[0]) {
  const app = await renderPhoneApp(options);
  const { database, bookRepository, transferQueue } = app.runtime;

  async function pressControl(
    role: 'button' | 'radio' | 'checkbox' | 'link',
    name: string | RegExp,
  ) {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTime(STEP_DURATION_MS);
  }

  return {
    ...app,
    pressControl,
    pressButton: (name: string | RegExp) => pressControl('button', name),
    selectOption: (name: string) => pressControl('radio', new RegExp(name)),

    importDocuments: async (documents: SourceDocument[]) => {
      app.phone.services.documentSource.setPickerResult(documents);
      await pressControl('button', 'Import books');
      await advanceTime(IMPORT_DURATION_MS);
    },

    /** Adds "Test Book" and opens its Book Detail. */
    openBook: async (chapterTexts: string[]) => {
      const book = await app.addBook(chapterTexts);
      await pressControl('button', /^Test Book/);
      return book;
    },

    /** Sends the first `chapterCount` chapters without the screens, and waits for the outcome. */
    sendChapters: async (bookId: string, family: WatchFamily, chapterCount: number) => {
      const watch = database.watches.getRows().find((row) => row.family === family);
      if (!watch) throw new Error(`No watch has family "${family}"`);
      const chapters = await bookRepository.loadChapters(bookId);
      const chapterIds = chapters.slice(0, chapterCount).map(({ id }) => id);
      await act(() => transferQueue.enqueueTransfer({ watchId: watch.id, bookId, chapterIds }));
      await advanceTime(TRANSFER_DURATION_MS);
    },

    /** Opens a chapter on the Garmin watch, which reports its position to the phone. */
    readOnGarmin: async (bookId: string, chapterIndex: number) => {
      const chapter = (await bookRepository.loadChapters(bookId))[chapterIndex];
      const { receiver } = app.watches.fitness;
      await receiver.library.saveReadingOffset(bookId, (chapter?.startOffset ?? 0) + 1);
      receiver.reportBookState(bookId);
      await advanceTime(STEP_DURATION_MS);
    },
  };
}

export function moveEditorCursor(cursorIndex: number) {
  fireEvent(screen.getByLabelText('Chapter text'), 'selectionChange', {
    nativeEvent: { selection: { start: cursorIndex, end: cursorIndex } },
  });
}
