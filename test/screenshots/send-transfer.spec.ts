import { transfer as transferTexts } from '@reader/phone/src/i18n/en/transfer';
import { transferErrorCodeSchema } from '@reader/protocol';
import { createNovelFile, LONGEST_TITLE } from '../support/bookFiles';
import { editStoredRows } from '../support/editStoredRows';
import { test } from '../support/PhoneScreens';

test('Transfer to a Garmin', async ({ screens, simulator }) => {
  await screens.openPicker(createNovelFile('Moby-Dick', 5, { chapterLength: 12_000 }));
  await simulator.setCondition('Garmin', 'Slow link', true);
  await simulator.setCondition('Garmin', 'In range', false);
  await screens.sendTo('Forerunner 265');
  await screens.captureScreen('transfer-queued', 'Waiting for your watch');
  await simulator.setCondition('Garmin', 'In range', true);
  await screens.captureScreen('transfer-sending', 'Sending chapter 2 of 5');
  await screens.pressButton('Cancel');
  await screens.captureScreen('transfer-cancelled', 'Cancelled');
  await simulator.setCondition('Phone', 'Bluetooth on', false);
  await screens.pressButton('Continue sending');
  await screens.captureScreen('transfer-failed-bluetoothOff', 'Try again');
  await simulator.setCondition('Phone', 'Bluetooth on', true);
  await simulator.setCondition('Garmin', 'Slow link', false);
  await screens.pressButton('Try again');
  await screens.captureScreen('transfer-saved', 'Saved on your watch');
});

test('Transfer that waits for the Garmin reader', async ({ screens, simulator }) => {
  await screens.openPicker();
  await simulator.setCondition('Garmin', 'Reader open', false);
  await screens.sendTo('Forerunner 265');
  await screens.captureScreen('transfer-open-reader', 'Open the reader on your watch');
});

test('Transfer that awaits its confirmation', async ({ screens, simulator }) => {
  await screens.openPicker();
  await simulator.setCondition('Apple Watch', 'Never confirms', true);
  await screens.sendTo('Apple Watch');
  await screens.captureScreen('transfer-awaiting-confirm', 'Waiting for your watch to save it');
  await simulator.openPage('/transfers/unknown');
  await screens.captureScreen('transfer-missing', 'This transfer is gone');
});

test('Transfer of 2,000 chapters with long titles', async ({ screens, simulator }) => {
  await screens.openPicker(
    createNovelFile(LONGEST_TITLE, 2_000, {
      chapterLength: 400,
      chapterNames: ['In Which I Go to Sea and Am Driven by a Storm'],
    }),
  );
  await simulator.setCondition('Wear OS', 'Slow link', true);
  await screens.sendTo('Pixel Watch 3');
  await screens.waitForText(/Sending chapter \d{2,} of/, 90_000);
  await screens.captureScreen('transfer-2000-chapters', 'All 2,000 chapters');
  await screens.pressButton('All 2,000 chapters');
  await screens.captureScreen('transfer-chapter-list', 'Queued');
  await screens.pressButton('Back');
  await simulator.setCondition('Wear OS', 'Same Wi-Fi', false);
  await simulator.setCondition('Phone', 'Bluetooth on', false);
  await screens.captureScreen('transfer-failed-notOnSameNetwork', 'same network');
});

test('Transfer to Wear OS with Location off', async ({ screens, simulator }) => {
  await screens.openPicker();
  await simulator.setCondition('Phone', 'Location off', true);
  await simulator.setCondition('Wear OS', 'Same Wi-Fi', false);
  await screens.sendTo('Pixel Watch 3');
  await screens.captureScreen('transfer-failed-locationOff', 'Turn on Location');
});

/** The tests above cause the other failures, and `unreachable` fails no transfer. */
const STORED_ERROR_CODES = transferErrorCodeSchema.exclude([
  'unreachable',
  'bluetoothOff',
  'locationOff',
  'notOnSameNetwork',
]).options;

test('Transfer failures', async ({ screens, simulator, page }) => {
  test.slow();
  await screens.openPicker();
  await simulator.setCondition('Garmin', 'In range', false);
  await screens.sendTo('Forerunner 265');
  await screens.pressButton('Cancel');
  await screens.waitForText('Cancelled');
  for (const error of STORED_ERROR_CODES) {
    await editStoredRows(page, 'transfers', {
      state: 'failed',
      error,
      ackedChapterCount: 2,
      bytesAcked: 14_000,
    });
    await simulator.setCondition('Phone', 'Permission denied', error === 'permissionDenied');
    await simulator.setCondition('Phone', 'No Garmin Connect', error === 'garminConnectMissing');
    await screens.captureScreen(`transfer-failed-${error}`, transferTexts.errors[error].title);
  }
});
