import { screen } from '@testing-library/react-native';
import { moveEditorCursor, renderBookScreens } from '../support/renderBookScreens';

async function splitOnlyChapter() {
  const { openBook, pressButton, runtime } = await renderBookScreens();
  const book = await openBook(['Morning\nThe ship left.\nEvening\nThe ship returned.']);
  await pressButton('Edit chapters');
  moveEditorCursor('Morning\nThe ship left.\n'.length);
  await pressButton('Split here');
  await pressButton('Save');
  return runtime.bookRepository.loadChapters(book.id);
}

it('lists two chapters after a split at the cursor', async () => {
  await splitOnlyChapter();

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

it('flags both chapters as manually edited', async () => {
  const storedChapters = await splitOnlyChapter();

  expect(storedChapters).toMatchObject([
    { title: 'Morning', manuallyEdited: true },
    { title: 'Evening', manuallyEdited: true },
  ]);
});
