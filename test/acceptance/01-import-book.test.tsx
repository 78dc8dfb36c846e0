import { screen } from '@testing-library/react-native';
import { createDocument } from '../fakes/documents/createFakeDocumentSource';
import { generateChapterTexts } from '../support/generateBook';
import { renderBookScreens } from '../support/renderBookScreens';

it('shows one book with 30 chapters after importing 2 MB with 30 headings', async () => {
  const { phone, pressButton } = await renderBookScreens();
  const text = generateChapterTexts({ chapterCount: 30, chapterLength: 69_000 }).join('');
  phone.services.documentSource.setPickerResult([createDocument('Voyage.txt', text)]);

  await pressButton('Import your first book');
  await screen.findByRole('button', { name: 'Edit chapters' });
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Voyage/ })).toHaveTextContent(/30 chapters · 2 MB/);
});
