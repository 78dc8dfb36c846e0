import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { WatchScreen } from '@reader/protocol';
import { englishCatalog } from '../../apps/wear-os/src/i18n/en';
import { chineseCatalog } from '../../apps/wear-os/src/i18n/zh';
import type { TestBook, TestWatchOptions } from '../fakes/wear-reader/createTestWatch';
import { SAMPLE_TEXTS } from '../fakes/wear-reader/sampleTexts';
import { type BrowserWatch, test } from '../fakes/wear-reader/watchTest';

function createBook(title: string, headings: string[], text: string) {
  const chapterTexts = headings.map((heading) => `${heading}\n\n${text.repeat(4)}`);
  return { bookId: 'b6', title, chapterTexts };
}

const english = {
  locale: 'en-US',
  text: englishCatalog,
  book: createBook(
    'The Ferry',
    ['The Quay', 'Fog', 'The Accounts', 'A Letter from the Mainland', 'Spring Tide'].map(
      (title, index) => `Chapter ${index + 1}. ${title}`,
    ),
    SAMPLE_TEXTS.english,
  ),
};
const chinese = {
  locale: 'zh-Hans-CN',
  text: chineseCatalog,
  book: createBook(
    '渡船',
    ['第一章 码头', '第二章 雾', '第三章 账本', '第四章 大陆寄来的一封长信', '第五章 大潮'],
    SAMPLE_TEXTS.chinese,
  ),
};
const smallScreen: WatchScreen = { shape: 'round', width: 192, height: 192 };
const VARIANTS = {
  '192': { ...english, screen: smallScreen },
  '227': { ...english, screen: { shape: 'round', width: 227, height: 227 } },
  '192-zh': { ...chinese, screen: smallScreen },
  square: { ...english, screen: { shape: 'square', width: 198, height: 242 } },
} as const;

/** Roles, labels and colors are the same in every variant. */
const AUDITED_VARIANT = '192';

interface VariantContext {
  watch: BrowserWatch;
  text: typeof chineseCatalog;
  book: Required<Pick<TestBook, 'bookId' | 'title' | 'chapterTexts'>>;
  screen: WatchScreen;
  launchReader: (options?: TestWatchOptions) => Promise<void>;
  /** Writes `screenshots/wear/VARIANT/NAME.png`, and checks the screen's accessibility. */
  captureScreen: (name: string) => Promise<void>;
}

async function findAccessibilityViolations({ page }: BrowserWatch) {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    // The wearer can dim the book's text below any contrast threshold.
    .exclude('[data-testid="page-line"]')
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Declares one test for each screen size, shape and language. */
export function testEachVariant(
  title: string,
  runTest: (context: VariantContext) => Promise<void>,
) {
  for (const [variantName, { locale, screen, text, book }] of Object.entries(VARIANTS)) {
    test(`${title} (${variantName})`, async ({ watch }) => {
      async function captureScreen(name: string) {
        // Lists scroll and lay out in JavaScript, where Playwright cannot wait for them.
        await watch.page.waitForTimeout(400);
        await watch.screen.screenshot({
          path: `screenshots/wear/${variantName}/${name}.png`,
          omitBackground: true,
          style: `#root { clip-path: inset(0 round ${screen.shape === 'round' ? '50%' : '32px'}) }`,
        });
        if (variantName !== AUDITED_VARIANT) return;
        expect.soft(await findAccessibilityViolations(watch), name).toEqual([]);
      }
      const launchReader = (options?: TestWatchOptions) =>
        watch.launchReader({ screen, locale, ...options });
      await runTest({ watch, text, book, screen, launchReader, captureScreen });
    });
  }
}
