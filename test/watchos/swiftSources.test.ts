import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { COVER_COLORS } from '@reader/common/src/design/coverColors';
import { READING_THEMES } from '@reader/common/src/design/readingThemes';
import { z } from 'zod';

const SOURCES_DIRECTORY = join(__dirname, '../../apps/watchos/Sources');

const translationSchema = z.object({ stringUnit: z.object({ value: z.string().min(1) }) });
const catalogSchema = z.object({
  strings: z.record(
    z.string(),
    z.object({ localizations: z.object({ 'zh-Hans': translationSchema }) }),
  ),
});

function readSource(path: string) {
  return readFileSync(join(SOURCES_DIRECTORY, path), 'utf8');
}

function listColors(path: string) {
  return readSource(path)
    .match(/0x[0-9A-F]{6}/g)
    ?.map((literal) => literal.replace('0x', '#'));
}

/** In a view, a literal with a capital initial is text for the user; the others name symbols. */
function listViewTexts() {
  return readdirSync(join(SOURCES_DIRECTORY, 'App'), { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.swift') && !path.startsWith('System'))
    .flatMap((path) => readSource(join('App', path)).match(/(?<=")[A-Z][^"\n]*(?=")/g) ?? []);
}

it('has a Simplified Chinese translation for exactly the texts of the views', () => {
  const { strings } = catalogSchema.parse(JSON.parse(readSource('Localizable.xcstrings')));

  expect(new Set(Object.keys(strings))).toEqual(new Set(listViewTexts()));
});

it("uses the phone's cover colors", () => {
  expect(listColors('ReaderCore/Storage/Book.swift')).toEqual(COVER_COLORS);
});

it("uses the phone's reading themes", () => {
  const { dark, sepia, light } = READING_THEMES;
  const roles = ['background', 'text', 'secondaryText', 'accent'] as const;

  expect(listColors('App/Components/ThemeColors.swift')).toEqual(
    roles.flatMap((role) => [dark[role], sepia[role], light[role]]),
  );
});
