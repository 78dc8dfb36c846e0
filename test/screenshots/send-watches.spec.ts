import { test } from '../support/sending/sendFlowTest';

test('Watches and the detail of one', async ({ flow, simulator }) => {
  await flow.openPicker();
  await flow.sendTo('Forerunner 265');
  await flow.pressButton('Done');
  await flow.pressButton('Back');
  await flow.openTab('Watches');
  await flow.captureScreen('watches', 'Last sync');
  await flow.pressButton(/Forerunner 265/);
  await flow.captureScreen('watch-detail', '5 of 5 chapters');
  await flow.pressButton('Rename');
  await simulator.phone.getByRole('textbox').fill('Forerunner 265 Music for weekend running');
  await flow.captureScreen('watch-rename', 'Rename watch');
  await flow.pressButton('Done');
  await simulator.setCondition('Garmin', 'Reader installed', false);
  await flow.captureScreen('watch-detail-long-name', 'Reader app missing');
  await flow.pressButton('Forget this watch');
  await flow.captureScreen('watch-forget', 'Unfinished transfers stop');
  await flow.pressButton('Cancel');
  await flow.pressButton('Back');
  await simulator.setCondition('Apple Watch', 'Reader installed', false);
  await simulator.setCondition('Phone', 'Bluetooth on', false);
  await flow.captureScreen('watches-problems', 'Bluetooth is off');
});

test('Setup guides', async ({ flow, simulator }) => {
  await flow.unpairWatches();
  await simulator.openPage('/watches');
  await flow.captureScreen('watches-empty', 'Add your watch');
  await flow.pressButton('Add a watch');
  await flow.captureScreen('add-watch', 'Which watch do you have?');
  await flow.pressButton(/^Apple Watch/);
  await flow.captureScreen('setup-apple-watch', 'Keep it paired');
  await flow.pressButton('Find my watch');
  await flow.captureScreen('setup-not-found', 'No new watch');
  await flow.pressButton('Back');
  await flow.pressButton(/^Garmin/);
  await flow.captureScreen('setup-garmin', 'Connect IQ Store');
  await simulator.setCondition('Garmin', 'Reader installed', false);
  await flow.pressButton('Find my watch');
  await flow.captureScreen('setup-garmin-reader-missing', 'Reader app missing');
  await flow.pressButton('Install the reader on Forerunner 265');
  await simulator.phone.getByText('Older models').scrollIntoViewIfNeeded();
  await flow.captureScreen('setup-garmin-models', 'Done');
});

test('Apple Watch guide on Android', async ({ flow, simulator }) => {
  await simulator.openPage('/watches/add?os=android');
  await flow.pressButton(/^Apple Watch/);
  await flow.captureScreen('setup-apple-watch-android', 'Apple Watch needs an iPhone');
});

test('Wear OS pairing', async ({ flow, simulator }) => {
  const watch = simulator.getScreen('Wear OS');
  await flow.unpairWatches();
  await simulator.openPage('/watches/add/openPlatform');
  await flow.captureScreen('setup-wear-os', 'Compare the code');
  await flow.pressButton('Find my watch');
  await flow.captureScreen('pairing-scanning', 'Nothing yet');
  await watch.getByRole('button', { name: 'Pair phone' }).click();
  await flow.captureScreen('pairing-found', 'Choose your watch');
  await flow.pressButton('Pixel Watch 3');
  await flow.captureScreen('pairing-code', 'Do the codes match?');
  await flow.pressButton('The codes match');
  await flow.captureScreen('pairing-awaiting-watch', 'Now confirm on your watch');
  await watch.getByRole('button', { name: 'Codes match' }).click();
  await flow.captureScreen('pairing-done', 'is ready for your books');
});

test('Wear OS pairing that loses its connection', async ({ flow, simulator }) => {
  await flow.unpairWatches();
  await simulator.openPage('/watches/add/pair');
  await simulator.getScreen('Wear OS').getByRole('button', { name: 'Pair phone' }).click();
  await flow.pressButton('Pixel Watch 3');
  await flow.waitForText('Do the codes match?');
  await simulator.setCondition('Wear OS', 'In range', false);
  await flow.captureScreen('pairing-failed', 'Lost the connection');
});
