import { screen } from '@testing-library/react-native';
import { createDocument } from '../fakes/documents/createFakeDocumentSource';
import { renderBookScreens } from '../support/renderBookScreens';

it('reports "File is empty" for an empty Markdown file', async () => {
  const { importDocuments } = await renderBookScreens();

  await importDocuments([createDocument('notes.md', '')]);

  expect(screen.getByText('File is empty')).toBeOnTheScreen();
});

it('adds no book for an empty Markdown file', async () => {
  const { importDocuments, pressButton } = await renderBookScreens();

  await importDocuments([createDocument('notes.md', '')]);
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Import your first book' })).toBeOnTheScreen();
});
