import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Simulator } from './simulatorTest';

const PHONE_SELECTOR = '[data-testid="Phone screen"]';
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include(PHONE_SELECTOR)
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // Both concern the browser's tab order: of scroll views, and of the routes below this one.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/**
 * Writes `screenshots/phone/{light,dark,320}/NAME.png`, and checks the accessibility of the screen
 * in both color schemes. The screen must stay in its state for a few seconds.
 */
export async function capturePhoneScreen({ page, phone }: Simulator, name: string) {
  async function captureVariant(variant: string) {
    // Reanimated runs its transitions in JavaScript, where Playwright cannot finish them.
    await page.waitForTimeout(350);
    await phone.screenshot({
      path: `screenshots/phone/${variant}/${name}.png`,
      animations: 'disabled',
      caret: 'initial',
      style: '.view-toggle { display: none !important; }',
    });
  }

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await captureVariant(colorScheme);
    expect.soft(await findAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }

  const viewport = page.viewportSize() ?? SMALL_PHONE_VIEWPORT;
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await captureVariant('320');
  await page.setViewportSize(viewport);
}
