import { screen } from '@testing-library/react-native';
import {
  getButton,
  getPageLines,
  pressButtons,
  renderOpenBook,
} from '../../../../../test/fakes/wear-reader/renderReader';

async function openSetting(name: RegExp) {
  const watch = await renderOpenBook({ chapterTexts: ['Fog'] });
  await pressButtons('Menu', 'Settings', name);
  return watch;
}

it('previews a new font size on the text of the book', async () => {
  await openSetting(/Font size/);

  await pressButtons('Increase');

  expect(screen.getByText('Fog')).toHaveStyle({ fontSize: 16 });
});

it('previews a new theme', async () => {
  await openSetting(/Theme/);

  await pressButtons('Sepia');

  expect(screen.getByText('Fog')).toHaveStyle({ color: '#4A392B' });
});

it.each([
  [/Font size/, '12', '32'],
  [/Line spacing/, '1.0', '2.0'],
  [/Brightness/, '20%', '100%'],
])('limits %s to between %s and %s', async (name, minText, maxText) => {
  const watch = await openSetting(name);

  await watch.turnCrown(-50);
  expect(screen.getByText(minText)).toBeOnTheScreen();
  await watch.turnCrown(50);
  expect(screen.getByText(maxText)).toBeOnTheScreen();
});

it('disables a stepper button at the limit', async () => {
  await openSetting(/Brightness/);

  expect(getButton('Increase')).toBeDisabled();
});

it('gives the lines of a square page one width', async () => {
  const watch = await renderOpenBook({ chapterTexts: ['雨'.repeat(30)] });

  await pressButtons('Menu', 'Settings', /Page shape/, 'Square');
  await watch.restartApp();

  expect(getPageLines().map((line) => line.length)).toEqual([10, 10, 10]);
});
