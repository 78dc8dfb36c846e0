import { generateProse } from '../../support/generateBook';
import { getPageLines, openBook } from '../testHelpers';

jest.useFakeTimers();

const TEXT = generateProse(5_000);
const AUTO_PAGE = { autoPageMode: 'page', autoPageSeconds: 5 } as const;

describe('auto-paging', () => {
  it('turns one page after each countdown', async () => {
    const watch = await openBook(['Fog', 'Sun', 'Ice'], AUTO_PAGE);

    jest.advanceTimersByTime(9_900);

    expect(getPageLines(watch)).toEqual(['Sun']);
  });

  it('pauses when a button turns the page', async () => {
    const watch = await openBook(['Fog', 'Sun', 'Ice'], AUTO_PAGE);

    watch.pressButtons('down');
    jest.advanceTimersByTime(20_000);

    expect(getPageLines(watch)).toEqual(['Sun']);
  });

  it('resumes from the first press in the menu', async () => {
    const watch = await openBook(['Fog', 'Sun', 'Ice'], AUTO_PAGE);

    watch.pressButtons('start', 'start');
    jest.advanceTimersByTime(5_000);

    expect(getPageLines(watch)).toEqual(['Sun']);
  });

  it('pauses when the wearer switches to another app', async () => {
    const watch = await openBook(['Fog', 'Sun'], AUTO_PAGE);

    watch.reader.app.callMember('onInactive', null);
    jest.advanceTimersByTime(20_000);

    expect(getPageLines(watch)).toEqual(['Fog']);
  });

  it('pauses when the display turns off', async () => {
    const watch = await openBook(['Fog', 'Sun'], AUTO_PAGE);

    watch.isDisplayOff = true;
    jest.advanceTimersByTime(20_000);

    expect(getPageLines(watch)).toEqual(['Fog']);
  });

  it('continues to the end after burn-in protection refuses the backlight', async () => {
    const watch = await openBook([TEXT], AUTO_PAGE);

    jest.advanceTimersByTime(600_000);

    expect(watch.getTexts()).toEqual(['The end', 'Test Book']);
  });
});
