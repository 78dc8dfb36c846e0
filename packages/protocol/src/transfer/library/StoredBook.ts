import { type FileStore, writeJsonFile } from '@reader/platform';
import { differenceBy, omit, pick } from 'es-toolkit';
import { type BookMessage, MAX_PART_CHAR_COUNT, type TextRange } from '../../messages';
import type { GroupPart } from '../groups/listParts';
import { mergeRanges, subtractRanges } from '../textRanges';
import type { WatchBook, WatchChapter } from '../WatchLibrary';
import { RangeIndex } from './RangeIndex';
import {
  type ChapterEntry,
  chapterEntrySchema,
  EMPTY_MANIFEST,
  INITIAL_POSITION,
  LIBRARY_DIRECTORY,
  type Manifest,
  manifestSchema,
  type PartEntry,
  partEntrySchema,
  type PayloadKey,
  positionFileSchema,
  readValidFile,
} from './storedFormats';

export const BOOKS_DIRECTORY = `${LIBRARY_DIRECTORY}/books`;

/** The files of one book on the watch. The caller runs one operation at a time. */
export class StoredBook {
  private readonly directory: string;
  private readonly manifestPath: string;
  private readonly positionPath: string;
  private readonly chapterIndex: RangeIndex<ChapterEntry>;
  private readonly partIndex: RangeIndex<PartEntry>;
  private manifest = EMPTY_MANIFEST;
  private position = INITIAL_POSITION;

  constructor(
    private readonly fileStore: FileStore,
    readonly id: string,
  ) {
    const directory = `${BOOKS_DIRECTORY}/${id}`;
    this.directory = directory;
    this.manifestPath = `${directory}/manifest.json`;
    this.positionPath = `${directory}/position.json`;
    this.chapterIndex = new RangeIndex(
      fileStore,
      `${directory}/chapters`,
      chapterEntrySchema.array(),
    );
    this.partIndex = new RangeIndex(fileStore, `${directory}/parts`, partEntrySchema.array());
  }

  get stateVersion(): number {
    return this.manifest.stateVersion;
  }

  get summary(): WatchBook {
    const { title, charCount, storedRanges } = this.manifest;
    const { readingOffset, positionUpdatedAt } = this.position;
    return { id: this.id, title, charCount, storedRanges, readingOffset, positionUpdatedAt };
  }

  /** Also deletes the files that an interrupted first part or deletion left without a manifest. */
  async loadFiles(): Promise<void> {
    const { fileStore } = this;
    const manifest = await readValidFile(fileStore, this.manifestPath, manifestSchema);
    if (!manifest && (await fileStore.readBytes(this.manifestPath)) === null) {
      await this.deleteFiles();
    }
    const position = await readValidFile(fileStore, this.positionPath, positionFileSchema);
    this.manifest = manifest ?? EMPTY_MANIFEST;
    this.position = position ?? INITIAL_POSITION;
  }

  async deleteFiles(): Promise<void> {
    await this.fileStore.deletePath(this.manifestPath);
    await this.fileStore.deletePath(this.directory);
  }

  async findChapters(range: TextRange): Promise<WatchChapter[]> {
    const entries = await this.chapterIndex.findEntries(this.manifest.chapters, range);
    return entries.map((entry) => omit(entry, ['revision']));
  }

  findParts(range: TextRange): Promise<PartEntry[]> {
    return this.partIndex.findEntries(this.manifest.parts, range);
  }

  readPayload(key: PayloadKey): Promise<Uint8Array | null> {
    return this.fileStore.readBytes(this.getPayloadPath(key));
  }

  writePayload(key: PayloadKey, payload: Uint8Array): Promise<void> {
    return this.fileStore.writeFile(this.getPayloadPath(key), payload);
  }

  /** Makes a part with a stored payload readable, then deletes the files that it replaces. */
  async commitPart(header: BookMessage, part: GroupPart, stateVersion: number): Promise<void> {
    const { revision } = header;
    const { startOffset, endOffset, hash } = part;
    const payload = { startOffset, endOffset, hash };
    const partEntry = { startOffset, endOffset, revision, payload };
    const chapterEntry = { ...omit(part.chapter, ['len', 'parts']), revision };
    const oldManifest = this.manifest;
    const overlappedParts = await this.findParts(part);

    const latestBook = revision >= oldManifest.revision ? header : oldManifest;
    await this.writeManifest({
      ...oldManifest,
      ...pick(latestBook, ['revision', 'title', 'charCount']),
      stateVersion,
      storedRanges: mergeRanges([...oldManifest.storedRanges, part]),
      chapters: await this.chapterIndex.addEntry(oldManifest.chapters, chapterEntry, stateVersion),
      parts: await this.partIndex.addEntry(oldManifest.parts, partEntry, stateVersion),
    });

    await this.chapterIndex.deleteReplacedPages(oldManifest.chapters, this.manifest.chapters);
    await this.partIndex.deleteReplacedPages(oldManifest.parts, this.manifest.parts);
    await this.deleteUnusedPayloads([...overlappedParts, partEntry], part);
  }

  /** Reports `range` as absent, so that the phone sends it again. */
  async removeStoredRange(range: TextRange, stateVersion: number): Promise<void> {
    const storedRanges = subtractRanges(this.manifest.storedRanges, [range]);
    await this.writeManifest({ ...this.manifest, stateVersion, storedRanges });
  }

  setPosition(readingOffset: number): void {
    const positionUpdatedAt = Math.floor(Date.now() / 1_000);
    this.position = { ...this.position, readingOffset, positionUpdatedAt };
  }

  writePosition(): Promise<void> {
    return writeJsonFile(this.fileStore, this.positionPath, this.position);
  }

  private async writeManifest(manifest: Manifest): Promise<void> {
    await writeJsonFile(this.fileStore, this.manifestPath, manifest);
    this.manifest = manifest;
  }

  /** Every entry that can share a payload with `candidates` is within one part of `range`. */
  private async deleteUnusedPayloads(candidates: PartEntry[], range: TextRange): Promise<void> {
    const usedParts = await this.findParts({
      startOffset: range.startOffset - MAX_PART_CHAR_COUNT,
      endOffset: range.endOffset + MAX_PART_CHAR_COUNT,
    });
    const getPath = ({ payload }: PartEntry): string => this.getPayloadPath(payload);
    for (const unusedPart of differenceBy(candidates, usedParts, getPath)) {
      await this.fileStore.deletePath(getPath(unusedPart));
    }
  }

  private getPayloadPath({ startOffset, endOffset, hash }: PayloadKey): string {
    return `${this.directory}/payloads/${startOffset}-${endOffset}-${hash}`;
  }
}
