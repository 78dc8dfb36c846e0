import { expect, type Locator, type Page, test as baseTest } from '@playwright/test';
import { type WatchFamily, watchFamilySchema } from '@reader/protocol';

type DeviceName = 'Phone' | 'Wear OS' | 'Apple Watch' | 'Garmin';
type FileInput = string[] | { name: string; mimeType: string; buffer: Buffer }[];

/** The development page, as a user operates it. */
export class Simulator {
  readonly phone: Locator;

  constructor(readonly page: Page) {
    this.phone = this.getScreen('Phone');
  }

  async openPage(url = '/') {
    await this.page.goto(url);
    await expect(this.phone.getByRole('button').first()).toBeVisible();
  }

  getScreen(device: DeviceName) {
    return this.page.getByTestId(`${device} screen`);
  }

  getControls(device: DeviceName) {
    return this.page.getByRole('group', { name: `${device} conditions` });
  }

  /** `label` is the text of a switch in the panel. */
  setCondition(device: DeviceName, label: string, isOn: boolean) {
    return this.getControls(device)
      .getByRole('switch', { name: label, exact: true })
      .setChecked(isOn);
  }

  /** Clicks `button`, which opens the file picker, and chooses `files`. */
  async pickFiles(button: Locator, files: FileInput) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await button.click();
    await (await fileChooser).setFiles(files);
  }

  addSampleBook() {
    return this.page.getByRole('button', { name: 'Add a sample book' }).click();
  }

  setStoreOutcome(label: string) {
    return this.getControls('Phone').getByRole('combobox').selectOption({ label });
  }

  /** Takes effect at the next `openPage`, and reaches conditions that have no switch. */
  async presetConditions(storageKey: WatchFamily | 'store', conditions: object) {
    await this.page.addInitScript(({ key, json }) => localStorage.setItem(key, json), {
      key: storageKey,
      json: JSON.stringify(conditions),
    });
  }

  async unpairWatches() {
    for (const family of watchFamilySchema.options) {
      await this.presetConditions(family, { isPaired: false });
    }
  }

  /** Makes every later file read (`get`) or write (`put`) throw. */
  breakStorage(methodName: 'get' | 'put') {
    return this.page.evaluate((name) => {
      IDBObjectStore.prototype[name] = () => {
        throw new Error('Disk I/O error');
      };
    }, methodName);
  }

  /** Holds a state that a timer of `droppedDelayMs` would end before it is captured. */
  dropTimers(droppedDelayMs: number) {
    return this.page.evaluate((droppedMs) => {
      const startTimer = window.setTimeout.bind(window);
      const startOtherTimer = (callback: () => void, delayMs?: number) =>
        delayMs === droppedMs ? 0 : startTimer(callback, delayMs);
      Object.assign(window, { setTimeout: startOtherTimer });
    }, droppedDelayMs);
  }
}

/** Provides `simulator`, and fails the test when the browser console shows an error. */
export const test = baseTest.extend<{ simulator: Simulator }>({
  async simulator({ page }, runTest) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(new Simulator(page));
    expect(errors).toEqual([]);
  },
});
