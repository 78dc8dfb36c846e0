import { ReaderApp } from '@reader/wear-os/src/ReaderApp';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { openTestReceiver } from '../transfer/testReceiver';
import { createTestWatch, type TestBook, type TestWatchOptions } from './createTestWatch';

/** Advances the fake clock in steps, because a timer's update renders only at the end of `act`. */
export async function advanceTime(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 100) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, 100)));
  }
}

export async function runAction(action: () => unknown) {
  await act(async () => action());
  await advanceTime(1);
}

export function getPageLines() {
  return screen.getAllByTestId('page-line').map((line) => String(line.props.children));
}

export function getButton(name: string | RegExp) {
  return screen.queryByRole('radio', { name }) ?? screen.getByRole('button', { name });
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await userEvent.press(getButton(name));
    await advanceTime(1);
  }
}

export async function holdButton(name: string | RegExp) {
  await userEvent.longPress(getButton(name));
  await advanceTime(1);
}

/** Chapters of the lines "1.1", "1.2" and so on. The default screen shows six of them a page. */
export function createNumberedChapters(chapterCount: number, lineCount: number) {
  return Array.from({ length: chapterCount }, (_, chapterIndex) =>
    Array.from({ length: lineCount }, (_, index) => `${chapterIndex + 1}.${index + 1}\n\n`).join(
      '',
    ),
  );
}

/** Renders the reader on a real receiver and fake timers. */
export async function renderReader(options?: TestWatchOptions) {
  jest.useRealTimers();
  const watch = await createTestWatch(options);
  watch.receiver.stopReceiver();
  jest.useFakeTimers();

  async function launchApp() {
    watch.receiver = await openTestReceiver({ fileStore: watch.fileStore });
    render(<ReaderApp {...watch} />);
    await advanceTime(1);
  }
  await launchApp();

  return Object.assign(watch, {
    turnCrown: (detentCount: number) => runAction(() => watch.rotateCrown(detentCount)),
    goBack: () => runAction(watch.pressBack),
    /** Only the files that were written before the call survive. */
    async restartApp() {
      const { capacityBytes } = watch.fileStore;
      watch.fileStore.capacityBytes = 0;
      await screen.unmountAsync();
      watch.fileStore.capacityBytes = capacityBytes;
      await launchApp();
    },
  });
}

/** Renders the reader with one open book, by default of five chapters with five pages each. */
export function renderOpenBook(book: Partial<TestBook> = {}, options: TestWatchOptions = {}) {
  return renderReader({
    books: [{ chapterTexts: createNumberedChapters(5, 30), ...book }],
    ...options,
    readerState: { openBookId: 'b1', ...options.readerState },
  });
}
