import type { FileStore } from '@reader/platform';
import type { PartHeader } from '../../messages';
import { LIBRARY_DIRECTORY } from '../library/storedFormats';

const PARTIAL_DIRECTORY = `${LIBRARY_DIRECTORY}/partial`;

/** Keeps the received bytes of at most one incomplete part, in a file named by the part's hash. */
export class PartialPayloadStore {
  private lastWrittenHash: string | null = null;

  constructor(private readonly fileStore: FileStore) {}

  async readBytes({ hash, len }: PartHeader): Promise<Uint8Array> {
    const bytes = await this.fileStore.readBytes(`${PARTIAL_DIRECTORY}/${hash}`);
    return bytes && bytes.length < len ? bytes : new Uint8Array();
  }

  async writeBytes({ hash }: PartHeader, bytes: Uint8Array): Promise<void> {
    if (hash !== this.lastWrittenHash) await this.fileStore.deletePath(PARTIAL_DIRECTORY);
    this.lastWrittenHash = hash;
    await this.fileStore.writeFile(`${PARTIAL_DIRECTORY}/${hash}`, bytes);
  }

  deleteBytes({ hash }: PartHeader): Promise<void> {
    return this.fileStore.deletePath(`${PARTIAL_DIRECTORY}/${hash}`);
  }
}
