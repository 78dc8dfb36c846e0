import type { SimulatedWatch } from './SimulatedWatch';

const MAX_ROW_COUNT = 50;

/** Returns the lines on the card in the middle of a list. */
export function getFocusedText(watch: SimulatedWatch) {
  const { height } = watch.profile;
  const boxes = watch.getTextBoxes().filter(({ top }) => top > height * 0.3 && top < height * 0.65);
  return boxes.map(({ text }) => text).join(' ');
}

/** Moves down a list with the buttons and selects the first row that contains `text`. */
export function selectRow(watch: SimulatedWatch, text: string) {
  for (let rowCount = 0; rowCount < MAX_ROW_COUNT; rowCount++) {
    if (getFocusedText(watch).includes(text)) {
      watch.pressButtons('start');
      return;
    }
    watch.pressButtons('down');
  }
  throw new Error(`No row contains "${text}"`);
}

/** Acts on the focused book of the bookshelf. */
export function confirmStorageAction(watch: SimulatedWatch, label: string) {
  watch.pressButtons('menu');
  selectRow(watch, label);
  watch.pressButtons('down', 'start');
}
