import { expect } from '@playwright/test';
import { createNovelFile, createOneChapterFile } from '../support/bookFiles';
import { test } from '../support/PhoneScreens';

test.beforeEach(({ simulator }) => simulator.openPage());

test('Chapter Editor and its sheets', async ({ screens, simulator }) => {
  await screens.importBook(createNovelFile('Moby-Dick', 135, { author: 'Herman Melville' }));
  await screens.pressButton('Edit chapters');
  await screens.captureScreen('editor');
  await screens.getTextBox('Chapter text').click({ position: { x: 20, y: 254 } });
  await screens.captureScreen('editor-cursor');
  await screens.pressButton('Split here');
  await screens.waitForText('2 of 136');

  await screens.pressButton('Rename');
  await screens.captureScreen('editor-rename');
  await screens.pressButton('Cancel');

  await screens.pressButton('Detect again');
  await screens.captureScreen('editor-detect', 'Use 135 chapters');
  await screens.closeSheet();

  await screens.pressButton(/2 of 136/);
  await screens.captureScreen('editor-jump');
  await screens.pressButton('Back');

  await screens.pressButton('Back');
  await screens.captureScreen('editor-discard');
  await screens.pressButton('Keep editing');

  await simulator.setCondition('Phone', 'Storage full', true);
  await screens.pressButton('Save');
  await screens.captureScreen('editor-save-failure', 'Your edits aren’t saved');
});

test('one chapter of 20 MB', async ({ screens }) => {
  await screens.importBook(createOneChapterFile('Collected Works', 20_000_000));
  await screens.pressButton('Edit chapters');
  await screens.getTextBox('Chapter text').waitFor();
  await screens.captureScreen('editor-long-chapter');
});

test('split failure', async ({ screens, simulator }) => {
  await screens.importBook(createOneChapterFile('Collected Works', 3_000_000));
  await screens.pressButton('Edit chapters');
  // A split in the middle reads more text than the repository caches.
  await screens.getTextBox('Part number').fill('90');
  await screens.getTextBox('Part number').blur();
  await expect(screens.getTextBox('Chapter text')).not.toHaveValue(/^Collected Works/);
  await screens.getTextBox('Chapter text').click({ position: { x: 20, y: 114 } });
  await simulator.breakStorage('get');
  await screens.pressButton('Split here');
  await screens.captureScreen('editor-split-failure', 'The chapter wasn’t split');
});
