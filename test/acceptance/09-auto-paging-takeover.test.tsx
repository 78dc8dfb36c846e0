import { screen } from '@testing-library/react-native';
import { advanceTime, getPageLines, renderOpenBook } from '../fakes/wear-reader/renderReader';

async function startCountdown() {
  const watch = await renderOpenBook({}, { prefs: { autoPageMode: 'page', autoPageSeconds: 5 } });
  await advanceTime(2_000);
  return watch;
}

describe('two seconds into a five-second countdown', () => {
  it('shows the countdown ring on the first page', async () => {
    await startCountdown();

    expect(screen.getByTestId('countdown-ring')).toBeOnTheScreen();
    expect(getPageLines()[0]).toBe('1.1');
  });

  it('turns the page by itself three seconds later', async () => {
    await startCountdown();

    await advanceTime(3_100);

    expect(getPageLines()[0]).toBe('1.7');
  });

  it('turns the page at once when the crown turns', async () => {
    const watch = await startCountdown();

    await watch.turnCrown(1);

    expect(getPageLines()[0]).toBe('1.7');
  });

  it('pauses when the crown turns', async () => {
    const watch = await startCountdown();

    await watch.turnCrown(1);
    await advanceTime(20_000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(getPageLines()[0]).toBe('1.7');
  });
});
