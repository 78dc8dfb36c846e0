import { expect, type Locator, type Page } from '@playwright/test';
import type { IncomingTransfer } from '@reader/protocol';
import type { PhoneConnectionState } from '@reader/wear-os/src/connection/PhoneConnection';
import { test as simulatorTest } from '../../support/simulatorTest';
import type { TestWatchOptions } from './createTestWatch';

/** A page of the development server that does not load the simulator. */
const PAGE_URL = '/status';
const PAGE_HTML = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <link rel="icon" href="data:," />
  <body style="margin: 0">
    <div id="root" style="display: inline-flex; user-select: none"></div>
    <script src="/test/fakes/wear-reader/browserEntry.bundle?platform=web&dev=true"></script>
  </body>
</html>`;

/** The reader alone in a browser, in states that the simulator's controls cannot produce. */
export class BrowserWatch {
  readonly screen: Locator;
  readonly lines: Locator;

  constructor(readonly page: Page) {
    this.screen = page.locator('#root');
    this.lines = page.getByTestId('page-line');
  }

  async launchReader(options: TestWatchOptions) {
    await this.page.evaluate((watchOptions) => window.launchTestWatch(watchOptions), options);
    await expect(this.screen.getByRole('button').first()).toBeVisible();
  }

  getButton(name: string | RegExp) {
    return this.screen.getByRole('button', { name });
  }

  async pressButton(name: string | RegExp) {
    // A list item still moves and grows in the frames after it has scrolled into view.
    await this.getButton(name).hover();
    await this.getButton(name).click();
  }

  async selectOption(name: string) {
    await this.screen.getByRole('radio', { name }).click();
  }

  async holdButton(name: string | RegExp) {
    await this.getButton(name).click({ delay: 800 });
  }

  async rotateCrown(detentCount: number) {
    await this.page.evaluate((count) => window.testWatch.rotateCrown(count), detentCount);
  }

  async pressBack() {
    await this.page.evaluate(() => window.testWatch.pressBack());
  }

  async setConnectionState(state: Partial<PhoneConnectionState>) {
    await this.page.evaluate(
      (changes) => window.testWatch.connection.state.setState(changes),
      state,
    );
  }

  async setIncomingTransfer(transfer: IncomingTransfer) {
    await this.page.evaluate(
      (incoming) => window.testWatch.receiver.state.setState({ incoming }),
      transfer,
    );
  }
}

export const test = simulatorTest.extend<{ watch: BrowserWatch }>({
  async watch({ simulator: { page } }, runTest) {
    await page.goto(PAGE_URL);
    await page.setContent(PAGE_HTML);
    await runTest(new BrowserWatch(page));
  },
});
