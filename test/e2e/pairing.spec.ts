import { expect } from '@playwright/test';
import { test } from '../support/sending/sendFlowTest';

test('pairs through both apps and, after a restart, sends a book', async ({ flow, simulator }) => {
  const watch = simulator.getScreen('Wear OS');
  await flow.unpairWatches();
  await simulator.openPage('/watches/add/pair');

  await watch.getByRole('button', { name: 'Pair phone' }).click();
  await flow.pressButton('Pixel Watch 3');
  await flow.pressButton('The codes match');
  await watch.getByRole('button', { name: 'Codes match' }).click();
  await flow.waitForText('is ready for your books');

  await flow.openPicker();
  await flow.sendTo('Pixel Watch 3');

  await expect(simulator.phone.getByText(/Saved on/).first()).toBeVisible();
});
