import { DomUtils, parseDocument } from 'htmlparser2';
import type { EpubArchive } from './EpubArchive';
import type { EpubPackage } from './readPackage';
import { resolveHref } from './resolveHref';
import {
  findElement,
  findElements,
  findElementText,
  hasName,
  hasToken,
  parseXml,
  type XmlElement,
} from './xml';

export interface NavigationEntry {
  /** An archive path with an optional `#fragment`. */
  target: string;
  title: string;
  level: number;
}

function countAncestors(element: XmlElement, name: string): number {
  let count = 0;
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if ('attribs' in ancestor && hasName(ancestor, name)) count++;
  }
  return count;
}

function readNavDocument(source: string, path: string): NavigationEntry[] {
  // HTML mode, because titles use named entities that XML does not define.
  const navElements = findElements(parseDocument(source, { recognizeSelfClosing: true }), 'nav');
  const contents = navElements.find((nav) => hasToken(nav, 'epub:type', 'toc')) ?? navElements[0];
  if (!contents) return [];
  findElements(contents, 'rt').forEach((rubyText) => DomUtils.removeElement(rubyText));
  return findElements(contents, 'a').map((link) => ({
    target: resolveHref(link.attribs.href ?? '', path),
    title: DomUtils.textContent(link),
    level: Math.max(1, countAncestors(link, 'li')),
  }));
}

function readNcx(source: string, path: string): NavigationEntry[] {
  return findElements(parseXml(source), 'navpoint').map((point) => ({
    target: resolveHref(findElement(point, 'content')?.attribs.src ?? '', path),
    title: findElementText(point, 'text') ?? '',
    level: countAncestors(point, 'navpoint') + 1,
  }));
}

export function readNavigation(
  archive: EpubArchive,
  { navPath, ncxPath }: EpubPackage,
): NavigationEntry[] {
  const entries = navPath ? readNavDocument(archive.readMetadata(navPath), navPath) : [];
  return entries.length === 0 && ncxPath
    ? readNcx(archive.readMetadata(ncxPath), ncxPath)
    : entries;
}
