import { expect } from '@playwright/test';
import { type BookFile, createNovelFile } from './bookFiles';
import { capturePhoneScreen } from './capturePhoneScreen';
import { type Simulator, test as simulatorTest } from './simulatorTest';

/** The steps that a user takes on the phone's screens, for the browser tests. */
export class PhoneScreens {
  constructor(readonly simulator: Simulator) {}

  getButton(name: string | RegExp) {
    // A sheet leaves the screen below it in the page, before its own buttons.
    return this.simulator.phone.getByRole('button', { name, exact: true }).last();
  }

  getTextBox(name: string) {
    return this.simulator.phone.getByRole('textbox', { name, exact: true });
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  selectOption(name: string) {
    return this.simulator.phone.getByRole('radio', { name }).click();
  }

  openTab(name: string) {
    return this.simulator.phone.getByRole('tab', { name }).click();
  }

  closeSheet() {
    return this.getButton('Close sheet').click({ position: { x: 100, y: 4 } });
  }

  waitForText(text: string | RegExp, timeout?: number) {
    const locator = this.simulator.phone.getByText(text).filter({ visible: true }).first();
    return expect(locator).toBeVisible({ timeout });
  }

  /** Captures the screen once it shows `expectedText`. */
  async captureScreen(name: string, expectedText?: string | RegExp) {
    if (expectedText) await this.waitForText(expectedText);
    await capturePhoneScreen(this.simulator, name);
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
    await this.pressButton('Done');
  }

  async swipeBookLeft(title: RegExp) {
    const { mouse } = this.simulator.page;
    const box = await this.getButton(title).boundingBox();
    if (!box) throw new Error(`No row matches title ${String(title)}`);
    await mouse.move(box.x + box.width - 40, box.y + 40);
    await mouse.down();
    await mouse.move(box.x + box.width - 200, box.y + 40, { steps: 8 });
    await mouse.up();
  }

  /** Loads the page, imports `file` and opens the Watch Picker with all its chapters. */
  async openPicker(file = createNovelFile('Moby-Dick', 5, { chapterLength: 6_000 })) {
    await this.simulator.openPage();
    await this.importBook(file);
    await this.pressSendChapters();
  }

  pressSendChapters() {
    return this.pressButton(/^(Send|发送) [\d,]+ (chapters|章)$/);
  }

  /** Starts in the Watch Picker. */
  async sendTo(watchName: string) {
    await this.selectOption(watchName);
    await this.pressButton(`Send to ${watchName}`);
  }

  /** Starts and ends in Book Detail. */
  async completeTransfer(watchName: string) {
    await this.pressSendChapters();
    await this.sendTo(watchName);
    await this.pressButton('Done');
  }
}

export const test = simulatorTest.extend<{ screens: PhoneScreens }>({
  screens: ({ simulator }, runTest) => runTest(new PhoneScreens(simulator)),
});
