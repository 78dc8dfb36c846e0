import { expect } from '@playwright/test';
import { capturePhoneScreen } from '../capturePhoneScreen';
import { type Simulator, test as simulatorTest } from '../simulatorTest';
import { createNovel } from './bookFiles';

/** The steps from an empty library to a transfer, as a user takes them in the browser. */
export class SendFlow {
  constructor(readonly simulator: Simulator) {}

  pressButton(name: string | RegExp) {
    // A sheet leaves the screen below it in the page, before its own buttons.
    return this.simulator.phone.getByRole('button', { name, exact: true }).last().click();
  }

  selectOption(name: string) {
    return this.simulator.phone.getByRole('radio', { name }).click();
  }

  openTab(name: string) {
    return this.simulator.phone.getByRole('tab', { name }).click();
  }

  waitForText(text: string | RegExp, timeout?: number) {
    const locator = this.simulator.phone.getByText(text).filter({ visible: true }).first();
    return expect(locator).toBeVisible({ timeout });
  }

  /** Captures the screen once it shows `expectedText`. */
  async captureScreen(name: string, expectedText: string | RegExp) {
    await this.waitForText(expectedText);
    await capturePhoneScreen(this.simulator, name);
  }

  setStoreOutcome(label: string) {
    return this.simulator.getControls('Phone').getByRole('combobox').selectOption({ label });
  }

  async unpairWatches() {
    await this.simulator.page.addInitScript(() => {
      for (const family of ['fitness', 'phoneMaker', 'openPlatform']) {
        localStorage.setItem(family, JSON.stringify({ isPaired: false }));
      }
    });
  }

  /** Imports `file` into the empty library and opens the Watch Picker with all its chapters. */
  async openPicker(file = createNovel()) {
    await this.simulator.openPage();
    const importButton = this.simulator.phone.getByRole('button', { name: /first book|第一本/ });
    await this.simulator.pickFiles(importButton, [file]);
    await this.pressSendChapters();
  }

  pressSendChapters() {
    return this.pressButton(/^(Send|发送) [\d,]+ (chapters|章)$/);
  }

  async sendTo(watchName: string) {
    await this.selectOption(watchName);
    await this.pressButton(`Send to ${watchName}`);
  }
}

export const test = simulatorTest.extend<{ flow: SendFlow }>({
  flow: ({ simulator }, runTest) => runTest(new SendFlow(simulator)),
});
