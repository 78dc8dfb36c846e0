import { expect } from '@playwright/test';
import { createGbkNovelFile } from '../support/bookFiles';
import { test } from '../support/PhoneScreens';

test('a 2,000-chapter GBK novel reaches a Garmin five chapters at a time', async ({
  screens,
  simulator,
}) => {
  await screens.openPicker(createGbkNovelFile('江湖夜雨', 2_000));
  await screens.pressButton('Select only the next 5 chapters');
  await screens.pressButton('Send to Forerunner 265');
  await screens.pressButton('Done');

  await screens.pressButton('Send 5 chapters');
  await screens.pressButton('Send anyway');
  await screens.pressButton('Subscribe for $9.99 a year');
  await screens.waitForText('Saved on your watch');

  await expect(simulator.phone.getByRole('group', { name: /Received$/ })).toHaveText([
    /^第6章/,
    /^第7章/,
    /^第8章/,
    /^第9章/,
    /^第10章/,
  ]);
});
