import { expect } from '@playwright/test';
import { createFile } from '../support/bookFiles';
import { generateChapterTexts } from '../support/generateBook';
import { type PhoneScreens, test } from '../support/PhoneScreens';

async function sendSampleBook(screens: PhoneScreens, watchName: string) {
  await screens.simulator.openPage();
  await screens.simulator.addSampleBook();
  await screens.pressSendChapters();
  await screens.sendTo(watchName);
  await screens.waitForText('ready to read');
}

async function openSampleBookOnWearOs(screens: PhoneScreens) {
  await sendSampleBook(screens, 'Pixel Watch 3');
  const watch = screens.simulator.getScreen('Wear OS');
  await watch.getByRole('button', { name: /Alice/ }).click();
  await watch.getByRole('button', { name: 'Got it' }).click();
  await expect(watch).toContainText('Rabbit');
  return watch;
}

test('imports a 2 MB book, sends two chapters and shows them on the watch', async ({
  screens,
  simulator,
}) => {
  const { phone } = simulator;
  const watch = simulator.getScreen('Wear OS');
  const text = generateChapterTexts({ chapterCount: 30, chapterLength: 69_000 }).join('');
  await simulator.openPage();

  const importButton = phone.getByRole('button', { name: 'Import your first book' });
  await simulator.pickFiles(importButton, [createFile('Voyage.txt', text)]);
  await screens.selectOption('None');
  await phone.getByRole('checkbox', { name: /^Chapter 2\b/ }).click();
  await phone.getByRole('checkbox', { name: /^Chapter 3\b/ }).click();
  await screens.pressButton('Send 2 chapters');
  await screens.sendTo('Pixel Watch 3');
  await phone.getByText('Waiting for your watch to save it').waitFor();
  await screens.waitForText('2 chapters are ready to read');
  await watch.getByRole('button', { name: /Voyage/ }).click();
  await watch.getByRole('button', { name: 'Got it' }).click();

  await expect(watch.getByTestId('page-line').first()).toHaveText('Chapter 2');
});

for (const [device, watchName] of [
  ['Garmin', 'Forerunner 265'],
  ['Apple Watch', 'Apple Watch'],
] as const) {
  test(`sends the sample book to the ${device} stand-in`, async ({ screens, simulator }) => {
    await sendSampleBook(screens, watchName);

    await expect(simulator.getScreen(device).getByRole('button', { name: /Alice/ })).toBeVisible();
  });
}

test('keeps the book and its watch badge after a reload', async ({ screens, simulator }) => {
  await sendSampleBook(screens, 'Pixel Watch 3');

  await simulator.openPage();

  await expect(simulator.phone.getByRole('button', { name: /Alice/ }).first()).toContainText(
    'Pixel Watch 3',
  );
});

test('keeps the page that the mouse wheel turned to after a reload', async ({ screens, page }) => {
  const watch = await openSampleBookOnWearOs(screens);
  await watch.hover();
  await page.mouse.wheel(0, 120);
  await expect(watch).not.toContainText('Rabbit');
  const lines = await watch.getByTestId('page-line').allTextContents();

  await page.reload();

  await expect(watch.getByTestId('page-line')).toHaveText(lines);
});

test('turns the crown with the arrow keys', async ({ screens, page }) => {
  const watch = await openSampleBookOnWearOs(screens);

  await page.keyboard.press('ArrowDown');

  await expect(watch).not.toContainText('Rabbit');
});

test.describe('in a phone-sized window', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('fills the window with the phone app', async ({ simulator }) => {
    await simulator.openPage();

    expect(await simulator.phone.boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 844 });
  });

  test('opens the watches with one control', async ({ simulator, page }) => {
    await simulator.openPage();
    await expect(simulator.getScreen('Wear OS')).toBeHidden();

    await page.getByRole('button', { name: 'Show the watches' }).click();

    await expect(simulator.getScreen('Wear OS')).toBeVisible();
  });
});
