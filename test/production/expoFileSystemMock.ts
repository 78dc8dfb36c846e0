import { sumBy, uniq } from 'es-toolkit';

/** The state of the mocked `expo-file-system`. */
export const disk = {
  files: new Map<string, Uint8Array | string>(),
  capacityBytes: 1_000_000_000,
  /** Each change to the disk is one step. At 0, the process counts as terminated. */
  allowedStepCount: Infinity,
};

function countStep() {
  if (disk.allowedStepCount === 0) throw new Error('The process was terminated');
  disk.allowedStepCount--;
}

class Entry {
  readonly uri: string;
  readonly name: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (segment instanceof Entry ? segment.uri : segment))
      .join('/');
    this.name = this.uri.replace(/.*\//, '');
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return this.bytesSync()?.length ?? 0;
  }

  create() {
    this.write('');
  }

  write(content: Uint8Array | string) {
    countStep();
    if (content.length > Paths.availableDiskSpace) throw new Error('No space left on device');
    disk.files.set(this.uri, content);
  }

  textSync() {
    const content = disk.files.get(this.uri);
    return typeof content === 'string' ? content : new TextDecoder().decode(content);
  }

  bytesSync() {
    const content = disk.files.get(this.uri);
    return typeof content === 'string' ? new TextEncoder().encode(content) : content;
  }

  async bytes() {
    return this.bytesSync();
  }

  delete() {
    countStep();
    disk.files.delete(this.uri);
  }

  /** Like the real method, it overwrites in two steps: a deletion and a rename. */
  moveSync(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    if (destination.exists) destination.delete();
    countStep();
    disk.files.set(destination.uri, disk.files.get(this.uri) ?? '');
    disk.files.delete(this.uri);
  }
}

export class Directory extends Entry {
  get exists() {
    return this.findRelativePaths().length > 0;
  }

  list() {
    const names = uniq(this.findRelativePaths().map((path) => path.replace(/\/.*/, '')));
    return names.map((name) => new Entry(this, name));
  }

  delete() {
    for (const path of this.findRelativePaths()) new File(this, path).delete();
  }

  private findRelativePaths() {
    const prefix = `${this.uri}/`;
    const uris = [...disk.files.keys()].filter((uri) => uri.startsWith(prefix));
    return uris.map((uri) => uri.slice(prefix.length));
  }
}

export const Paths = {
  document: 'file:///app/Documents',
  cache: 'file:///app/Library/Caches',
  get availableDiskSpace() {
    return disk.capacityBytes - sumBy([...disk.files.values()], (content) => content.length);
  },
};
