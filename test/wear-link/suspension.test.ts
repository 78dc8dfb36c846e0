import { install, type InstalledClock } from '@sinonjs/fake-timers';
import { createDevices, startApps, startDelivery } from './startWearLink';

// `jump` fires each due timer once, as the end of a suspension does. Jest does not expose it.
const clock = install({
  toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'],
}) as InstalledClock & { jump: (durationMs: number) => void };

afterAll(() => clock.uninstall());

it('keeps waiting for a Wi-Fi connection after the phone app was suspended', async () => {
  const wearLink = await startApps(
    await createDevices({ phone: { isBluetoothOn: false }, watch: { isInRange: false } }),
  );
  const attempt = startDelivery(wearLink, ['One\nSnow fell.']);
  await clock.tickAsync(1_000);

  clock.jump(3_600_000);
  wearLink.watchConditions.setState({ isInRange: true });
  await clock.tickAsync(5_000);

  expect(attempt.outcome).toBe('delivered');
});
