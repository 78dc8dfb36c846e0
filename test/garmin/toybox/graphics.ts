import type { DeviceProfile } from '../deviceProfiles';
import { asNumeric } from '../interpreter/operators';
import { createScope } from '../interpreter/Scope';
import type { Value } from '../interpreter/values';
import { fitTextToArea } from './fitTextToArea';

export type TextMeasurer = (text: string, fontHeight: number) => number;

/** The box of one line of text. */
interface DrawnText {
  type: 'text';
  color: number;
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

const SHAPE_TYPES = [
  'drawArc',
  'drawLine',
  'drawRoundedRectangle',
  'fillCircle',
  'fillRoundedRectangle',
] as const;

export interface DrawnShape {
  type: (typeof SHAPE_TYPES)[number] | 'clear';
  color: number;
  penWidth: number;
  /** The arguments of the `Dc` method. */
  args: number[];
}

export type DrawCommand = DrawnText | DrawnShape;

export const FONT_ASCENT_RATIO = 0.79;
const JUSTIFICATIONS = {
  TEXT_JUSTIFY_RIGHT: 0,
  TEXT_JUSTIFY_CENTER: 1,
  TEXT_JUSTIFY_LEFT: 2,
  TEXT_JUSTIFY_VCENTER: 4,
};
const FONTS = {
  FONT_XTINY: 0,
  FONT_TINY: 1,
  FONT_SMALL: 2,
  FONT_MEDIUM: 3,
  FONT_LARGE: 4,
  FONT_NUMBER_MILD: 5,
};

function getFontHeight(profile: DeviceProfile, font: number) {
  const height = profile.fontHeights[font];
  if (height === undefined) throw new RangeError(`Unsupported font ${font}`);
  return height;
}

function checkColor(profile: DeviceProfile, color: number) {
  const digits = color.toString(16).padStart(6, '0');
  if (!profile.isAmoled && !/^(00|55|aa|ff){3}$/.test(digits)) {
    throw new RangeError(`Color 0x${digits} is not in the 64-color palette`);
  }
}

/** Returns a `Graphics.Dc` that appends what it draws to `commands`. */
export function createDc(
  profile: DeviceProfile,
  measureText: TextMeasurer,
  commands: DrawCommand[],
) {
  const pen = { color: 0, penWidth: 1 };
  let backgroundColor = 0;

  function drawText(x: number, y: number, font: number, text: string, justification: number) {
    const height = getFontHeight(profile, font);
    const lines = text.split('\n');
    const isCenteredVertically = justification >= JUSTIFICATIONS.TEXT_JUSTIFY_VCENTER;
    const firstTop = isCenteredVertically ? y - (lines.length * height) / 2 : y;
    const fractionLeftOfX = 1 - (justification % JUSTIFICATIONS.TEXT_JUSTIFY_VCENTER) / 2;
    for (const [index, line] of lines.entries()) {
      const width = measureText(line, height);
      const box = {
        left: x - width * fractionLeftOfX,
        top: firstTop + index * height,
        width,
        height,
      };
      commands.push({ type: 'text', color: pen.color, text: line, ...box });
    }
  }

  function getTextDimensions(text: string, font: number) {
    const height = getFontHeight(profile, font);
    const widths = text.split('\n').map((line) => measureText(line, height));
    return [Math.max(...widths), widths.length * height];
  }

  const dc = createScope({
    drawText,
    getTextDimensions,
    getTextWidthInPixels: (text: string, font: number) => getTextDimensions(text, font)[0],
    clear: () => void commands.push({ ...pen, type: 'clear', color: backgroundColor, args: [] }),
    setAntiAlias: () => null,
    setPenWidth: (width: number) => void (pen.penWidth = width),
    setColor: (foreground: number, background: number) => {
      checkColor(profile, foreground);
      pen.color = foreground;
      backgroundColor = background;
    },
  });
  for (const type of SHAPE_TYPES) {
    dc.members.set(type, (...args: Value[]) => {
      commands.push({ ...pen, type, args: args.map(asNumeric).map(Math.trunc) });
    });
  }
  return dc;
}

export interface GraphicsDevice {
  profile: DeviceProfile;
  measureText: TextMeasurer;
  isGraphicsPoolFull: boolean;
}

export function createGraphicsModule(device: GraphicsDevice) {
  const { profile, measureText } = device;
  const bitmap = createScope({ getDc: () => createDc(profile, measureText, []) });
  return createScope({
    ...FONTS,
    ...JUSTIFICATIONS,
    ARC_CLOCKWISE: 1,
    COLOR_TRANSPARENT: -1,
    COLOR_WHITE: 0xffffff,
    createBufferedBitmap: () =>
      createScope({ get: () => (device.isGraphicsPoolFull ? null : bitmap) }),
    getFontAscent: (font: number) => Math.round(getFontHeight(profile, font) * FONT_ASCENT_RATIO),
    getFontHeight: (font: number) => getFontHeight(profile, font),
    fitTextToArea: (text: string, font: number, width: number, height: number) => {
      const fontHeight = getFontHeight(profile, font);
      const maxLineCount = Math.floor(height / fontHeight);
      return fitTextToArea(text, maxLineCount, (line) => measureText(line, fontHeight) <= width);
    },
  });
}
