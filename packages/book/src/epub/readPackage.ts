import type { BookMetadata } from '../BookContent';
import { ImportError } from '../ImportError';
import type { EpubArchive } from './EpubArchive';
import { resolveHref } from './resolveHref';
import {
  findElement,
  findElements,
  findElementText,
  hasToken,
  parseXml,
  type XmlElement,
} from './xml';

const CONTAINER_PATH = 'META-INF/container.xml';
const ENCRYPTION_PATH = 'META-INF/encryption.xml';

export interface EpubPackage extends BookMetadata {
  /** The content documents in reading order. */
  spinePaths: string[];
  /** The navigation document of EPUB 3. */
  navPath: string | undefined;
  /** The navigation file of EPUB 2. */
  ncxPath: string | undefined;
  coverPath: string | undefined;
}

/** Books without DRM also list their obfuscated fonts as encrypted, so only the text counts. */
function checkEncryption(archive: EpubArchive, spinePaths: string[]): void {
  const references = findElements(
    parseXml(archive.readMetadata(ENCRYPTION_PATH)),
    'cipherreference',
  );
  const encryptedPaths = new Set(
    references.map(({ attribs }) => resolveHref(attribs.URI ?? '', '')),
  );
  const path = spinePaths.find((spinePath) => encryptedPaths.has(spinePath));
  if (path)
    throw new ImportError('drmProtected', `EPUB is protected by DRM: "${path}" is encrypted`);
}

export function readPackage(archive: EpubArchive): EpubPackage {
  const rootFile = findElement(parseXml(archive.readMetadata(CONTAINER_PATH)), 'rootfile');
  const packagePath = rootFile?.attribs['full-path'] ?? '';
  const root = parseXml(archive.readMetadata(packagePath));
  const items = findElements(root, 'item');
  const itemById = new Map(items.map((item) => [item.attribs.id, item]));
  const getPath = (item: XmlElement | undefined): string | undefined =>
    item?.attribs.href && resolveHref(item.attribs.href, packagePath);

  const spineItems = findElements(root, 'itemref').map(({ attribs }) =>
    itemById.get(attribs.idref),
  );
  const textItems = spineItems.filter((item) =>
    /html|xml/.test(item?.attribs['media-type'] ?? 'html'),
  );
  const spinePaths = [...new Set(textItems.flatMap((item) => getPath(item) ?? []))];
  if (spineItems.length === 0) {
    throw new ImportError(
      'damagedArchive',
      `EPUB package "${packagePath}" is missing or has no spine`,
    );
  }
  checkEncryption(archive, spinePaths);

  const coverMeta = findElements(root, 'meta').find(({ attribs }) => attribs.name === 'cover');
  const coverItem = items.find((item) => hasToken(item, 'properties', 'cover-image'));
  return {
    title: findElementText(root, 'title'),
    author: findElementText(root, 'creator'),
    spinePaths,
    navPath: getPath(items.find((item) => hasToken(item, 'properties', 'nav'))),
    ncxPath: getPath(
      items.find((item) => hasToken(item, 'media-type', 'application/x-dtbncx+xml')),
    ),
    coverPath: getPath(coverItem ?? itemById.get(coverMeta?.attribs.content)),
  };
}
