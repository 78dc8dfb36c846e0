import { expect } from '@playwright/test';
import type { createFile } from './bookFiles';
import { capturePhoneScreen } from './capturePhoneScreen';
import { type Simulator, test as simulatorTest } from './simulatorTest';

type BookFile = ReturnType<typeof createFile>;

/** The steps that the browser tests of the book screens share. They work in both languages. */
export class BookScreens {
  constructor(private readonly simulator: Simulator) {}

  getButton(name: string | RegExp) {
    return this.simulator.phone.getByRole('button', { name, exact: true });
  }

  getRadio(name: string | RegExp) {
    return this.simulator.phone.getByRole('radio', { name, exact: true });
  }

  getTextBox(name: string) {
    return this.simulator.phone.getByRole('textbox', { name, exact: true });
  }

  async expectText(text: string | RegExp) {
    await expect(
      this.simulator.phone.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();
  }

  pickBooks(files: BookFile[]) {
    return this.simulator.pickFiles(this.getButton(/Import books|导入图书/), files);
  }

  /** Starts in the Library and ends in Book Detail. */
  async importBook(file: BookFile) {
    await this.pickBooks([file]);
    await expect(this.getButton(/Edit chapters|编辑章节/)).toBeVisible({ timeout: 90_000 });
  }

  /** Starts and ends in the Library. */
  async importBooks(files: BookFile[]) {
    await this.pickBooks(files);
    await this.getButton('Done').click();
  }

  async grantLifetimePlan() {
    await this.simulator.page.evaluate(() => {
      const ownedPlans = [{ plan: 'lifetime', expiresAt: null }];
      localStorage.setItem('store', JSON.stringify({ ownedPlans }));
    });
    await this.simulator.openPage();
  }

  async startTransfer(watchName: string) {
    await this.getButton(/^Send \d+ chapters$/).click();
    await this.getRadio(new RegExp(watchName)).click();
    await this.getButton(`Send to ${watchName}`).click();
  }

  /** Starts and ends in Book Detail. */
  async sendToWatch(watchName: string) {
    await this.startTransfer(watchName);
    await this.getButton('Done').click();
  }

  /** Turns some pages and closes the book, which reports the position to the phone. */
  async readOnGarmin(title: string) {
    const watch = this.simulator.getScreen('Garmin');
    await watch.getByRole('button', { name: title }).first().click();
    await watch.getByRole('button', { name: 'Got it' }).click();
    for (let turnCount = 0; turnCount < 16; turnCount++) {
      await watch.getByRole('button', { name: 'Next page' }).click();
    }
    await this.simulator.page.keyboard.press('Escape');
    await this.expectText('Reading now');
  }

  goBack() {
    return this.getButton(/^(Back|返回)$/).click();
  }

  closeSheet() {
    return this.getButton('Close sheet').click({ position: { x: 100, y: 4 } });
  }

  async swipeBookLeft(title: RegExp) {
    const { mouse } = this.simulator.page;
    const box = await this.getButton(title).last().boundingBox();
    if (!box) throw new Error(`No row matches title ${String(title)}`);
    await mouse.move(box.x + box.width - 40, box.y + 40);
    await mouse.down();
    await mouse.move(box.x + box.width - 200, box.y + 40, { steps: 8 });
    await mouse.up();
  }

  /** Holds a state that a timer of `droppedDelayMs` would end before it is captured. */
  dropTimers(droppedDelayMs: number) {
    return this.simulator.page.evaluate((droppedMs) => {
      const startTimer = window.setTimeout.bind(window);
      const startOtherTimer = (callback: () => void, delayMs?: number) =>
        delayMs === droppedMs ? 0 : startTimer(callback, delayMs);
      Object.assign(window, { setTimeout: startOtherTimer });
    }, droppedDelayMs);
  }

  captureScreen(name: string) {
    return capturePhoneScreen(this.simulator, name);
  }
}

export const test = simulatorTest.extend<{ books: BookScreens }>({
  async books({ simulator }, runTest) {
    await simulator.openPage();
    await runTest(new BookScreens(simulator));
  },
});
