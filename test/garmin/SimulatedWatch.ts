import { approximateTextWidth } from '../fakes/garmin/fakeGarminDisplay';
import { type DeviceProfile, FORERUNNER_965 } from './deviceProfiles';
import { createScope } from './interpreter/Scope';
import type { Value } from './interpreter/values';
import { launchReader } from './launchReader';
import { FakeCommunications } from './toybox/FakeCommunications';
import { FakeStorage } from './toybox/FakeStorage';
import { createDc, type DrawCommand, type TextMeasurer } from './toybox/graphics';
import type { Language } from './toybox/system';

const BUTTONS = {
  start: { behavior: 'onSelect', key: 4 },
  back: { behavior: 'onBack', key: 5 },
  menu: { behavior: 'onMenu', key: 7 },
  down: { behavior: 'onNextPage', key: 8 },
  up: { behavior: 'onPreviousPage', key: 13 },
};
const SWIPES = {
  up: { behavior: 'onNextPage', direction: 0 },
  right: { behavior: null, direction: 1 },
  down: { behavior: 'onPreviousPage', direction: 2 },
  left: { behavior: null, direction: 3 },
};

export interface WatchOptions {
  profile?: DeviceProfile;
  language?: Language;
  measureText?: TextMeasurer;
}

/** A Garmin watch on which the real reader is open. */
export class SimulatedWatch {
  readonly storage = new FakeStorage();
  readonly communications = new FakeCommunications();
  readonly profile: DeviceProfile;
  readonly language: Language;
  readonly measureText: TextMeasurer;
  isDisplayOff = false;
  isGraphicsPoolFull = false;
  reader: ReturnType<typeof launchReader>;
  private frame: DrawCommand[] = [];

  constructor(options: WatchOptions = {}) {
    this.profile = options.profile ?? FORERUNNER_965;
    this.language = options.language ?? 'eng';
    this.measureText = options.measureText ?? approximateTextWidth;
    this.reader = launchReader(this);
  }

  /** The reader gets no callback, as in a crash. */
  terminateReader() {
    this.reader.eventLoop.stopLoop();
  }

  restartReader() {
    this.terminateReader();
    this.reader = launchReader(this);
  }

  /** The frame changes only after the reader has requested an update. */
  getFrame() {
    const { viewStack, eventLoop } = this.reader;
    if (viewStack.isUpdateRequested) {
      this.frame = [];
      const dc = createDc(this.profile, this.measureText, this.frame);
      eventLoop.watchdog.runCallback(() => viewStack.drawTopView(dc));
    }
    return this.frame;
  }

  getTextBoxes() {
    return this.getFrame().filter((command) => command.type === 'text');
  }

  getTexts() {
    return this.getTextBoxes().map(({ text }) => text);
  }

  pressButtons(...names: (keyof typeof BUTTONS)[]) {
    for (const { behavior, key } of names.map((name) => BUTTONS[name])) {
      this.dispatchInput(behavior, 'onKey', { getKey: () => key });
    }
  }

  swipeScreen(name: keyof typeof SWIPES) {
    const { behavior, direction } = SWIPES[name];
    this.dispatchInput(behavior, 'onSwipe', { getDirection: () => direction });
  }

  tapScreen(xPercent: number, yPercent: number) {
    this.dispatchInput('onSelect', 'onTap', this.createClickEvent(xPercent, yPercent));
  }

  holdScreen(xPercent = 50, yPercent = 50) {
    this.dispatchInput(null, 'onHold', this.createClickEvent(xPercent, yPercent));
  }

  private createClickEvent(xPercent: number, yPercent: number) {
    const { width, height } = this.profile;
    const coordinates = [(width * xPercent) / 100, (height * yPercent) / 100].map(Math.round);
    return { getCoordinates: () => coordinates };
  }

  private dispatchInput(behavior: string | null, eventName: string, event: Record<string, Value>) {
    const { viewStack, eventLoop } = this.reader;
    eventLoop.watchdog.runCallback(() => {
      viewStack.dispatchInput(behavior, eventName, createScope(event));
      viewStack.showTopView();
    });
    if (viewStack.entries.length === 0) this.terminateReader();
  }
}
