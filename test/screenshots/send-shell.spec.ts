import { createNovelFile } from '../support/bookFiles';
import { PhoneScreens, test } from '../support/PhoneScreens';
import { Simulator } from '../support/simulatorTest';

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

test('Crash', async ({ page }) => {
  // The `simulator` fixture would fail the test for the error that React logs.
  const screens = new PhoneScreens(new Simulator(page));
  await screens.simulator.openPage();
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none; }' });
  await screens.importBooks([createNovelFile('Emma', 3), createNovelFile('Walden', 3)]);
  await page.evaluate(() => Object.assign(Intl, { Collator: undefined }));
  await screens.pressButton(/Sort by/);
  await screens.selectOption('Title');
  await screens.captureScreen('shell-crash', 'This screen stopped working');
});
