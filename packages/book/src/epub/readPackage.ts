import type { BookMetadata } from '../BookContent';
import { ImportError } from '../ImportError';
import { forEachInSteps, scaleProgress, type Task } from '../Task';
import type { EpubArchive } from './EpubArchive';
import { resolveHref } from './resolveHref';
import { hasToken, parseXml, type XmlElement } from './xml';

const CONTAINER_PATH = 'META-INF/container.xml';
const ENCRYPTION_PATH = 'META-INF/encryption.xml';
const NCX_MEDIA_TYPE = 'application/x-dtbncx+xml';

export interface EpubPackage extends BookMetadata {
  /** The content documents in reading order. */
  spinePaths: string[];
  /** The navigation document of EPUB 3. */
  navPath: string | undefined;
  /** The navigation file of EPUB 2. */
  ncxPath: string | undefined;
  coverPath: string | undefined;
}

function* readPackagePath(archive: EpubArchive): Task<string> {
  const findElements = yield* parseXml(archive.readMetadata(CONTAINER_PATH));
  return findElements('rootfile')[0]?.attributes['full-path'] ?? '';
}

/** Books without DRM also list their obfuscated fonts as encrypted, so only the text counts. */
function* checkEncryption(archive: EpubArchive, spinePaths: Set<string>): Task<void> {
  const findElements = yield* parseXml(archive.readMetadata(ENCRYPTION_PATH));
  for (const { attributes } of findElements('cipherreference')) {
    const path = resolveHref(attributes.URI ?? '', '');
    if (spinePaths.has(path)) {
      throw new ImportError('drmProtected', `EPUB is protected by DRM: "${path}" is encrypted`);
    }
  }
}

export function* readPackage(archive: EpubArchive): Task<EpubPackage> {
  const packagePath = yield* scaleProgress(readPackagePath(archive), 0, 0.1);
  const findElements = yield* scaleProgress(parseXml(archive.readMetadata(packagePath)), 0.1, 0.8);
  if (findElements('itemref').length === 0) {
    const message = `EPUB package "${packagePath}" is missing or has no spine`;
    throw new ImportError('damagedArchive', message);
  }
  const items = findElements('item');
  const itemById = new Map(items.map((item) => [item.attributes.id, item]));
  const getPath = (item: XmlElement | undefined): string | undefined =>
    item?.attributes.href && resolveHref(item.attributes.href, packagePath);

  const spinePaths = new Set<string>();
  const readSpine = forEachInSteps(findElements('itemref'), ({ attributes }) => {
    const item = itemById.get(attributes.idref);
    const path = getPath(item);
    if (path && /html|xml/.test(item?.attributes['media-type'] ?? 'html')) spinePaths.add(path);
  });
  yield* scaleProgress(readSpine, 0.8, 0.9);
  yield* scaleProgress(checkEncryption(archive, spinePaths), 0.9, 1);

  const coverMeta = findElements('meta').find(({ attributes }) => attributes.name === 'cover');
  const coverItem = items.find((item) => hasToken(item, 'properties', 'cover-image'));
  return {
    title: findElements('title')[0]?.text,
    author: findElements('creator')[0]?.text,
    spinePaths: [...spinePaths],
    navPath: getPath(items.find((item) => hasToken(item, 'properties', 'nav'))),
    ncxPath: getPath(items.find(({ attributes }) => attributes['media-type'] === NCX_MEDIA_TYPE)),
    coverPath: getPath(coverItem ?? itemById.get(coverMeta?.attributes.content)),
  };
}
