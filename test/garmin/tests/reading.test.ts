import { getCoverColor } from '@reader/common/src/design/coverColors';
import { READING_THEMES } from '@reader/common/src/design/readingThemes';
import { paginateText } from '@reader/pagination';
import {
  createGarminPageLayout,
  type GarminDisplay,
} from '@reader/phone/src/transports/garmin/pages/createGarminPageLayout';
import { DEFAULT_READING_PREFS } from '@reader/protocol';
import { uniq } from 'es-toolkit';
import { generateProse } from '../../support/generateBook';
import { FENIX_7S, FORERUNNER_965, VENU_X1 } from '../deviceProfiles';
import { getFocusedText, selectRow } from '../selectRow';
import { SimulatedWatch } from '../SimulatedWatch';
import { getPageLines, installBook, openBook, readWatchState } from '../testHelpers';

jest.useFakeTimers();

const TEXT = `Fog\n${generateProse(5_000)}`;

function getColors(watch: SimulatedWatch) {
  return watch
    .getFrame()
    .map(({ color }) => `#${color.toString(16).padStart(6, '0').toUpperCase()}`);
}

describe('the page', () => {
  it.each([FENIX_7S, FORERUNNER_965, VENU_X1])(
    'matches the layout of the phone on $id',
    async (profile) => {
      const text = 'Fog\n\nThe harbor was closed all night, and nobody came.\nRain.';
      const watch = await openBook([text], {}, new SimulatedWatch({ profile }));
      const layout = createGarminPageLayout(
        readWatchState(watch).watchInfo as GarminDisplay,
        DEFAULT_READING_PREFS,
      );

      const lines = paginateText(text, layout).flatMap((page) => page.lines);

      expect(watch.getTextBoxes().slice(0, -3)).toMatchObject(
        lines.map((line) => ({ text: line.text, top: Math.round(line.top) })),
      );
    },
  );

  it('shows the chapter and its progress in the footer', async () => {
    const watch = await openBook(['Fog', 'Sun']);

    watch.pressButtons('down');

    expect(watch.getTexts()).toEqual(['Sun', '10:09', 'Ch. 2', '100%']);
  });

  it('is redrawn when the minute changes', async () => {
    const watch = await openBook(['Fog']);
    const oldFrame = watch.getFrame();

    jest.advanceTimersByTime(60_000);

    expect(watch.getFrame()).not.toBe(oldFrame);
  });

  it.each([
    ['forward', 80, 'Ice'],
    ['back', 20, 'Fog'],
  ])('turns %s on a tap at %i percent of the width', async (_direction, xPercent, expectedLine) => {
    const watch = await openBook(['Fog', 'Sun', 'Ice']);
    watch.pressButtons('down');

    watch.tapScreen(xPercent, 50);

    expect(getPageLines(watch)).toEqual([expectedLine]);
  });

  it('closes on a swipe to the right', async () => {
    const watch = await openBook(['Fog', 'Sun']);
    watch.swipeScreen('left');

    watch.swipeScreen('right');

    expect(getFocusedText(watch)).toBe('Continue reading Test Book 50%');
  });

  it('shows the same pages after a crash', async () => {
    const watch = await openBook([TEXT]);
    watch.pressButtons('down');
    const secondPage = getPageLines(watch);
    watch.pressButtons('down');
    const thirdPage = getPageLines(watch);

    watch.restartReader();
    watch.pressButtons('start');

    expect(getPageLines(watch)).toEqual(thirdPage);
    watch.pressButtons('up');
    expect(getPageLines(watch)).toEqual(secondPage);
  });

  it('keeps the position when the book is sent in another font size', async () => {
    const text = Array.from({ length: 500 }, (_, index) => `w${index}`).join(' ');
    const watch = await openBook([text]);
    watch.pressButtons('down', 'down', 'down');
    const firstWord = getPageLines(watch)[0]?.split(' ')[0];
    watch.pressButtons('back');

    await openBook([text], { fontSize: 28 }, watch);

    expect(getPageLines(watch).join(' ').split(' ')).toContain(firstWord);
  });

  it('says when the next chapter is not on the watch', async () => {
    const watch = new SimulatedWatch();
    await installBook(watch, ['Fog'], { book: { charCount: 100 } });

    watch.pressButtons('start', 'down');

    expect(watch.getTexts()).toContain('Not on watch yet');
  });

  it('continues with a chapter that arrives while the book is open', async () => {
    const watch = new SimulatedWatch();
    await installBook(watch, ['Fog'], { book: { charCount: 6 } });
    watch.pressButtons('start', 'down');

    await installBook(watch, ['Fog', 'Sun']);
    watch.pressButtons('down');

    expect(getPageLines(watch)).toEqual(['Sun']);
  });

  it('reports the position to the phone when it closes', async () => {
    const watch = await openBook(['Fog', 'Sun']);
    const onTransmit = (watch.communications.onTransmit = jest.fn());

    watch.pressButtons('down', 'back');
    jest.advanceTimersByTime(1_000);

    expect(onTransmit.mock.calls).toMatchObject([[{ type: 'bookState', readingOffset: 3 }]]);
  });
});

describe('the contents', () => {
  it('opens a bookmark at its page', async () => {
    const watch = await openBook(['One', TEXT]);
    watch.pressButtons('down', 'down', 'down');
    watch.holdScreen();
    const bookmarkedPage = getPageLines(watch);
    watch.pressButtons('up', 'up', 'up', 'start', 'start');

    selectRow(watch, 'Bookmark');

    expect(getPageLines(watch)).toEqual(bookmarkedPage);
  });

  it('lists a bookmark between its chapter and the next one', async () => {
    const watch = await openBook(['Fog\nRain.', 'Sun']);
    watch.pressButtons('start');
    selectRow(watch, 'Add bookmark');

    watch.pressButtons('start', 'start', 'down', 'down', 'up');

    expect(watch.getTexts()).toEqual(['10:09', 'Fog', 'Bookmark', 'Fog Rain.', 'Sun']);
  });

  it('refuses a 41st bookmark', async () => {
    const watch = await openBook(['😀'.repeat(12_000)]);

    for (let count = 0; count < 41; count++) {
      watch.holdScreen();
      watch.pressButtons('down');
    }

    expect(watch.reader.viewStack.toasts).toEqual(['No room for more bookmarks']);
  });

  it('omits a removed bookmark', async () => {
    const watch = await openBook(['Fog']);
    watch.holdScreen();
    watch.holdScreen();

    watch.pressButtons('start', 'start');

    expect(watch.getTexts()).toEqual(['10:09', 'Contents', 'Fog', '0%']);
  });
});

describe('colors', () => {
  it.each(['dark', 'sepia', 'light'] as const)(
    'follow the %s theme of the phone',
    async (theme) => {
      const { background, text, secondaryText } = READING_THEMES[theme];

      const watch = await openBook(['Fog'], { theme });

      expect(uniq(getColors(watch))).toEqual([background, text, secondaryText]);
    },
  );

  it('dim the book text only', async () => {
    const watch = await openBook(['Fog'], { brightness: 0.5 });

    expect(uniq(getColors(watch))).toEqual(['#000000', '#75726E', '#A8A196']);
  });

  it.each(['dark', 'sepia', 'light'] as const)(
    'keep the dimmest %s text visible in 64 colors',
    async (theme) => {
      const watch = await openBook(
        ['Fog'],
        { theme, brightness: 0.2 },
        new SimulatedWatch({ profile: FENIX_7S }),
      );

      const [backgroundColor, textColor] = getColors(watch);

      expect(textColor).not.toBe(backgroundColor);
    },
  );

  it('keep the theme of the wearer when the phone sends unchanged preferences', async () => {
    const watch = await openBook(['Fog']);
    watch.pressButtons('start');
    selectRow(watch, 'Theme');
    watch.pressButtons('up', 'back', 'back', 'back');

    await openBook(['Fog', 'Sun'], {}, watch);

    expect(getColors(watch)[0]).toBe(READING_THEMES.sepia.background);
  });

  it.each(['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'])(
    'give book %s its color from the phone',
    async (bookId) => {
      const watch = new SimulatedWatch();

      await installBook(watch, ['Fog'], { book: { bookId } });

      expect(getColors(watch)).toContain(getCoverColor(bookId));
    },
  );
});
