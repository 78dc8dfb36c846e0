import { createGbkNovelFile, createNovelFile } from '../support/bookFiles';
import { editStoredRows } from '../support/editStoredRows';
import { test } from '../support/PhoneScreens';

const WATCH_INFO = {
  type: 'watchInfo',
  protocolVersion: 1,
  deviceId: 'watch',
  stateVersion: 0,
  screen: { shape: 'round', width: 227, height: 227 },
  bookIds: [],
};

test('Watch Picker with paired watches', async ({ screens, simulator }) => {
  await screens.openPicker();
  await screens.captureScreen('picker', /about\s\d+\sseconds/);
  await screens.pressButton(/1 KB chunks/);
  await screens.captureScreen('picker-garmin-settings', 'Chunk size');

  await simulator.setCondition('Garmin', 'Reader installed', false);
  await simulator.setCondition('Apple Watch', 'In range', false);
  await simulator.setCondition('Wear OS', 'In range', false);
  await screens.captureScreen('picker-unavailable', 'open Ebook Reader on it');

  await screens.closeSheet();
  await screens.pressSendChapters();
  await screens.captureScreen('picker-searching', 'Searching…');

  await simulator.setCondition('Phone', 'Bluetooth on', false);
  await screens.selectOption('Pixel Watch 3');
  await screens.captureScreen('picker-bluetooth-off', 'Bluetooth is off');
});

test('Watch Picker with nothing paired', async ({ screens, simulator }) => {
  await simulator.unpairWatches();
  await screens.openPicker();
  await screens.captureScreen('picker-empty', 'No watch is paired yet');
});

test('Watch Picker with a long selection for a Garmin', async ({ screens, simulator }) => {
  await screens.openPicker(createNovelFile('Moby-Dick', 135, { chapterLength: 6_000 }));
  await screens.captureScreen('picker-long-selection', 'only the next 5 chapters');
  await simulator.setCondition('Phone', 'Storage full', true);
  await screens.sendTo('Apple Watch');
  await screens.captureScreen('picker-send-failed', 'Sending didn’t start');
});

test('Watch Picker with Chinese text for a Garmin', async ({ screens }) => {
  await screens.openPicker(createGbkNovelFile('江湖夜雨', 5));
  await screens.captureScreen('picker-fonts-unknown', 'Many Garmin watches');
  await screens.pressButton('Check watch');
  await screens.captureScreen('picker-font-missing', 'Send anyway');
});

test('Watch Picker with little space on the watch', async ({ screens, simulator, page }) => {
  await screens.openPicker();
  await screens.closeSheet();
  await simulator.setCondition('Wear OS', 'In range', false);

  async function reportFreeSpace(freeBytes: number) {
    const info = { ...WATCH_INFO, freeBytes };
    await editStoredRows(page, 'watches', { info, infoReceivedAt: new Date().toISOString() });
    await screens.pressSendChapters();
    await screens.selectOption('Pixel Watch 3');
  }

  await reportFreeSpace(6_000);
  await screens.captureScreen('picker-partly-fits', 'Send the 3 chapters that fit');
  await screens.closeSheet();
  await reportFreeSpace(0);
  await screens.captureScreen('picker-watch-full', 'This watch is full');
});
