import type { BookContent, Heading } from '../BookContent';
import { sortByOffset } from '../detection/Line';
import { HtmlTextExtractor } from '../html/HtmlTextExtractor';
import { ImportError } from '../ImportError';
import { forEachInSteps, scaleProgress, type Task } from '../Task';
import { normalizeCharacters } from '../text/characters';
import { formatTitle } from '../text/titles';
import { MARKUP_WINDOW_LENGTH, splitIntoWindows } from '../text/windows';
import type { EpubArchive } from './EpubArchive';
import { type NavigationEntry, readNavigation } from './readNavigation';
import { readPackage } from './readPackage';

/** The formats that an image view shows on both phone platforms. */
const COVER_EXTENSION = /\.(jpe?g|png|gif|webp)$/i;

function* readCover(archive: EpubArchive, path = ''): Task<BookContent['cover']> {
  const fileExtension = COVER_EXTENSION.exec(path)?.[1]?.toLowerCase();
  const bytes = fileExtension && (yield* archive.readImage(path));
  return bytes ? { bytes, fileExtension } : null;
}

function* locateEntries(
  entries: NavigationEntry[],
  offsetByTarget: Map<string, number>,
): Task<Heading[]> {
  const headings: Heading[] = [];
  yield* forEachInSteps(entries, ({ target, title, level }) => {
    const offset = offsetByTarget.get(target) ?? offsetByTarget.get(target.replace(/#.*/, ''));
    if (offset !== undefined) headings.push({ offset, level, title: formatTitle(title) });
  });
  return sortByOffset(headings);
}

/** Records the text offset of each document and each of its fragments in `offsetByTarget`. */
function* readSpine(
  archive: EpubArchive,
  paths: string[],
  offsetByTarget: Map<string, number>,
): Task<BookContent> {
  // An EPUB's alternative text is often a file name, and the watch shows no images.
  const extractor = new HtmlTextExtractor({ includesImageText: false });
  for (const [index, path] of paths.entries()) {
    const startFraction = index / paths.length;
    const source = yield* scaleProgress(
      archive.readContentDocument(path),
      startFraction,
      startFraction,
    );
    const parser = extractor.createParser((id) =>
      offsetByTarget.set(`${path}#${id}`, extractor.nextOffset),
    );
    offsetByTarget.set(path, extractor.nextOffset);
    for (const [html, fraction] of splitIntoWindows(source, MARKUP_WINDOW_LENGTH)) {
      parser.write(normalizeCharacters(html));
      yield (index + fraction) / paths.length;
    }
    parser.end();
  }
  const content = yield* scaleProgress(extractor.buildContent(), 1, 1);
  if (!content.text && (extractor.hasImages || paths.length === 0)) {
    throw new ImportError('imagesOnly', 'EPUB has images but no text');
  }
  return content;
}

export function* readEpub(archive: EpubArchive): Task<BookContent> {
  const epubPackage = yield* scaleProgress(readPackage(archive), 0, 0.05);
  const { title, author, spinePaths, coverPath } = epubPackage;
  const navigation = yield* scaleProgress(readNavigation(archive, epubPackage), 0.05, 0.1);
  const offsetByTarget = new Map<string, number>();
  const readText = readSpine(archive, spinePaths, offsetByTarget);
  const { text, outline } = yield* scaleProgress(readText, 0.1, 0.9);
  const entries = yield* scaleProgress(locateEntries(navigation, offsetByTarget), 0.9, 0.92);
  const cover = yield* scaleProgress(readCover(archive, coverPath), 0.92, 1);
  // Converters write a single "Start" entry when they find no chapters.
  const headings = entries.length > 1 || outline.headings.length <= 1 ? entries : outline.headings;
  return { title, author, text, outline: { ...outline, headings }, cover };
}
