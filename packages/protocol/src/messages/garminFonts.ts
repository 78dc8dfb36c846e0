import { z } from 'zod';

/** The characters that the Garmin reader measures, in order. `FontReport.mc` has the same list. */
export const GARMIN_MEASURED_CHARACTERS =
  ' !"#$%&\'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[\\]^_`' +
  'abcdefghijklmnopqrstuvwxyz{|}~‘’“”–—…«»' +
  'абвгдежзийклмнопрстуфхцчшщъыьэюя' +
  'αβγδεζηθικλμνξοπρςστυφχψω中';

/** Added to each width, so that `widths` is printable text at one byte per character. */
export const GARMIN_WIDTH_BIAS = 32;

const scriptSchema = z.enum([
  'latin',
  'cyrillic',
  'greek',
  'han',
  'kana',
  'hangul',
  'thai',
  'arabic',
  'hebrew',
]);
export type Script = z.infer<typeof scriptSchema>;

const garminFontSchema = z.object({
  /** In pixels. */
  height: z.int().min(8).max(200),
  /** Each code unit is the pixel width of one measured character, plus `GARMIN_WIDTH_BIAS`. */
  widths: z.string().length(GARMIN_MEASURED_CHARACTERS.length),
});
export type GarminFont = z.infer<typeof garminFontSchema>;

/** The font metrics and script coverage that a Garmin watch adds to `watchInfo`. */
export const garminFontsSchema = z.object({
  /** The five system text fonts, from `FONT_XTINY` to `FONT_LARGE`. */
  sizes: z.tuple([
    garminFontSchema,
    garminFontSchema,
    garminFontSchema,
    garminFontSchema,
    garminFontSchema,
  ]),
  scripts: z.array(scriptSchema),
});
export type GarminFonts = z.infer<typeof garminFontsSchema>;
