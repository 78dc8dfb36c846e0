import { screen } from '@testing-library/react-native';
import {
  getButton,
  getPageLines,
  holdButton,
  pressButtons,
  renderOpenBook,
} from '../../../../../test/fakes/wear-reader/renderReader';

it('marks a chapter as read once its last page was shown', async () => {
  const watch = await renderOpenBook();

  await watch.turnCrown(4);
  await pressButtons('Menu', 'Contents');

  expect(getButton('1.1, 100% read')).toBeOnTheScreen();
});

it('leads back to the page that a jump left', async () => {
  await renderOpenBook();
  await pressButtons('Next page', 'Next page', 'Menu', 'Contents', /^2\.1,/);

  await pressButtons('Menu', 'Contents', /Continue at/);

  expect(getPageLines()[0]).toBe('1.13');
});

it('removes a bookmark after confirmation', async () => {
  await renderOpenBook();
  await holdButton('Next page');

  await pressButtons('Menu', 'Contents', 'Remove bookmark', 'Remove');

  expect(screen.getByText('Contents')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Bookmark/)).toBeNull();
});

it('lists no bookmark after a second long press on its page', async () => {
  await renderOpenBook();
  await holdButton('Next page');

  await holdButton('Next page');
  await pressButtons('Menu', 'Contents');

  expect(screen.queryByLabelText(/^Bookmark/)).toBeNull();
});
