import type { GarminDisplay } from '@reader/phone/src/transports/garmin/pages/createGarminPageLayout';
import { GARMIN_MEASURED_CHARACTERS, GARMIN_WIDTH_BIAS, type GarminFont } from '@reader/protocol';
import { sumBy } from 'es-toolkit';

/** Widths of a proportional sans-serif font, relative to its height. */
const WIDTH_RATIOS: [RegExp, number][] = [
  [/[ .,:;'!‘’iIjl]/, 0.21],
  [/[frt“”"()-]/, 0.3],
  [/[mwMW—…]/, 0.72],
  [/[A-Z]/, 0.56],
  [/[\u2e80-\uffff]/, 0.86],
];
const DEFAULT_WIDTH_RATIO = 0.47;

export function approximateTextWidth(text: string, fontHeight: number) {
  return sumBy(Array.from(text), (character) => {
    const ratio = WIDTH_RATIOS.find(([pattern]) => pattern.test(character))?.[1];
    return Math.round(fontHeight * (ratio ?? DEFAULT_WIDTH_RATIO));
  });
}

function createFont(height: number): GarminFont {
  const biasedWidths = Array.from(
    GARMIN_MEASURED_CHARACTERS,
    (character) => approximateTextWidth(character, height) + GARMIN_WIDTH_BIAS,
  );
  return { height, widths: String.fromCharCode(...biasedWidths) };
}

/** The screen and font heights of a Forerunner 265 without Asian fonts. */
export const FAKE_GARMIN_DISPLAY: GarminDisplay = {
  screen: { shape: 'round', width: 416, height: 416 },
  fonts: {
    sizes: [createFont(34), createFont(43), createFont(50), createFont(58), createFont(67)],
    scripts: ['latin', 'cyrillic', 'greek'],
  },
};
