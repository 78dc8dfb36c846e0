import { readFileSync, writeFileSync } from 'node:fs';
import { create as createFont } from 'fontkit';

const FONT_PATH = 'node_modules/@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf';
const OUTPUT_PATH = 'apps/common/src/page/literata.generated.json';

const font = createFont(readFileSync(FONT_PATH));
if ('fonts' in font) throw new Error(`Expected one font, got a collection at "${FONT_PATH}"`);

const advanceByCodePoint = Object.fromEntries(
  font.characterSet
    .filter((codePoint) => font.hasGlyphForCodePoint(codePoint))
    .map((codePoint) => [codePoint, font.glyphForCodePoint(codePoint).advanceWidth]),
);
const metrics = { unitsPerEm: font.unitsPerEm, advanceByCodePoint };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(metrics)}\n`);
