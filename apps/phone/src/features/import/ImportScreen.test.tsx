import { StorageFullError } from '@reader/platform';
import { act, screen } from '@testing-library/react-native';
import { createDocument } from '../../../../../test/fakes/documents/createFakeDocumentSource';
import { renderBookScreens } from '../../../../../test/support/renderBookScreens';
import { advanceTime } from '../../../../../test/support/renderPhoneApp';

const NOTE = createDocument('Note.md', '# Café\n\nIt is closed.');
const POEM = createDocument('Poem.txt', 'Snow fell.');
const STALLED_DOCUMENT = { ...NOTE, readBytes: () => new Promise<Uint8Array>(jest.fn()) };

it('ends in Book Detail after one file', async () => {
  const { importDocuments } = await renderBookScreens();

  await importDocuments([NOTE]);

  expect(screen.getByRole('button', { name: 'Send 1 chapter' })).toBeOnTheScreen();
});

it('imports a file that another app shares', async () => {
  const { phone } = await renderBookScreens();

  act(() => phone.services.documentSource.shareDocuments([NOTE]));
  await advanceTime(1_000);

  expect(await screen.findByRole('button', { name: 'Send 1 chapter' })).toBeOnTheScreen();
});

it('shows the file name while importing', async () => {
  const { importDocuments } = await renderBookScreens();

  await importDocuments([STALLED_DOCUMENT]);

  expect(screen.getByText('Note.md')).toBeOnTheScreen();
});

it('shows the percentage while importing', async () => {
  const { importDocuments } = await renderBookScreens();

  await importDocuments([STALLED_DOCUMENT]);

  expect(screen.getByRole('progressbar', { name: 'Import progress' })).toHaveTextContent('0%');
});

it('imports another file after a stalled one is cancelled', async () => {
  const { importDocuments, pressButton } = await renderBookScreens();
  await importDocuments([STALLED_DOCUMENT]);
  await pressButton('Cancel');

  await importDocuments([POEM]);

  expect(screen.getByRole('button', { name: 'Rename Poem' })).toBeOnTheScreen();
});

it('stays in the Library when the picker is cancelled', async () => {
  const { importDocuments, view } = await renderBookScreens();

  await importDocuments([]);

  expect(view.getPathname()).toBe('/');
});

it('explains a picker that fails', async () => {
  const { importDocuments, phone } = await renderBookScreens();
  jest.spyOn(phone.services.documentSource, 'pickDocuments').mockRejectedValue(new Error('ENOSPC'));

  await importDocuments([]);

  expect(phone.services.dialogs.state.getState().dialog?.title).toBe('Couldn’t open your files');
});

it('imports on Try again once the phone has free space', async () => {
  const { importDocuments, phone, pressButton } = await renderBookScreens();
  jest
    .spyOn(phone.services.fileStore, 'writeFile')
    .mockRejectedValueOnce(new StorageFullError('text'));
  await importDocuments([NOTE]);
  expect(screen.getByText('Your phone is full')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Send 1 chapter' })).toBeOnTheScreen();
});

it('imports another file in place of a failed one', async () => {
  const { importDocuments, phone, pressButton } = await renderBookScreens();
  await importDocuments([createDocument('Walden.pdf', '%PDF')]);

  phone.services.documentSource.setPickerResult([POEM]);
  await pressButton('Try another file');

  expect(await screen.findByRole('button', { name: 'Rename Poem' })).toBeOnTheScreen();
});

it('opens the existing book for a duplicate', async () => {
  const { importDocuments, pressButton, view } = await renderBookScreens();
  await importDocuments([POEM]);
  const bookPathname = view.getPathname();
  await pressButton('Back');

  await importDocuments([POEM]);
  await pressButton('Open book');

  expect(view.getPathname()).toBe(bookPathname);
});

it('reports each outcome of several files', async () => {
  const { importDocuments } = await renderBookScreens();

  await importDocuments([NOTE, createDocument('blank.txt', ' \n'), POEM]);

  expect(screen.getByText('2 books added')).toBeOnTheScreen();
  expect(screen.getByText('File is empty')).toBeOnTheScreen();
});

it('imports a file that looks binary once the user chooses an encoding', async () => {
  const { importDocuments, pressButton, selectOption } = await renderBookScreens();
  const utf16WithoutBom = new Uint8Array(Buffer.from('Снегопад', 'utf16le'));
  await importDocuments([createDocument('Poem.txt', utf16WithoutBom)]);

  await pressButton('Choose encoding');
  await selectOption('Снегопад');
  await pressButton('Use UTF-16 LE');

  expect(await screen.findByRole('button', { name: 'Send 1 chapter' })).toBeOnTheScreen();
});

describe('changing the encoding of a book', () => {
  async function changeToLatin1() {
    const app = await renderBookScreens();
    await app.importDocuments([NOTE]);
    await app.pressButton('Book options');
    await app.pressButton(/Text encoding/);
    await app.selectOption('Latin-1');
    await app.pressButton('Use Latin-1');
    await app.answerDialog(true);
    await screen.findByRole('checkbox', {}, { timeout: 3_000 });
    return app;
  }

  it('shows the text in the new encoding', async () => {
    await changeToLatin1();

    expect(screen.getByRole('checkbox')).toHaveTextContent(/CafÃ©/);
  });

  it('leaves no screen of the replaced book to go back to', async () => {
    const { pressButton, view } = await changeToLatin1();

    await pressButton('Back');

    expect(view.getPathname()).toBe('/');
  });
});
