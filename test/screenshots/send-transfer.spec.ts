import { transfer as transferTexts } from '@reader/phone/src/i18n/en/transfer';
import { transferErrorCodeSchema } from '@reader/protocol';
import { LONGEST_TITLE } from '../support/bookFiles';
import { createNovel } from '../support/sending/bookFiles';
import { editStoredRows } from '../support/sending/editStoredRows';
import { test } from '../support/sending/sendFlowTest';

test('Transfer to a Garmin', async ({ flow, simulator }) => {
  await flow.openPicker(createNovel({ chapterLength: 12_000 }));
  await simulator.setCondition('Garmin', 'Slow link', true);
  await simulator.setCondition('Garmin', 'In range', false);
  await flow.sendTo('Forerunner 265');
  await flow.captureScreen('transfer-queued', 'Waiting for your watch');
  await simulator.setCondition('Garmin', 'In range', true);
  await flow.captureScreen('transfer-sending', 'Sending chapter 2 of 5');
  await flow.pressButton('Cancel');
  await flow.captureScreen('transfer-cancelled', 'Cancelled');
  await simulator.setCondition('Phone', 'Bluetooth on', false);
  await flow.pressButton('Continue sending');
  await flow.captureScreen('transfer-failed-bluetoothOff', 'Try again');
  await simulator.setCondition('Phone', 'Bluetooth on', true);
  await simulator.setCondition('Garmin', 'Slow link', false);
  await flow.pressButton('Try again');
  await flow.captureScreen('transfer-saved', 'Saved on your watch');
});

test('Transfer that awaits its confirmation', async ({ flow, simulator }) => {
  await flow.openPicker();
  await simulator.setCondition('Apple Watch', 'Never confirms', true);
  await flow.sendTo('Apple Watch');
  await flow.captureScreen('transfer-awaiting-confirm', 'Waiting for your watch to save it');
  await simulator.openPage('/transfers/unknown');
  await flow.captureScreen('transfer-missing', 'This transfer is gone');
});

test('Transfer of 2,000 chapters with long titles', async ({ flow, simulator }) => {
  await flow.openPicker(
    createNovel({
      title: LONGEST_TITLE,
      chapterCount: 2_000,
      chapterLength: 400,
      chapterTitles: ['In Which I Go to Sea and Am Driven by a Storm'],
    }),
  );
  await simulator.setCondition('Wear OS', 'Slow link', true);
  await flow.sendTo('Pixel Watch 3');
  await flow.waitForText(/Sending chapter \d{2,} of/, 90_000);
  await flow.captureScreen('transfer-2000-chapters', 'All 2,000 chapters');
  await flow.pressButton('All 2,000 chapters');
  await flow.captureScreen('transfer-chapter-list', 'Queued');
  await flow.pressButton('Back');
  await simulator.setCondition('Wear OS', 'Same Wi-Fi', false);
  await simulator.setCondition('Phone', 'Bluetooth on', false);
  await flow.captureScreen('transfer-failed-notOnSameNetwork', 'same network');
});

/** The tests above cause the other failures, and `unreachable` fails no transfer. */
const STORED_ERROR_CODES = transferErrorCodeSchema.exclude([
  'unreachable',
  'bluetoothOff',
  'notOnSameNetwork',
]).options;

test('Transfer failures', async ({ flow, simulator, page }) => {
  test.slow();
  await flow.openPicker();
  await simulator.setCondition('Garmin', 'In range', false);
  await flow.sendTo('Forerunner 265');
  await flow.pressButton('Cancel');
  await flow.waitForText('Cancelled');
  for (const error of STORED_ERROR_CODES) {
    await editStoredRows(page, 'transfers', {
      state: 'failed',
      error,
      ackedChapterCount: 2,
      bytesAcked: 14_000,
    });
    await simulator.setCondition('Phone', 'Permission denied', error === 'permissionDenied');
    await flow.captureScreen(`transfer-failed-${error}`, transferTexts.errors[error].title);
  }
});
