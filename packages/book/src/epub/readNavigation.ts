import { forEachInSteps, scaleProgress, type Task } from '../Task';
import type { EpubArchive } from './EpubArchive';
import type { EpubPackage } from './readPackage';
import { resolveHref } from './resolveHref';
import { findAncestors, hasToken, parseXml, type XmlElement } from './xml';

export interface NavigationEntry {
  /** An archive path with an optional `#fragment`. */
  target: string;
  title: string;
  level: number;
}

function* readNavDocument(source: string, path: string): Task<NavigationEntry[]> {
  // HTML mode, because titles use named entities that XML does not define.
  const findElements = yield* scaleProgress(
    parseXml(source, { recognizeSelfClosing: true }),
    0,
    0.8,
  );
  const navElements = findElements('nav');
  const contents = navElements.find((nav) => hasToken(nav, 'epub:type', 'toc')) ?? navElements[0];
  if (!contents) return [];
  const entries: NavigationEntry[] = [];
  const readLinks = forEachInSteps(findElements('a'), (link) => {
    if (!findAncestors(link, 'nav').includes(contents)) return;
    entries.push({
      target: resolveHref(link.attributes.href ?? '', path),
      title: link.text,
      level: Math.max(1, findAncestors(link, 'li').length),
    });
  });
  yield* scaleProgress(readLinks, 0.8, 1);
  return entries;
}

/** An entry is `<navPoint><navLabel><text/></navLabel><content/></navPoint>`. */
function* readNcx(source: string, path: string): Task<NavigationEntry[]> {
  const findElements = yield* scaleProgress(parseXml(source), 0, 0.8);
  const titleByPoint = new Map<XmlElement | undefined, string>();
  for (const { parent, text } of findElements('text')) titleByPoint.set(parent?.parent, text);
  const entries: NavigationEntry[] = [];
  const readPoints = forEachInSteps(findElements('content'), (content) => {
    if (content.parent?.name !== 'navpoint') return;
    entries.push({
      target: resolveHref(content.attributes.src ?? '', path),
      title: titleByPoint.get(content.parent) ?? '',
      level: findAncestors(content, 'navpoint').length,
    });
  });
  yield* scaleProgress(readPoints, 0.8, 1);
  return entries;
}

export function* readNavigation(
  archive: EpubArchive,
  { navPath, ncxPath }: EpubPackage,
): Task<NavigationEntry[]> {
  const entries = navPath ? yield* readNavDocument(archive.readMetadata(navPath), navPath) : [];
  if (entries.length > 0 || !ncxPath) return entries;
  return yield* readNcx(archive.readMetadata(ncxPath), ncxPath);
}
