import { createGbkNovelFile } from '../support/bookFiles';
import { createNovel } from '../support/sending/bookFiles';
import { editStoredRows } from '../support/sending/editStoredRows';
import { test } from '../support/sending/sendFlowTest';

const WATCH_INFO = {
  type: 'watchInfo',
  protocolVersion: 1,
  deviceId: 'watch',
  stateVersion: 0,
  screen: { shape: 'round', width: 227, height: 227 },
  bookIds: [],
};

test('Watch Picker with paired watches', async ({ flow, simulator }) => {
  await flow.openPicker();
  await flow.captureScreen('picker', /about\s\d+\sseconds/);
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
  await flow.captureScreen('picker-long-selection', 'only the next 5 chapters');
  await simulator.setCondition('Phone', 'Storage full', true);
  await flow.sendTo('Apple Watch');
  await flow.captureScreen('picker-send-failed', 'Sending didn’t start');
});

test('Watch Picker with Chinese text for a Garmin', async ({ flow }) => {
  await flow.openPicker(createGbkNovelFile('江湖夜雨', 5));
  await flow.captureScreen('picker-fonts-unknown', 'Many Garmin watches');
  await flow.pressButton('Check watch');
  await flow.captureScreen('picker-font-missing', 'Send anyway');
});

test('Watch Picker with little space on the watch', async ({ flow, simulator, page }) => {
  await flow.openPicker();
  await flow.pressButton('Close sheet');
  await simulator.setCondition('Wear OS', 'In range', false);

  async function reportFreeSpace(freeBytes: number) {
    const info = { ...WATCH_INFO, freeBytes };
    await editStoredRows(page, 'watches', { info, infoReceivedAt: new Date().toISOString() });
    await flow.pressSendChapters();
    await flow.selectOption('Pixel Watch 3');
  }

  await reportFreeSpace(6_000);
  await flow.captureScreen('picker-partly-fits', 'Send the 3 chapters that fit');
  await flow.pressButton('Close sheet');
  await reportFreeSpace(0);
  await flow.captureScreen('picker-watch-full', 'This watch is full');
});
