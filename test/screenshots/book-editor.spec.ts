import { createNovelFile, createOneChapterFile } from '../support/bookFiles';
import { test } from '../support/BookScreens';

test('Chapter Editor and its sheets', async ({ books, simulator }) => {
  await books.importBook(createNovelFile('Moby-Dick', 135, 'Herman Melville'));
  await books.getButton('Edit chapters').click();
  await books.captureScreen('editor');
  await books.getTextBox('Chapter text').click({ position: { x: 20, y: 254 } });
  await books.captureScreen('editor-cursor');
  await books.getButton('Split here').click();
  await books.expectText('2 of 136');

  await books.getButton('Rename').click();
  await books.captureScreen('editor-rename');
  await books.getButton('Cancel').click();

  await books.getButton('Detect again').click();
  await books.expectText('Use 135 chapters');
  await books.captureScreen('editor-detect');
  await books.closeSheet();

  await books.getButton(/2 of 136/).click();
  await books.captureScreen('editor-jump');
  await books.goBack();

  await books.goBack();
  await books.captureScreen('editor-discard');
  await books.getButton('Keep editing').click();

  await simulator.setCondition('Phone', 'Storage full', true);
  await books.getButton('Save').click();
  await books.expectText('Your edits aren’t saved');
  await books.captureScreen('editor-save-failure');
});

test('one chapter of 20 MB', async ({ books }) => {
  await books.importBook(createOneChapterFile('Collected Works', 20_000_000));
  await books.getButton('Edit chapters').click();
  await books.getTextBox('Chapter text').waitFor();
  await books.captureScreen('editor-long-chapter');
});
