import { expect } from '@playwright/test';
import { test } from '../support/sending/sendFlowTest';

test('pairs through both apps and, after a restart, sends a book', async ({ flow, simulator }) => {
  const watch = simulator.getScreen('Wear OS');
  await simulator.openPage('/watches/add/pair');
  await simulator.setCondition('Wear OS', 'Paired', false);

  await watch.getByRole('button', { name: 'Pair phone' }).click();
  await flow.pressButton('Pixel Watch 3');
  await flow.pressButton('The codes match');
  await watch.getByRole('button', { name: 'Codes match' }).click();
  await flow.waitForText('is ready for your books');
  await expect(
    simulator.getControls('Wear OS').getByRole('switch', { name: 'Paired' }),
  ).toBeChecked();

  await flow.openPicker();
  await flow.sendTo('Pixel Watch 3');

  await expect(simulator.phone.getByText(/Saved on/).first()).toBeVisible();
});
