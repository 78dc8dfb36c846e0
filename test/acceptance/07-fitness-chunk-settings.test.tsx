import { screen } from '@testing-library/react-native';
import { createMonkeyCGarmin } from '../garmin/createMonkeyCGarmin';
import { joinVisibleText, readFirstBook } from '../garmin/testHelpers';
import { generateChapterTexts } from '../support/generateBook';
import { advanceTime } from '../support/renderPhoneApp';
import { renderSendFlow } from '../support/renderSendFlow';

interface SentMessage {
  chapters?: { title: string }[];
  data?: string;
}

const CHAPTERS = generateChapterTexts({ chapterCount: 5, chapterLength: 1_500 });

// The app's Garmin watch runs the real Monkey C reader in place of the TypeScript receiver.
let mockGarmin: ReturnType<typeof createMonkeyCGarmin>;
jest.mock('../fakes/garmin/createFakeGarmin', () => ({ createFakeGarmin: () => mockGarmin }));

/** Sends 5 chapters with a chunk size of 512 B and 2 chapters per send. */
async function sendFiveChapters() {
  jest.useFakeTimers();
  mockGarmin = createMonkeyCGarmin();
  const sendMessage = jest.spyOn(mockGarmin.fitnessTransport, 'sendMessage');
  const app = await renderSendFlow({ chapterTexts: CHAPTERS });
  // Rendering resets the fake clock, which discards the timers of the first launch.
  mockGarmin.watch.restartReader();

  await app.openPicker();
  await app.selectOption('Forerunner 265');
  await app.pressButton(/5 chapters per send/);
  await app.pressButton('Decrease Chunk size');
  for (let count = 5; count > 2; count--) await app.pressButton('Decrease Chapters per send');
  await app.pressButton('Send to Forerunner 265');
  await advanceTime(10_000);
  return sendMessage.mock.calls.map(([, message]): SentMessage => message);
}

describe('acceptance check 7: fitness chunk settings', () => {
  it('sends 3 groups in order', async () => {
    const messages = await sendFiveChapters();

    const groups = messages.flatMap(({ chapters }) =>
      chapters ? [chapters.map(({ title }) => title)] : [],
    );
    expect(groups).toEqual([['Chapter 1', 'Chapter 2'], ['Chapter 3', 'Chapter 4'], ['Chapter 5']]);
  });

  it('sends chunks of at most 512 bytes', async () => {
    const messages = await sendFiveChapters();

    expect(Math.max(...messages.map(({ data = '' }) => Buffer.byteLength(data)))).toBe(512);
  });

  it('reaches 100% and the confirmation of the watch', async () => {
    await sendFiveChapters();

    expect(screen.getByRole('progressbar', { value: { now: 100 } })).toBeOnTheScreen();
    expect(screen.getByText(/5 chapters are ready to read/)).toBeOnTheScreen();
  });

  it('leaves the whole text readable on the watch', async () => {
    await sendFiveChapters();

    mockGarmin.watch.restartReader();

    expect(readFirstBook(mockGarmin.watch)).toBe(joinVisibleText(CHAPTERS));
  });
});
