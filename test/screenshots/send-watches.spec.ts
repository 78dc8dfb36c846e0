import { test } from '../support/PhoneScreens';

test('Watches and the detail of one', async ({ screens, simulator }) => {
  await screens.openPicker();
  await screens.sendTo('Forerunner 265');
  await screens.pressButton('Done');
  await screens.pressButton('Back');
  await screens.openTab('Watches');
  await screens.captureScreen('watches', 'Last sync');
  await screens.pressButton(/Forerunner 265/);
  await screens.captureScreen('watch-detail', '5 of 5 chapters');
  await screens.pressButton('Rename');
  await simulator.phone.getByRole('textbox').fill('Forerunner 265 Music for weekend running');
  await screens.captureScreen('watch-rename', 'Rename watch');
  await screens.pressButton('Done');
  await simulator.setCondition('Garmin', 'Reader installed', false);
  await screens.captureScreen('watch-detail-long-name', 'Reader app missing');
  await screens.pressButton('Forget this watch');
  await screens.captureScreen('watch-forget', 'Unfinished transfers stop');
  await screens.pressButton('Cancel');
  await screens.pressButton('Back');
  await simulator.setCondition('Apple Watch', 'Reader installed', false);
  await simulator.setCondition('Phone', 'Bluetooth on', false);
  await screens.captureScreen('watches-problems', 'Bluetooth is off');
});

test('Setup guides', async ({ screens, simulator }) => {
  await simulator.unpairWatches();
  await simulator.openPage('/watches');
  await screens.captureScreen('watches-empty', 'Add your watch');
  await screens.pressButton('Add a watch');
  await screens.captureScreen('add-watch', 'Which watch do you have?');
  await screens.pressButton(/^Apple Watch/);
  await screens.captureScreen('setup-apple-watch', 'Keep it paired');
  await screens.pressButton('Find my watch');
  await screens.captureScreen('setup-not-found', 'No new watch');
  await screens.pressButton('Back');
  await screens.pressButton(/^Garmin/);
  await screens.captureScreen('setup-garmin', 'Connect IQ Store');
  await simulator.setCondition('Garmin', 'Reader installed', false);
  await screens.pressButton('Find my watch');
  await screens.captureScreen('setup-garmin-reader-missing', 'Reader app missing');
  await screens.pressButton('Install the reader on Forerunner 265');
  await simulator.phone.getByText('Older models').scrollIntoViewIfNeeded();
  await screens.captureScreen('setup-garmin-models', 'Done');
});

test('Garmin guide without Garmin Connect', async ({ screens, simulator }) => {
  await simulator.unpairWatches();
  await simulator.openPage('/watches/add/fitness');
  await simulator.setCondition('Phone', 'No Garmin Connect', true);
  await screens.captureScreen('setup-garmin-connect-missing', 'Garmin Connect isn’t installed');
});

test('Removed watch', async ({ screens, simulator }) => {
  await simulator.openPage('/watches/unknown');
  await screens.captureScreen('watch-removed', 'This watch was removed');
});

test('Apple Watch guide on Android', async ({ screens, simulator }) => {
  await simulator.openPage('/watches/add?os=android');
  await screens.pressButton(/^Apple Watch/);
  await screens.captureScreen('setup-apple-watch-android', 'Apple Watch needs an iPhone');
});

test('Wear OS pairing', async ({ screens, simulator }) => {
  const watch = simulator.getScreen('Wear OS');
  await simulator.unpairWatches();
  await simulator.openPage('/watches/add/openPlatform');
  await screens.captureScreen('setup-wear-os', 'Compare the code');
  await screens.pressButton('Find my watch');
  await screens.captureScreen('pairing-scanning', 'Nothing yet');
  await watch.getByRole('button', { name: 'Pair phone' }).click();
  await screens.captureScreen('pairing-found', 'Choose your watch');
  await screens.pressButton('Pixel Watch 3');
  await screens.captureScreen('pairing-code', 'Do the codes match?');
  await screens.pressButton('The codes match');
  await screens.captureScreen('pairing-awaiting-watch', 'Now confirm on your watch');
  await watch.getByRole('button', { name: 'Codes match' }).click();
  await screens.captureScreen('pairing-done', 'is ready for your books');
});

test('Wear OS pairing with Location off', async ({ screens, simulator }) => {
  await simulator.unpairWatches();
  await simulator.openPage('/watches/add/pair?os=android');
  await simulator.setCondition('Phone', 'Location off', true);
  await screens.captureScreen('pairing-location-off', 'needs Location turned on');
});

test.describe('Unfinished Wear OS pairing', () => {
  test.beforeEach(async ({ screens, simulator, page }) => {
    await page.clock.install();
    await simulator.presetConditions('openPlatform', { isPaired: false, latencyMs: 1_500 });
    await simulator.openPage('/watches/add/pair');
    await simulator.getScreen('Wear OS').getByRole('button', { name: 'Pair phone' }).click();
    await screens.pressButton('Pixel Watch 3');
  });

  test('connecting', async ({ screens }) => {
    await screens.captureScreen('pairing-connecting', 'Connecting');
  });

  test('lost connection', async ({ screens, simulator }) => {
    await screens.waitForText('Do the codes match?');
    await simulator.setCondition('Wear OS', 'In range', false);
    await screens.captureScreen('pairing-failed', 'Lost the connection');
  });

  test('declined on the watch', async ({ screens, simulator }) => {
    await screens.waitForText('Do the codes match?');
    await simulator.getScreen('Wear OS').getByRole('button', { name: 'Codes don’t match' }).click();
    await screens.captureScreen('pairing-declined', 'Pairing was declined');
  });

  test('expired code', async ({ screens, page }) => {
    await screens.waitForText('Do the codes match?');
    await page.clock.fastForward('01:00');
    await screens.captureScreen('pairing-expired', 'The code expired');
  });
});
