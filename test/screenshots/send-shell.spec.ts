import { test } from '../support/sending/sendFlowTest';

test('Unknown route', async ({ flow, simulator }) => {
  await simulator.openPage('/unknown');
  await flow.captureScreen('shell-unknown-route', 'This page doesn’t exist');
});

test('Save failure', async ({ flow, simulator }) => {
  await simulator.openPage('/settings');
  await flow.pressButton(/Reading options/);
  await simulator.setCondition('Phone', 'Storage full', true);
  await flow.selectOption('Sepia');
  await flow.pressButton('Back');
  await flow.captureScreen('shell-save-failure', 'aren’t saved');
});

test('Storage failure at launch', async ({ flow, simulator }) => {
  await simulator.openPage();
  await simulator.setCondition('Phone', 'Library unreadable at launch', true);
  await simulator.openPage();
  await flow.captureScreen('shell-storage-failure', 'Your library didn’t open');
});
