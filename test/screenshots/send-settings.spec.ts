import { test } from '../support/PhoneScreens';

test('Settings', async ({ screens, simulator }) => {
  await simulator.openPage('/settings');
  await screens.captureScreen('settings', 'Free plan');
  await screens.pressButton(/Reading options/);
  await screens.captureScreen('reading-options', 'Text brightness');
  await screens.selectOption('Sepia');
  await screens.pressButton('Increase Font size');
  await screens.selectOption('Page');
  await screens.pressButton('Increase Time per page');
  await screens.captureScreen('reading-options-auto-paging', '11 s');
  await screens.pressButton('Back');
  await screens.pressButton(/Transfer defaults/);
  await screens.captureScreen('transfer-defaults', 'Chapters per send');
  await screens.pressButton('Back');
  await screens.pressButton('Privacy statement');
  await screens.captureScreen('privacy', 'On your phone');
  await screens.pressButton('Close');
  await screens.pressButton('Terms of use');
  await screens.captureScreen('terms', 'Free and paid use');
});

test('Paywall', async ({ screens, simulator, page }) => {
  await screens.openPicker();
  await screens.sendTo('Apple Watch');
  await screens.pressButton('Done');
  await screens.selectOption('All');
  await screens.pressSendChapters();
  await simulator.setStoreOutcome('Unreachable');
  await screens.sendTo('Pixel Watch 3');
  await screens.captureScreen('paywall-unreachable', 'Can’t reach the store');
  await simulator.setStoreOutcome('Fails');
  await screens.pressButton('Try again');
  await screens.captureScreen('paywall', 'Subscribe for $9.99 a year');
  await screens.pressButton('Restore');
  await screens.captureScreen('paywall-nothing-to-restore', 'no active plan');
  await screens.pressButton('Subscribe for $9.99 a year');
  await screens.captureScreen('paywall-failed', 'didn’t go through');
  await simulator.setStoreOutcome('Needs approval');
  await screens.pressButton('Subscribe for $9.99 a year');
  await screens.captureScreen('paywall-pending', 'waiting for approval');
  await page.getByRole('button', { name: 'Approve purchase' }).click();
  await screens.waitForText('Saved on your watch');
});

test('Paywall while prices load', async ({ screens, simulator }) => {
  await simulator.presetConditions('store', { latencyMs: 600_000 });
  await simulator.openPage('/paywall');
  await screens.captureScreen('paywall-loading', 'Loading prices');
});

test('Purchase from Settings', async ({ screens, simulator }) => {
  await simulator.openPage('/settings');
  await screens.pressButton('See plans or restore');
  await screens.pressButton('Subscribe for $9.99 a year');
  await screens.captureScreen('paywall-success', 'You’re all set');
  await screens.pressButton('Done');
  await screens.captureScreen('settings-subscribed', 'Manage subscription');
});
