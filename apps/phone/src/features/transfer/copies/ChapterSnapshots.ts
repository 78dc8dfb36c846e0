import { type FileStore, readJsonFile, writeJsonFile } from '@reader/platform';
import { countSchema, textRangeSchema, type WatchChapter } from '@reader/protocol';
import { difference } from 'es-toolkit';
import { z } from 'zod';

const SNAPSHOTS_DIRECTORY = 'transfers/chapter-lists';
const SNAPSHOT_VERSION = 1;

const snapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  chapters: z.array(
    textRangeSchema.extend({ id: z.string(), title: z.string(), index: countSchema }),
  ),
});

/** The chapter lists as they were at each Send, in files named by their `contentHash`. */
export class ChapterSnapshots {
  private readonly cachedLists = new Map<string, readonly WatchChapter[]>();

  constructor(private readonly fileStore: FileStore) {}

  async saveSnapshot(contentHash: string, chapters: readonly WatchChapter[]): Promise<void> {
    if (this.cachedLists.has(contentHash)) return;
    const file = { version: SNAPSHOT_VERSION, chapters };
    await writeJsonFile(this.fileStore, getSnapshotPath(contentHash), file);
    this.cachedLists.set(contentHash, chapters);
  }

  /** A deleted snapshot has no chapters. */
  async loadSnapshot(contentHash: string): Promise<readonly WatchChapter[]> {
    const cachedList = this.cachedLists.get(contentHash);
    if (cachedList) return cachedList;
    const file = await readJsonFile(this.fileStore, getSnapshotPath(contentHash), snapshotSchema);
    if (file) this.cachedLists.set(contentHash, file.chapters);
    return file?.chapters ?? [];
  }

  async deleteSnapshotsExcept(usedContentHashes: readonly string[]): Promise<void> {
    const contentHashes = await this.fileStore.listDirectory(SNAPSHOTS_DIRECTORY);
    for (const contentHash of difference(contentHashes, usedContentHashes)) {
      await this.fileStore.deletePath(getSnapshotPath(contentHash));
      this.cachedLists.delete(contentHash);
    }
  }
}

function getSnapshotPath(contentHash: string): string {
  return `${SNAPSHOTS_DIRECTORY}/${contentHash}`;
}
