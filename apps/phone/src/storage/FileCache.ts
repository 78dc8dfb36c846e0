/** Enough for a transfer to each family and for the open screen. */
const MAX_FILE_COUNT = 4;

/** The parsed content of the most recently used immutable files. */
export class FileCache<Content> {
  private entries: { path: string; content: Content }[] = [];

  constructor(private readonly readContent: (path: string) => Promise<Content>) {}

  async loadContent(path: string): Promise<Content> {
    const cachedEntry = this.entries.find((entry) => entry.path === path);
    const content = cachedEntry ? cachedEntry.content : await this.readContent(path);
    this.setContent(path, content);
    return content;
  }

  setContent(path: string, content: Content): void {
    const otherEntries = this.entries.filter((entry) => entry.path !== path);
    this.entries = [{ path, content }, ...otherEntries].slice(0, MAX_FILE_COUNT);
  }
}
