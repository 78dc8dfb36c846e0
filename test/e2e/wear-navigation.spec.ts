import { expect } from '@playwright/test';
import { type BrowserWatch, test } from '../fakes/wear-reader/watchTest';
import { generateChapterTexts } from '../support/generateBook';

async function swipeRight({ page }: BrowserWatch) {
  await page.mouse.move(80, 120);
  await page.mouse.down();
  await page.mouse.move(210, 120, { steps: 10 });
  await page.mouse.up();
}

async function openContentsAtChapter1337(watch: BrowserWatch) {
  const chapterTexts = Array.from({ length: 2_000 }, (_, index) => `Day ${index + 1}\nRain.\n`);
  const readingOffset = chapterTexts.slice(0, 1_336).join('').length;
  await watch.launchReader({
    books: [{ chapterTexts, readingOffset }],
    readerState: { openBookId: 'b1' },
  });
  await watch.pressButton('Menu');
  await watch.pressButton('Contents');
}

test('a swipe closes the book without turning the page', async ({ watch }) => {
  const chapterTexts = generateChapterTexts({ chapterCount: 1, chapterLength: 1_000 });
  await watch.launchReader({ books: [{ chapterTexts }], readerState: { openBookId: 'b1' } });

  await swipeRight(watch);

  await expect(watch.getButton('Test Book').getByText('0%', { exact: true })).toBeVisible();
});

test('the contents of 2,000 chapters open at the current one', async ({ watch }) => {
  await openContentsAtChapter1337(watch);

  await expect(watch.getButton('Day 1337,')).toBeInViewport({ ratio: 1 });
});

test('the contents of 2,000 chapters mount only the nearby rows', async ({ watch }) => {
  await openContentsAtChapter1337(watch);
  await watch.getButton('Day 1330,').waitFor();

  expect(await watch.getButton(/^Day/).count()).toBeLessThan(50);
});

test('the crown scrolls the contents', async ({ watch }) => {
  await openContentsAtChapter1337(watch);
  await expect(watch.getButton('Day 1337,')).toBeInViewport();

  await watch.rotateCrown(-30);

  await expect(watch.getButton('Day 1307,')).toBeInViewport({ ratio: 1 });
});
