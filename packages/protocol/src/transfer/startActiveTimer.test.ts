import { install, type InstalledClock } from '@sinonjs/fake-timers';
import { startActiveTimer } from './startActiveTimer';

// `jump` fires each due timer once, as the end of a suspension does. Jest does not expose it.
let clock: InstalledClock & { jump: (durationMs: number) => void };

beforeEach(() => {
  clock = install({ toFake: ['setTimeout', 'clearTimeout', 'Date'] }) as typeof clock;
});
afterEach(() => clock.uninstall());

it('fires after its duration', () => {
  const onTimeout = jest.fn(() => Date.now());
  startActiveTimer(2_500, onTimeout);

  clock.runAll();

  expect(onTimeout).toHaveReturnedWith(2_500);
});

it('does not count a suspension of an hour', () => {
  const onTimeout = jest.fn();
  startActiveTimer(60_000, onTimeout);

  clock.jump(3_600_000);
  clock.tick(58_000);

  expect(onTimeout).not.toHaveBeenCalled();
});

it('can be cancelled after several ticks', () => {
  const onTimeout = jest.fn();
  const cancelTimer = startActiveTimer(5_000, onTimeout);

  clock.tick(3_000);
  cancelTimer();
  clock.runAll();

  expect(onTimeout).not.toHaveBeenCalled();
});
