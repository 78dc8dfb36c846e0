import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { createFile, createGbkNovelFile, createNovelFile } from '../support/bookFiles';
import { test } from '../support/BookScreens';

test('a range of a 2,000-chapter GBK novel scrolls into view', async ({ books, simulator }) => {
  await books.importBook(createGbkNovelFile('江上夜行', 2_000));

  await books.getRadio('Range…').click();
  await books.getTextBox('From').fill('1200');
  await books.getTextBox('To').fill('1250');
  await books.getButton('Select 51 chapters').click();

  const firstChapter = simulator.phone.getByRole('checkbox', { name: '第1200章', checked: true });
  await expect(firstChapter).toBeInViewport();
});

test('a split at a clicked cursor survives a reload', async ({ books, simulator, page }) => {
  await books.importBook(createFile('Voyage.md', '# Morning\n\nThe ship left.'));
  await books.getButton('Edit chapters').click();

  await books.getTextBox('Chapter text').click({ position: { x: 20, y: 86 } });
  await books.getButton('Split here').click();
  await books.getButton('Save').click();
  await expect(page).not.toHaveURL(/edit/);
  await page.reload();

  await expect(simulator.phone.getByRole('checkbox')).toHaveText([/^Morning/, /^The ship left/]);
});

test('typing does not change the text in the editor', async ({ books }) => {
  await books.importBook(createFile('Poem.txt', 'Snow fell.'));
  await books.getButton('Edit chapters').click();

  await books.getTextBox('Chapter text').pressSequentially('abc');

  await expect(books.getTextBox('Chapter text')).toHaveValue(/^Snow fell\.\s*$/);
});

test('a swipe reveals the button that deletes a book', async ({ books }) => {
  await books.importBook(createNovelFile('Emma', 3));
  await books.goBack();

  await books.swipeBookLeft(/Emma/);
  await books.getButton('Delete Emma').click();

  await expect(books.getButton('Import your first book')).toBeVisible();
});

test('three taps send an imported book to a chosen watch', async ({ books }) => {
  await books.importBook(createNovelFile('Emma', 3));

  await books.getButton('Send 3 chapters').click();
  await books.getRadio(/Forerunner 265/).click();
  await books.getButton('Send to Forerunner 265').click();

  await books.expectText('Saved on your watch');
});

test('30 Markdown notes import in one step', async ({ books }) => {
  const notes = range(30).map((index) =>
    createFile(`note-${index}.md`, `# Note ${index}\n\nText.`),
  );

  await books.importBooks(notes);

  await books.expectText(/^30 books$/);
});

test('another encoding shows in Book Detail', async ({ books, simulator }) => {
  await books.importBook(createFile('Note.md', '# Café\n\nIt is closed.'));
  await books.getButton('Book options').click();
  await books.getButton(/Text encoding/).click();

  await books.getRadio(/Latin-1/).click();
  await books.getButton('Use Latin-1').click();
  await books.getButton('Change').click();

  await expect(simulator.phone.getByRole('checkbox')).toHaveText(/^CafÃ©/);
});
