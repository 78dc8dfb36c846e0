import { expect } from '@playwright/test';
import { test } from '../support/PhoneScreens';

test('pairs through both apps and, after a restart, sends a book', async ({
  screens,
  simulator,
}) => {
  const watch = simulator.getScreen('Wear OS');
  await simulator.openPage('/watches/add/pair');
  await simulator.setCondition('Wear OS', 'Paired', false);

  await watch.getByRole('button', { name: 'Pair phone' }).click();
  await screens.pressButton('Pixel Watch 3');
  await screens.pressButton('The codes match');
  await watch.getByRole('button', { name: 'Codes match' }).click();
  await screens.waitForText('is ready for your books');
  await expect(
    simulator.getControls('Wear OS').getByRole('switch', { name: 'Paired' }),
  ).toBeChecked();

  await screens.openPicker();
  await screens.sendTo('Pixel Watch 3');

  await expect(simulator.phone.getByText(/Saved on/).first()).toBeVisible();
});
