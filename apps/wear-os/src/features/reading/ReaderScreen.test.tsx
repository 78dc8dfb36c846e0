import { screen } from '@testing-library/react-native';
import { sendTestBook } from '../../../../../test/fakes/wear-reader/createTestWatch';
import {
  createNumberedChapters,
  getPageLines,
  holdButton,
  pressButtons,
  renderOpenBook,
  runAction,
} from '../../../../../test/fakes/wear-reader/renderReader';

describe('turning pages', () => {
  it('turns forward into the next chapter', async () => {
    await renderOpenBook({ chapterTexts: ['One\n', 'Two\n'] });

    await pressButtons('Next page');

    expect(getPageLines()).toEqual(['Two']);
  });

  it('turns back to the last page of the previous chapter', async () => {
    const chapterTexts = createNumberedChapters(2, 8);
    await renderOpenBook({ chapterTexts, readingOffset: chapterTexts.join('').indexOf('2.1') });

    await pressButtons('Previous page');

    expect(getPageLines()).toEqual(['1.7', '1.8']);
  });

  it('stays on the first page when turning back', async () => {
    await renderOpenBook();

    await pressButtons('Previous page');

    expect(getPageLines()[0]).toBe('1.1');
  });

  it('adds up the fractions from a smooth crown', async () => {
    const watch = await renderOpenBook();

    for (const detentCount of [0.4, 0.4, 0.4, 0.4]) await watch.turnCrown(detentCount);

    expect(getPageLines()[0]).toBe('1.7');
  });

  it('shows 600 unbreakable characters once, page after page', async () => {
    const watch = await renderOpenBook({ chapterTexts: ['x'.repeat(600)] });

    let shownText = '';
    while (!screen.queryByText('The end') && shownText.length <= 600) {
      shownText += getPageLines().join('');
      await watch.turnCrown(1);
    }

    expect(shownText).toBe('x'.repeat(600));
  });

  it('shows the progress of the chapter in the footer', async () => {
    await renderOpenBook({ chapterTexts: ['a\n\n'.repeat(24), 'Two\n'] });

    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  it('confirms a bookmark with a haptic', async () => {
    const watch = await renderOpenBook();

    await holdButton('Next page');

    expect(watch.system.hapticEffects).toEqual(['success']);
  });

  it('shows the gesture hint only once', async () => {
    const watch = await renderOpenBook({}, { readerState: { hasSeenGestureHint: false } });

    await pressButtons('Got it');
    await watch.restartApp();

    expect(getPageLines()[0]).toBe('1.1');
  });
});

describe('the reading position', () => {
  it('shows the same pages 3, 2 and 1 after the app is terminated on page 3', async () => {
    const watch = await renderOpenBook({
      chapterTexts: ['The fog lay over the harbor. '.repeat(40)],
    });
    const firstPage = getPageLines();
    await pressButtons('Next page');
    const secondPage = getPageLines();
    await pressButtons('Next page');
    const thirdPage = getPageLines();

    await watch.restartApp();

    expect(getPageLines()).toEqual(thirdPage);
    await pressButtons('Previous page');
    expect(getPageLines()).toEqual(secondPage);
    await pressButtons('Previous page');
    expect(getPageLines()).toEqual(firstPage);
    expect(firstPage).not.toEqual(thirdPage);
  });

  it('holds in chapter 1,337 of 2,000 when the font size changes', async () => {
    const chapterTexts = createNumberedChapters(2_000, 12);
    const readingOffset = chapterTexts.join('').indexOf('1337.7');
    const watch = await renderOpenBook({ chapterTexts, readingOffset });

    await pressButtons('Menu', 'Settings', /Font size/);
    await watch.turnCrown(9);
    await watch.goBack();
    await pressButtons('Done');

    expect(getPageLines()).toEqual(['1337.5', '1337.6', '1337.7', '1337.8']);
  });

  it('is one page further after one detent and a swipe back', async () => {
    const watch = await renderOpenBook();

    await watch.turnCrown(1);
    await watch.goBack();
    await watch.restartApp();
    await pressButtons(/Test Book/);

    expect(getPageLines()[0]).toBe('1.7');
  });

  it('is reported to the phone when the book closes', async () => {
    const watch = await renderOpenBook({ chapterTexts: ['One\n', 'Two\n'] });
    const listener = jest.fn();
    watch.receiver.addMessageListener(listener);

    await watch.turnCrown(1);
    await watch.goBack();

    expect(listener.mock.calls).toMatchObject([[{ type: 'bookState', readingOffset: 4 }]]);
  });
});

describe('a partly sent book', () => {
  const chapterTexts = ['One\n', 'Two\n', 'Three\n'];
  const missingTitle = 'The next chapter isn’t on this watch yet';

  it('opens at its first stored chapter', async () => {
    await renderOpenBook({ chapterTexts, sentIndexes: [1] });

    expect(getPageLines()).toEqual(['Two']);
  });

  it('says after the last stored chapter that the next is not on the watch', async () => {
    await renderOpenBook({ chapterTexts, sentIndexes: [0] });

    await pressButtons('Next page');

    expect(screen.getByText(missingTitle)).toBeOnTheScreen();
  });

  it('continues when the missing chapter arrives', async () => {
    const watch = await renderOpenBook({ chapterTexts, sentIndexes: [0] });
    await pressButtons('Next page');

    await runAction(() => sendTestBook(watch.receiver, { chapterTexts, sentIndexes: [1] }));

    expect(getPageLines()).toEqual(['Two']);
  });

  it('skips ahead to a later stored chapter', async () => {
    await renderOpenBook({ chapterTexts, sentIndexes: [0, 2] });

    await pressButtons('Next page', 'Skip ahead');

    expect(getPageLines()).toEqual(['Three']);
  });

  it('turns back through the notice to an earlier stored chapter', async () => {
    await renderOpenBook({ chapterTexts, sentIndexes: [0, 2], readingOffset: 8 });

    await pressButtons('Previous page');
    expect(screen.getByText(missingTitle)).toBeOnTheScreen();
    await pressButtons('Previous page');
    expect(getPageLines()).toEqual(['One']);
  });
});

describe('storage failures', () => {
  it('says that the position could not be saved', async () => {
    const watch = await renderOpenBook();
    watch.fileStore.capacityBytes = 0;

    await pressButtons('Next page');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  it('jumps to a chapter on a full disk', async () => {
    const watch = await renderOpenBook();
    watch.fileStore.capacityBytes = 0;

    await pressButtons('Menu', 'Contents', /^3\.1,/);

    expect(getPageLines()[0]).toBe('3.1');
  });

  it('returns to the bookshelf when the only stored part of the open book is damaged', async () => {
    const watch = await renderOpenBook({ chapterTexts: ['One\n'] });
    await watch.fileStore.deletePath('library/books/b1/payloads');

    await watch.restartApp();

    expect(screen.getByText('No books yet')).toBeOnTheScreen();
  });

  it('retries a page that could not be read', async () => {
    const watch = await renderOpenBook({ chapterTexts: ['One\n', 'Two\n'] });
    jest.spyOn(watch.fileStore, 'readBytes').mockRejectedValueOnce(new Error('I/O error'));

    await pressButtons('Next page', 'Try again');

    expect(getPageLines()).toEqual(['Two']);
  });
});
