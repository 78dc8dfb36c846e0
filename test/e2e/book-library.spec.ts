import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { createFile, createGbkNovelFile, createNovelFile } from '../support/bookFiles';
import { test } from '../support/PhoneScreens';

test.beforeEach(({ simulator }) => simulator.openPage());

test('a range of a 2,000-chapter GBK novel scrolls into view', async ({ screens, simulator }) => {
  await screens.importBook(createGbkNovelFile('江上夜行', 2_000));

  await screens.selectOption('Range…');
  await screens.getTextBox('From').fill('1200');
  await screens.getTextBox('To').fill('1250');
  await screens.pressButton('Select 51 chapters');

  const firstChapter = simulator.phone.getByRole('checkbox', { name: '第1200章', checked: true });
  await expect(firstChapter).toBeInViewport();
});

test('a split at a clicked cursor survives a reload', async ({ screens, simulator, page }) => {
  await screens.importBook(createFile('Voyage.md', '# Morning\n\nThe ship left.'));
  await screens.pressButton('Edit chapters');

  await screens.getTextBox('Chapter text').click({ position: { x: 20, y: 86 } });
  await screens.pressButton('Split here');
  await screens.pressButton('Save');
  await expect(page).not.toHaveURL(/edit/);
  await page.reload();

  await expect(simulator.phone.getByRole('checkbox')).toHaveText([/^Morning/, /^The ship left/]);
});

test('typing does not change the text in the editor', async ({ screens }) => {
  await screens.importBook(createFile('Poem.txt', 'Snow fell.'));
  await screens.pressButton('Edit chapters');

  await screens.getTextBox('Chapter text').pressSequentially('abc');

  await expect(screens.getTextBox('Chapter text')).toHaveValue(/^Snow fell\.\s*$/);
});

test('a swipe reveals the button that deletes a book', async ({ screens }) => {
  await screens.importBook(createNovelFile('Emma', 3));
  await screens.pressButton('Back');

  await screens.swipeBookLeft(/Emma/);
  await screens.pressButton('Delete Emma');

  await expect(screens.getButton('Import your first book')).toBeVisible();
});

test('three taps send an imported book to a chosen watch', async ({ screens }) => {
  await screens.importBook(createNovelFile('Emma', 3));

  await screens.pressButton('Send 3 chapters');
  await screens.selectOption('Forerunner 265');
  await screens.pressButton('Send to Forerunner 265');

  await screens.waitForText('Saved on your watch');
});

test('30 Markdown notes import in one step', async ({ screens }) => {
  const notes = range(30).map((index) =>
    createFile(`note-${index}.md`, `# Note ${index}\n\nText.`),
  );

  await screens.importBooks(notes);

  await screens.waitForText(/^30 books$/);
});

test('another encoding shows in Book Detail', async ({ screens, simulator }) => {
  await screens.importBook(createFile('Note.md', '# Café\n\nIt is closed.'));
  await screens.pressButton('Book options');
  await screens.pressButton(/Text encoding/);

  await screens.selectOption('Latin-1');
  await screens.pressButton('Use Latin-1');
  await screens.pressButton('Change');

  await expect(simulator.phone.getByRole('checkbox')).toHaveText(/^CafÃ©/);
});
