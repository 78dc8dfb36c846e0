import { noop } from 'es-toolkit';
import { MemoryFileStore } from '../fakes/MemoryFileStore';

/** One process's view of a device's files. After `isTerminated` is set, no change completes. */
export class ProcessFileStore extends MemoryFileStore {
  isTerminated = false;

  /** `onChange` runs before each change and can terminate the process. */
  constructor(
    files: Map<string, Uint8Array>,
    private readonly onChange: () => void,
  ) {
    super(files);
  }

  override async writeFile(path: string, content: Uint8Array | string) {
    await this.runChange(() => super.writeFile(path, content));
  }

  override async deletePath(path: string) {
    await this.runChange(() => super.deletePath(path));
  }

  private runChange(change: () => Promise<void>) {
    if (!this.isTerminated) this.onChange();
    return this.isTerminated ? new Promise<void>(noop) : change();
  }
}
