import { expect } from '@playwright/test';
import { createGbkNovelFile } from '../support/bookFiles';
import { test } from '../support/sending/sendFlowTest';

test('a 2,000-chapter GBK novel reaches a Garmin five chapters at a time', async ({
  flow,
  simulator,
}) => {
  await flow.openPicker(createGbkNovelFile('江湖夜雨', 2_000));
  await flow.pressButton('Select only the next 5 chapters');
  await flow.pressButton('Send to Forerunner 265');
  await flow.pressButton('Done');

  await flow.pressButton('Send 5 chapters');
  await flow.pressButton('Send anyway');
  await flow.pressButton('Subscribe for $9.99 a year');
  await flow.waitForText('Saved on your watch');

  await expect(simulator.phone.getByRole('group', { name: /Received$/ })).toHaveText([
    /^第6章/,
    /^第7章/,
    /^第8章/,
    /^第9章/,
    /^第10章/,
  ]);
});
