import { utf8toString } from '@exodus/bytes/utf8.js';
import { DEFAULT_READING_PREFS, listParts, type TextRange } from '@reader/protocol';
import { FAKE_GARMIN_DISPLAY } from '../../../../../test/fakes/garmin/fakeGarminDisplay';
import { buildTestGroups } from '../../../../../test/fakes/transfer/testGroups';
import { generateProse } from '../../../../../test/support/generateBook';
import { createGarminPageLayout } from '../../transports/garmin/pages/createGarminPageLayout';
import { createPageEncoder } from '../../transports/garmin/pages/createPageEncoder';
import { type PreviewPage, readPreviewPage } from './readPreviewPage';

const layout = createGarminPageLayout(FAKE_GARMIN_DISPLAY, DEFAULT_READING_PREFS);
const encoder = createPageEncoder(layout);

async function listSentPageOffsets(text: string) {
  const groups = await buildTestGroups([text], { encoder });
  return groups.flatMap(({ header, payloads }) =>
    listParts(header).flatMap(({ startOffset }, index) => {
      const pageHeaders = utf8toString(payloads[index] ?? new Uint8Array()).matchAll(/\f(\d+)\n./g);
      return Array.from(pageHeaders, ([, offset]) => startOffset + Number(offset));
    }),
  );
}

async function listPreviewPageOffsets(text: string) {
  const source = {
    chapter: { startOffset: 0, endOffset: text.length },
    layout,
    maxPartCharCount: encoder.maxPartCharCount,
    readText: async ({ startOffset, endOffset }: TextRange) => text.slice(startOffset, endOffset),
  };
  const pages: PreviewPage[] = [];
  while (pages.at(-1)?.endOffset !== text.length)
    pages.push(await readPreviewPage(source, pages.at(-1)));
  return pages.map(({ startOffset }) => startOffset);
}

it('has the pages that a Garmin watch receives for a chapter of several parts', async () => {
  const text = generateProse(3 * encoder.maxPartCharCount);

  expect(await listPreviewPageOffsets(text)).toEqual(await listSentPageOffsets(text));
});
