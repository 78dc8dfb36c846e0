import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  nat,
  oneof,
  record,
  string,
  tuple,
  uint8Array,
} from 'fast-check';
import { createEpub } from '../test/createEpub';
import { getChapterTexts, importText, PROSE } from '../test/importText';
import {
  ChapterEditError,
  DETECTION_PRESETS,
  ImportError,
  mergeWithNextChapter,
  type ParsedBook,
  parseBook,
  redetectChapters,
  renameChapter,
  splitChapter,
} from '.';
import { countCutWords, countWords } from './text/countWords';

const RUN_OPTIONS = { seed: 1, numRuns: 300 };
const EDIT_KINDS = ['split', 'merge', 'rename', ...DETECTION_PRESETS] as const;
const FRAGMENTS = [
  ...['\n', '\n\n', '\r\n\r\n\r\n', ' ', '\u3000', '🌧', 'e\u0301', '风起。', PROSE],
  ...['\nChapter 1\n', '\nChapter 2\n', '\nPart I\n', '\nII\n', '\n第一章\n', '\nContents\n'],
  ...['\nEpilogue\n', '\n# ', '\n## ', '\n```\n', '\n- ', '\n***\n', '<br>', '_', '［＃中見出し］'],
  `\nEnd of Project Gutenberg\n${PROSE}`,
];

const sourceArbitrary = array(
  oneof({ arbitrary: constantFrom(...FRAGMENTS), weight: 5 }, string({ unit: 'grapheme' })),
  { maxLength: 40, size: 'max' },
).map((fragments) => fragments.join(''));
const editArbitrary = record({
  kind: constantFrom(...EDIT_KINDS),
  position: nat(),
  title: string({ unit: 'grapheme', maxLength: 100, size: 'max' }),
});

interface Edit {
  kind: (typeof EDIT_KINDS)[number];
  position: number;
  title: string;
}

async function applyEdit(book: ParsedBook, { kind, position, title }: Edit) {
  const offset = position % book.text.length;
  const chapterId = book.chapters.find(({ endOffset }) => offset < endOffset)?.id ?? '';
  if (kind === 'merge') return mergeWithNextChapter(book.chapters, chapterId);
  if (kind === 'rename') return renameChapter(book.chapters, chapterId, title);
  if (kind !== 'split') return redetectChapters(book, kind);
  return splitChapter(book.chapters, chapterId, offset, async (range) =>
    book.text.slice(range.startOffset, range.endOffset),
  );
}

function expectValidBook(book: ParsedBook) {
  expect(getChapterTexts(book).join('')).toBe(book.text);
  expect(book.text).not.toContain('\n\n\n');
  expect(new Set(book.chapters.map(({ id }) => id)).size).toBe(book.chapters.length);
  for (const { id, title, startOffset, endOffset, wordCount } of book.chapters) {
    const text = book.text.slice(startOffset, endOffset);
    expect(text).toMatch(/\S/);
    expect(`${title} ${text}`).not.toMatch(/\p{Surrogate}/u);
    expect(id).toMatch(/^[a-z0-9]{1,8}$/);
    expect(title).toMatch(/^.{1,80}$/);
    expect(wordCount).toBe(countWords(text) - countCutWords(book.text, startOffset));
  }
}

async function expectBookOrImportError(fileName: string, bytes: Uint8Array) {
  const result = await parseBook({ fileName, bytes }).catch((error: unknown) => {
    if (!(error instanceof ImportError)) throw error;
  });
  if (result) expectValidBook(result);
}

it.each(['a.txt', 'a.md'])('covers the text of %s exactly after any edits', async (fileName) => {
  const property = asyncProperty(sourceArbitrary, array(editArbitrary), async (source, edits) => {
    const book = await importText(`Fog ${source}`, fileName);
    for (const edit of edits) {
      book.chapters = await applyEdit(book, edit).catch((error: unknown) => {
        if (error instanceof ChapterEditError) return book.chapters;
        throw error;
      });
      expectValidBook(book);
    }
  });

  await assert(property, RUN_OPTIONS);
});

it.each(['a.txt', 'a.md', 'a.epub'])(
  'turns random bytes in %s into a book or an ImportError',
  async (fileName) => {
    const bytesArbitrary = oneof(
      uint8Array({ maxLength: 200, size: 'max' }),
      sourceArbitrary.map((source) => Buffer.from(source)),
    );

    await assert(
      asyncProperty(bytesArbitrary, (bytes) => expectBookOrImportError(fileName, bytes)),
      RUN_OPTIONS,
    );
  },
);

it('turns an EPUB with a corrupt byte into a book or an ImportError', async () => {
  const epub = createEpub({ documents: { 'a.xhtml': `<h1>Fog</h1>${PROSE}<h1>Wind</h1>Cold.` } });
  const property = asyncProperty(tuple(nat(epub.length - 1), nat(255)), ([index, value]) =>
    expectBookOrImportError('a.epub', epub.with(index, value)),
  );

  await assert(property, RUN_OPTIONS);
});
