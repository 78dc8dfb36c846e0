import { MemoryFileStore } from './MemoryFileStore';

/** Acts as a terminated process: after `allowedWriteCount` writes, it stores nothing more. */
export class InterruptibleFileStore extends MemoryFileStore {
  allowedWriteCount = Infinity;
  wasInterrupted = false;

  override async writeFile(path: string, content: Uint8Array | string) {
    this.countWrite();
    await super.writeFile(path, content);
  }

  override async deletePath(path: string) {
    this.countWrite();
    await super.deletePath(path);
  }

  private countWrite() {
    if (this.allowedWriteCount === 0) {
      this.wasInterrupted = true;
      throw new Error('The process was terminated');
    }
    this.allowedWriteCount--;
  }
}
