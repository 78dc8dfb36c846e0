import { expect } from '@playwright/test';
import { RING_INNER_INSET } from '@reader/common/src/page/createPageLayout';
import { SAMPLE_TEXTS } from '../fakes/wear-reader/sampleTexts';
import { type BrowserWatch, test } from '../fakes/wear-reader/watchTest';

/** Returns each rendered line with the distance from the center to its ink's farthest corner. */
function measureLines(watch: BrowserWatch, screenSize: number) {
  return watch.lines.evaluateAll((elements, center) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    if (!context) throw new Error('The browser has no 2D canvas context');
    return elements.map((element) => {
      const text = element.textContent;
      const range = document.createRange();
      range.selectNodeContents(element);
      const { left, right, top } = range.getBoundingClientRect();
      const { fontSize, fontFamily } = getComputedStyle(element);
      context.font = `${fontSize} ${fontFamily}`;
      const metrics = context.measureText(text);
      const baseline = top + metrics.fontBoundingBoxAscent;
      const inkTop = baseline - metrics.actualBoundingBoxAscent;
      const inkBottom = baseline + metrics.actualBoundingBoxDescent;
      const distanceX = Math.max(center - left, right - center);
      const distanceY = Math.max(center - inkTop, inkBottom - center);
      return { text, distance: Math.hypot(distanceX, distanceY) };
    });
  }, screenSize / 2);
}

async function measureAllPages(watch: BrowserWatch, screenSize: number) {
  const lines = [];
  while ((await watch.lines.count()) > 0) {
    lines.push(...(await measureLines(watch, screenSize)));
    const firstLine = await watch.lines.first().elementHandle();
    await watch.rotateCrown(1);
    await firstLine.waitForElementState('hidden');
  }
  return lines;
}

function stripSeparators(text: string) {
  return text.replace(/[\s-]/g, '');
}

for (const [language, sampleText] of Object.entries(SAMPLE_TEXTS)) {
  for (const screenSize of [192, 227]) {
    for (const fontSize of [12, 16, 32]) {
      test(`${language} at size ${fontSize} is drawn inside the ring of ${screenSize} dp`, async ({
        watch,
      }) => {
        const text = sampleText.repeat(3);
        await watch.launchReader({
          screen: { shape: 'round', width: screenSize, height: screenSize },
          books: [{ chapterTexts: [text] }],
          prefs: { fontSize },
          readerState: { openBookId: 'b1' },
        });

        const lines = await measureAllPages(watch, screenSize);

        expect(
          lines.filter(({ distance }) => distance > screenSize / 2 - RING_INNER_INSET),
        ).toEqual([]);
        expect(stripSeparators(lines.map((line) => line.text).join(''))).toBe(
          stripSeparators(text),
        );
      });
    }
  }
}
