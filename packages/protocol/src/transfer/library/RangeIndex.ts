import { type FileStore, writeJsonFile } from '@reader/platform';
import { chunk, difference, sortBy } from 'es-toolkit';
import type { ZodType } from 'zod';
import type { TextRange } from '../../messages';
import { findOverlappingRanges, overlayRanges, subtractRanges } from '../textRanges';
import { type IndexEntry, type IndexPage, readValidFile } from './storedFormats';

const MAX_RECENT_ENTRY_COUNT = 16;
const MAX_PAGE_ENTRY_COUNT = 64;

/** The part of an index that is stored in the book's manifest. */
interface IndexRoot<Entry> {
  pages: IndexPage[];
  /** The entries that are not in a page yet. They replace the page entries that they overlap. */
  recentEntries: Entry[];
}

/**
 * Maps book offsets to entries. The entries are kept in small immutable page files, so the cost
 * of a lookup or an insertion does not depend on the size of the book, and the previous root
 * stays valid until the caller has stored the new one.
 */
export class RangeIndex<Entry extends IndexEntry> {
  private readonly cachedPages = new Map<string, Entry[]>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly directory: string,
    private readonly pageSchema: ZodType<Entry[]>,
  ) {}

  async findEntries(root: IndexRoot<Entry>, range: TextRange): Promise<Entry[]> {
    const pageEntries = await this.readPages(findOverlappingRanges(root.pages, range));
    const entries = overlayRanges(findOverlappingRanges(pageEntries, range), root.recentEntries);
    return findOverlappingRanges(entries, range);
  }

  /** Returns the new root. `stateVersion` makes the names of new page files unique. */
  async addEntry(
    root: IndexRoot<Entry>,
    entry: Entry,
    stateVersion: number,
  ): Promise<IndexRoot<Entry>> {
    const oldEntries = await this.findEntries(root, entry);
    const laterEntries = oldEntries.filter(({ revision }) => revision > entry.revision);
    const recentEntries = overlayRanges(root.recentEntries, subtractRanges([entry], laterEntries));
    const newRoot = { pages: root.pages, recentEntries };
    if (recentEntries.length < MAX_RECENT_ENTRY_COUNT) return newRoot;
    return this.moveRecentEntriesToPages(newRoot, stateVersion);
  }

  /** Call it after `newRoot` is durable. */
  async deleteReplacedPages(oldRoot: IndexRoot<Entry>, newRoot: IndexRoot<Entry>): Promise<void> {
    for (const { fileName } of difference(oldRoot.pages, newRoot.pages)) {
      this.cachedPages.delete(fileName);
      await this.fileStore.deletePath(`${this.directory}/${fileName}`);
    }
  }

  private async moveRecentEntriesToPages(
    root: IndexRoot<Entry>,
    stateVersion: number,
  ): Promise<IndexRoot<Entry>> {
    // The preceding offset includes the page before appended entries, so that page fills up.
    const replacedPages = findOverlappingRanges(root.pages, {
      startOffset: getBounds(root.recentEntries).startOffset - 1,
      endOffset: getBounds(root.recentEntries).endOffset,
    });
    const entries = overlayRanges(await this.readPages(replacedPages), root.recentEntries);
    const pages = difference(root.pages, replacedPages);
    for (const [index, pageEntries] of chunk(entries, MAX_PAGE_ENTRY_COUNT).entries()) {
      const fileName = `${stateVersion}-${index}.json`;
      await writeJsonFile(this.fileStore, `${this.directory}/${fileName}`, pageEntries);
      this.cachedPages.set(fileName, pageEntries);
      pages.push({ ...getBounds(pageEntries), fileName });
    }
    return { pages: sortBy(pages, ['startOffset']), recentEntries: [] };
  }

  private async readPages(pages: readonly IndexPage[]): Promise<Entry[]> {
    for (const { fileName } of pages) {
      if (this.cachedPages.has(fileName)) continue;
      const path = `${this.directory}/${fileName}`;
      const entries = await readValidFile(this.fileStore, path, this.pageSchema);
      this.cachedPages.set(fileName, entries ?? []);
    }
    return pages.flatMap(({ fileName }) => this.cachedPages.get(fileName) ?? []);
  }
}

function getBounds(ranges: readonly TextRange[]): TextRange {
  return { startOffset: ranges[0]?.startOffset ?? 0, endOffset: ranges.at(-1)?.endOffset ?? 0 };
}
