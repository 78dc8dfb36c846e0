import type { BookContent, Heading } from '../BookContent';
import { sortByOffset } from '../detection/Line';
import { HtmlTextExtractor } from '../html/HtmlTextExtractor';
import type { Task } from '../Task';
import { unifyLineEnds } from '../text/characters';
import { formatTitle } from '../text/titles';
import { splitIntoWindows } from '../text/windows';
import type { EpubArchive } from './EpubArchive';
import { type NavigationEntry, readNavigation } from './readNavigation';
import { readPackage } from './readPackage';

/** The formats that an image view shows on both phone platforms. */
const COVER_EXTENSION = /\.(jpe?g|png|gif|webp)$/i;

function readCover(archive: EpubArchive, path = ''): BookContent['cover'] {
  const fileExtension = COVER_EXTENSION.exec(path)?.[1]?.toLowerCase();
  const bytes = fileExtension && archive.findBytes(path);
  return bytes ? { bytes, fileExtension } : null;
}

function locateEntries(entries: NavigationEntry[], offsetByTarget: Map<string, number>): Heading[] {
  const headings = entries.flatMap(({ target, title, level }) => {
    const offset = offsetByTarget.get(target) ?? offsetByTarget.get(target.replace(/#.*/, ''));
    return offset === undefined ? [] : [{ offset, level, title: formatTitle(title) }];
  });
  return sortByOffset(headings);
}

export function* readEpub(archive: EpubArchive): Task<BookContent> {
  const epubPackage = readPackage(archive);
  const { title, author, spinePaths, coverPath } = epubPackage;
  // An EPUB's alternative text is often a file name, and the watch shows no images.
  const extractor = new HtmlTextExtractor({ includesImageText: false });
  const offsetByTarget = new Map<string, number>();
  for (const [index, path] of spinePaths.entries()) {
    const parser = extractor.createParser((id) =>
      offsetByTarget.set(`${path}#${id}`, extractor.nextOffset),
    );
    offsetByTarget.set(path, extractor.nextOffset);
    for (const [html, fraction] of splitIntoWindows(archive.getText(path))) {
      parser.write(unifyLineEnds(html));
      yield (index + fraction) / spinePaths.length;
    }
    parser.end();
  }
  const { text, outline } = extractor.buildContent();
  yield 1;
  const entries = locateEntries(readNavigation(archive, epubPackage), offsetByTarget);
  // Converters write a single "Start" entry when they find no chapters.
  const headings = entries.length > 1 || outline.headings.length <= 1 ? entries : outline.headings;
  return {
    title,
    author,
    text,
    outline: { ...outline, headings },
    cover: readCover(archive, coverPath),
  };
}
