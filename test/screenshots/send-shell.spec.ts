import { test } from '../support/PhoneScreens';

test('Unknown route', async ({ screens, simulator }) => {
  await simulator.openPage('/unknown');
  await screens.captureScreen('shell-unknown-route', 'This page doesn’t exist');
});

test('Save failure', async ({ screens, simulator }) => {
  await simulator.openPage('/settings');
  await screens.pressButton(/Reading options/);
  await simulator.setCondition('Phone', 'Storage full', true);
  await screens.selectOption('Sepia');
  await screens.pressButton('Back');
  await screens.captureScreen('shell-save-failure', 'aren’t saved');
});

test('Storage failure at launch', async ({ screens, simulator }) => {
  await simulator.openPage();
  await simulator.setCondition('Phone', 'Library unreadable at launch', true);
  await simulator.openPage();
  await screens.captureScreen('shell-storage-failure', 'Your library didn’t open');
});
