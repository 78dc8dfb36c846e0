import { test } from '../support/sending/sendFlowTest';

test('Settings', async ({ flow, simulator }) => {
  await simulator.openPage('/settings');
  await flow.captureScreen('settings', 'Free plan');
  await flow.pressButton(/Reading options/);
  await flow.captureScreen('reading-options', 'Text brightness');
  await flow.selectOption('Sepia');
  await flow.pressButton('Increase Font size');
  await flow.selectOption('Page');
  await flow.pressButton('Increase Time per page');
  await flow.captureScreen('reading-options-auto-paging', '11 s');
  await flow.pressButton('Back');
  await flow.pressButton(/Transfer defaults/);
  await flow.captureScreen('transfer-defaults', 'Chapters per send');
  await flow.pressButton('Back');
  await flow.pressButton('Privacy statement');
  await flow.captureScreen('privacy', 'On your phone');
  await flow.pressButton('Close');
  await flow.pressButton('Terms of use');
  await flow.captureScreen('terms', 'Free and paid use');
});

test('Paywall', async ({ flow, page }) => {
  await flow.openPicker();
  await flow.sendTo('Apple Watch');
  await flow.pressButton('Done');
  await flow.selectOption('All');
  await flow.pressSendChapters();
  await flow.setStoreOutcome('Unreachable');
  await flow.sendTo('Pixel Watch 3');
  await flow.captureScreen('paywall-unreachable', 'Can’t reach the store');
  await flow.setStoreOutcome('Fails');
  await flow.pressButton('Try again');
  await flow.captureScreen('paywall', 'Subscribe for $9.99 a year');
  await flow.pressButton('Restore');
  await flow.captureScreen('paywall-nothing-to-restore', 'no active plan');
  await flow.pressButton('Subscribe for $9.99 a year');
  await flow.captureScreen('paywall-failed', 'didn’t go through');
  await flow.setStoreOutcome('Needs approval');
  await flow.pressButton('Subscribe for $9.99 a year');
  await flow.captureScreen('paywall-pending', 'waiting for approval');
  await page.getByRole('button', { name: 'Approve purchase' }).click();
  await flow.waitForText('Saved on your watch');
});

test('Paywall while prices load', async ({ flow, simulator, page }) => {
  await page.addInitScript(() => localStorage.setItem('store', '{"latencyMs":600000}'));
  await simulator.openPage('/paywall');
  await flow.captureScreen('paywall-loading', 'Loading prices');
});

test('Purchase from Settings', async ({ flow, simulator }) => {
  await simulator.openPage('/settings');
  await flow.pressButton('See plans or restore');
  await flow.pressButton('Subscribe for $9.99 a year');
  await flow.captureScreen('paywall-success', 'You’re all set');
  await flow.pressButton('Done');
  await flow.captureScreen('settings-subscribed', 'Manage subscription');
});
