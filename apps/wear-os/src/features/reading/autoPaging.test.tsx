import { screen } from '@testing-library/react-native';
import type { TestWatch } from '../../../../../test/fakes/wear-reader/createTestWatch';
import {
  advanceTime,
  getPageLines,
  pressButtons,
  renderOpenBook,
  runAction,
} from '../../../../../test/fakes/wear-reader/renderReader';

describe('page mode', () => {
  const options = { prefs: { autoPageMode: 'page', autoPageSeconds: 3 } } as const;

  it('starts when it is chosen in the menu', async () => {
    await renderOpenBook();

    await pressButtons('Menu', 'Auto-paging', 'Page');

    expect(screen.getByTestId('countdown-ring')).toBeOnTheScreen();
  });

  it('turns one page in each interval', async () => {
    await renderOpenBook({}, options);

    await advanceTime(7_000);

    expect(getPageLines()[0]).toBe('1.13');
  });

  it('stays on the page that a tap turned to', async () => {
    await renderOpenBook({}, options);

    await pressButtons('Next page');
    await advanceTime(7_000);

    expect(getPageLines()[0]).toBe('1.7');
  });

  it('resumes with one tap', async () => {
    await renderOpenBook({}, options);
    await pressButtons('Next page');

    await pressButtons('Resume auto-paging');
    await advanceTime(3_100);

    expect(getPageLines()[0]).toBe('1.13');
  });

  it('stays paused after the app returns from the background', async () => {
    const watch = await renderOpenBook({}, options);

    await runAction(() => watch.lifecycle.setState({ isForeground: false }));
    await runAction(() => watch.lifecycle.setState({ isForeground: true }));
    await advanceTime(7_000);

    expect(getPageLines()[0]).toBe('1.1');
  });

  it('keeps the screen on only while it runs', async () => {
    const watch = await renderOpenBook({}, options);
    expect(watch.system.isKeptAwake).toBe(true);

    await watch.turnCrown(1);

    expect(watch.system.isKeptAwake).toBe(false);
  });

  it('lets the screen turn off at the end of the book', async () => {
    const watch = await renderOpenBook({ chapterTexts: ['One\n'] }, options);

    await advanceTime(3_100);

    expect(watch.system.isKeptAwake).toBe(false);
  });
});

describe('scroll mode, with seven lines a screen and seven seconds a page', () => {
  /** Each word fills one line and ten offsets. */
  const book = { chapterTexts: ['mmmmmmmmm '.repeat(40)] };
  const options = { prefs: { autoPageMode: 'scroll', autoPageSeconds: 7 } } as const;

  function getReadingOffset({ receiver }: TestWatch) {
    return receiver.library.state.getState().books[0]?.readingOffset;
  }

  it('advances by one line a second', async () => {
    const watch = await renderOpenBook(book, options);

    await advanceTime(3_500);

    expect(getReadingOffset(watch)).toBe(30);
  });

  it('writes its two files once in 15 lines', async () => {
    const watch = await renderOpenBook(book, options);
    const writeFile = jest.spyOn(watch.fileStore, 'writeFile');

    await advanceTime(15_500);

    expect(writeFile).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['the book closes', (watch: TestWatch) => watch.pressBack()],
    [
      'the app leaves the foreground',
      (watch: TestWatch) => watch.lifecycle.setState({ isForeground: false }),
    ],
  ])('stores the current line when %s', async (_description, stopReading) => {
    const watch = await renderOpenBook(book, options);
    await advanceTime(3_500);

    await runAction(() => stopReading(watch));
    await watch.restartApp();

    expect(getReadingOffset(watch)).toBe(30);
  });

  it('moves by one line a detent, and stays there', async () => {
    const watch = await renderOpenBook(book, options);

    await watch.turnCrown(2);
    await advanceTime(3_500);

    expect(getReadingOffset(watch)).toBe(20);
  });

  it('moves by one screen on a tap', async () => {
    const watch = await renderOpenBook(book, options);

    await pressButtons('Next page');

    expect(getReadingOffset(watch)).toBe(70);
  });

  it('skips no line on a tap when paragraph breaks leave room for only five', async () => {
    const watch = await renderOpenBook({ chapterTexts: ['Yes, sir\n\n'.repeat(40)] }, options);

    await pressButtons('Next page');

    expect(getReadingOffset(watch)).toBe(50);
  });
});
