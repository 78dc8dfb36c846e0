import { screen } from '@testing-library/react-native';
import { generateProse } from '../../../../../test/support/generateBook';
import { renderBookScreens } from '../../../../../test/support/renderBookScreens';

async function renderPreview(options?: Parameters<typeof renderBookScreens>[0]) {
  const app = await renderBookScreens(options);
  await app.openBook([`Fog\n${generateProse(1_000)}\n`, 'Wind\nIt rose at night.']);
  await app.pressButton('Preview Fog');
  return app;
}

it('shows the text of the next chapter', async () => {
  const { pressButton } = await renderPreview();

  await pressButton('Next chapter');

  expect(screen.getByText(/It rose at night/)).toBeOnTheScreen();
});

it('turns to the next page on the watch', async () => {
  const { pressButton, selectOption } = await renderPreview();
  await selectOption('On watch');

  await pressButton('Next page');

  expect(screen.getAllByTestId('page-line')[0]).not.toHaveTextContent('Fog');
});

it('turns back to the first page', async () => {
  const { pressButton, selectOption } = await renderPreview();
  await selectOption('On watch');
  await pressButton('Next page');

  await pressButton('Previous page');

  expect(screen.getAllByTestId('page-line')[0]).toHaveTextContent('Fog');
});

it('has no page after the end of the chapter', async () => {
  const { pressButton, selectOption } = await renderPreview();
  await selectOption('On watch');

  await pressButton('Next chapter');

  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

it('offers the families that the phone supports when no watch is paired', async () => {
  const { selectOption } = await renderPreview({
    isAndroidPhone: true,
    watchConditions: { fitness: { isPaired: false }, openPlatform: { isPaired: false } },
  });

  await selectOption('On watch');

  expect(screen.getByLabelText('Watch')).toHaveTextContent('GarminWear OS');
});
