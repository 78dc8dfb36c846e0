import { getBOMEncoding, isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { decodeText } from '../encoding/decodeText';
import { ImportError } from '../ImportError';
import type { Task } from '../Task';
import { extractFiles } from './extractFiles';

const MEDIA_NAME = /\.(?:jpe?g|png|gif|webp|[ot]tf|woff2?|mp[34]|m4a|ogg|webm|smil|css|js)$/i;

/** fflate reads a UTF-8 name as Latin-1 if the archive omits its UTF-8 flag. */
function listEntryNames(path: string): string[] {
  return [path, isomorphicDecode(utf8fromStringLoose(path))];
}

/** The files of an EPUB, whose text is UTF-8 or UTF-16 by specification. */
export class EpubArchive {
  private constructor(
    private readonly zipBytes: Uint8Array,
    private readonly documentByName: Map<string, Uint8Array>,
  ) {}

  static *open(zipBytes: Uint8Array): Task<EpubArchive> {
    const documentByName = yield* extractFiles(zipBytes, (name) => !MEDIA_NAME.test(name));
    return new EpubArchive(zipBytes, documentByName);
  }

  /** For metadata files, which are small. A missing file reads as empty. */
  readMetadata(path: string): string {
    return legacyHookDecode(this.findDocument(path) ?? new Uint8Array());
  }

  *readContentDocument(path: string): Task<string> {
    const bytes = this.findDocument(path);
    if (!bytes) throw new ImportError('damagedArchive', `EPUB has no file "${path}"`);
    const chunks = yield* decodeText(bytes, getBOMEncoding(bytes) ?? 'utf-8');
    return chunks.join('');
  }

  *readImage(path: string): Task<Uint8Array | undefined> {
    const names = listEntryNames(path);
    const [bytes] = (yield* extractFiles(this.zipBytes, (name) => names.includes(name))).values();
    return bytes;
  }

  private findDocument(path: string): Uint8Array | undefined {
    return listEntryNames(path)
      .map((name) => this.documentByName.get(name))
      .find(Boolean);
  }
}
