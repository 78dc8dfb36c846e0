import { createChineseNovel, createNovel } from '../support/sending/bookFiles';
import { test } from '../support/sending/sendFlowTest';

test('Watch Picker with paired watches', async ({ flow, simulator }) => {
  await flow.openPicker();
  await flow.captureScreen('picker', /about \d+ seconds/);
  await flow.pressButton(/1 KB chunks/);
  await flow.captureScreen('picker-garmin-settings', 'Chunk size');

  await simulator.setCondition('Garmin', 'Reader installed', false);
  await simulator.setCondition('Apple Watch', 'In range', false);
  await simulator.setCondition('Wear OS', 'In range', false);
  await flow.captureScreen('picker-unavailable', 'open Ebook Reader on it');

  await flow.pressButton('Close sheet');
  await flow.pressSendChapters();
  await flow.captureScreen('picker-searching', 'Searching…');

  await simulator.setCondition('Phone', 'Bluetooth on', false);
  await flow.selectOption('Pixel Watch 3');
  await flow.captureScreen('picker-bluetooth-off', 'Bluetooth is off');
});

test('Watch Picker with nothing paired', async ({ flow }) => {
  await flow.unpairWatches();
  await flow.openPicker();
  await flow.captureScreen('picker-empty', 'No watch is paired yet');
});

test('Watch Picker with a long selection for a Garmin', async ({ flow, simulator }) => {
  await flow.openPicker(createNovel({ chapterCount: 135 }));
  await flow.captureScreen('picker-long-selection', 'Only the next 5');
  await simulator.setCondition('Phone', 'Storage full', true);
  await flow.sendTo('Apple Watch');
  await flow.captureScreen('picker-send-failed', 'Sending didn’t start');
});

test('Watch Picker with Chinese text for a Garmin', async ({ flow }) => {
  await flow.openPicker(createChineseNovel(2));
  await flow.captureScreen('picker-fonts-unknown', 'Many Garmin watches');
  await flow.sendTo('Forerunner 265');
  await flow.pressButton('Done');
  await flow.selectOption('All');
  await flow.pressSendChapters();
  await flow.captureScreen('picker-font-missing', 'Send anyway');
});
