import { StorageFullError } from '@reader/platform';
import { fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import {
  createShortChapters,
  moveEditorCursor,
  renderBookScreens,
} from '../../../../../../test/support/renderBookScreens';

async function renderEditor(chapterTexts = createShortChapters(3)) {
  const app = await renderBookScreens();
  await app.openBook(chapterTexts);
  await app.pressButton('Edit chapters');
  return app;
}

it('says how the new chapter will start', async () => {
  await renderEditor(['Fog\nThe wind rose at night.']);

  moveEditorCursor('Fog\n'.length);

  expect(screen.getByText('New chapter starts with “The wind rose at…”')).toBeOnTheScreen();
});

it('forgets the cursor when another chapter is shown', async () => {
  const { pressButton } = await renderEditor();
  moveEditorCursor(20);

  await pressButton('Next chapter');

  expect(screen.getByRole('button', { name: 'Split here' })).toBeDisabled();
});

it('splits a long chapter in a part that is reached by its number', async () => {
  const { pressButton } = await renderEditor([`${'Snow fell.\n'.repeat(10_000)}Thaw`]);
  fireEvent.changeText(screen.getByLabelText('Part number'), '7');
  fireEvent(screen.getByLabelText('Part number'), 'blur');
  const { value } = (await screen.findByDisplayValue(/Thaw$/)).props as { value: string };

  moveEditorCursor(value.indexOf('Thaw'));
  await pressButton('Split here');

  expect(screen.getByLabelText('Chapter text')).toHaveDisplayValue('Thaw');
});

it('saves a merge', async () => {
  const { pressButton } = await renderEditor();

  await pressButton('Merge with next');
  await pressButton('Save');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

it('cannot merge the last chapter', async () => {
  await renderEditor(['Fog']);

  expect(screen.getByRole('button', { name: 'Merge with next' })).toBeDisabled();
});

it('saves a new chapter title', async () => {
  const { pressButton } = await renderEditor();

  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Chapter title'), 'Loomings');
  await pressButton('Done');
  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: /Loomings/ })).toBeOnTheScreen();
});

it('has nothing to save after the only edit is undone', async () => {
  const { pressButton } = await renderEditor();
  await pressButton('Merge with next');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('jumps to a chapter from the list', async () => {
  const { pressButton, selectOption } = await renderEditor();

  await pressButton(/1 of 3/);
  await selectOption('Chapter 3');

  expect(screen.getByLabelText('Chapter text')).toHaveDisplayValue(/^Chapter 3/);
});

describe('detecting again', () => {
  const UNSPLIT_BOOK = [createShortChapters(4).join('')];

  it('shows the chapter count of a preset before it applies', async () => {
    const { pressButton } = await renderEditor(UNSPLIT_BOOK);

    await pressButton('Detect again');

    expect(screen.getByRole('radio', { name: /Numbered/ })).toHaveTextContent(/4 chapters/);
  });

  it('disables a preset without matches', async () => {
    const { pressButton } = await renderEditor(UNSPLIT_BOOK);

    await pressButton('Detect again');

    expect(screen.getByRole('radio', { name: /Markdown/ })).toBeDisabled();
  });

  it('replaces the chapters with those of the preset', async () => {
    const { pressButton, selectOption } = await renderEditor(UNSPLIT_BOOK);
    await pressButton('Detect again');

    await selectOption('Numbered');
    await pressButton('Use 4 chapters');

    expect(screen.getByText(/1 of 4/)).toBeOnTheScreen();
  });
});

describe('unsaved edits', () => {
  it('stay when the user keeps editing', async () => {
    const { pressButton, answerDialog } = await renderEditor();
    await pressButton('Merge with next');

    await pressButton('Back');
    await answerDialog(false);

    expect(screen.getByText(/1 of 2/)).toBeOnTheScreen();
  });

  it('are dropped when the user discards them', async () => {
    const { pressButton, answerDialog } = await renderEditor();
    await pressButton('Merge with next');

    await pressButton('Back');
    await answerDialog(true);

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  it('are saved also when they are made during a save', async () => {
    const { pressButton, runtime } = await renderEditor();
    jest.spyOn(runtime.bookRepository, 'saveChapters').mockImplementationOnce(() => delay(500));
    await pressButton('Merge with next');
    await pressButton('Save');

    await pressButton('Merge with next');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
  });

  it('can be saved again after a full disk', async () => {
    const { pressButton, answerDialog, phone } = await renderEditor();
    await pressButton('Merge with next');
    jest
      .spyOn(phone.services.fileStore, 'writeFile')
      .mockRejectedValueOnce(new StorageFullError('chapters'));
    await pressButton('Save');

    await answerDialog(true);

    expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
  });
});
