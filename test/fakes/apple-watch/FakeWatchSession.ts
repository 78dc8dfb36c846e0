import type {
  ActiveWatch,
  FileProgress,
  FileResult,
  InboxEntry,
  WatchSession,
  WatchSessionListener,
} from '@reader/phone/src/services/WatchSession';
import { noop } from 'es-toolkit';

export const APPLE_WATCH_DEVICE_ID = 'apple-watch';

export interface QueuedFile extends FileProgress {
  deviceId: string;
  path: string;
}

/** The iPhone's system side of WatchConnectivity. Nothing moves until its owner moves it. */
export class FakeWatchSession implements WatchSession {
  isPaired = true;
  watch: ActiveWatch = {
    deviceId: APPLE_WATCH_DEVICE_ID,
    isReaderInstalled: true,
    isReachable: true,
    applicationContext: '',
  };
  private files: QueuedFile[] = [];
  private inbox: InboxEntry[] = [];
  private entryCount = 0;
  private readonly listeners = new Set<WatchSessionListener>();

  constructor(private readonly onFileEnqueued: () => void = noop) {}

  async getActiveWatch() {
    return this.isPaired ? this.watch : null;
  }

  async transferFile(deviceId: string, path: string) {
    if (!this.isPaired || deviceId !== this.watch.deviceId) {
      throw new Error(`deviceId "${deviceId}" is not the active watch`);
    }
    this.files.push({ deviceId, path, fileName: path.replace(/.*\//, ''), fraction: 0 });
    this.onFileEnqueued();
  }

  async getOutstandingFiles() {
    return this.getQueuedFiles().map(({ fileName, fraction }) => ({ fileName, fraction }));
  }

  async cancelFile(fileName: string) {
    const file = this.getQueuedFiles().find((queuedFile) => queuedFile.fileName === fileName);
    if (file) this.finishFile(file, 'failed');
  }

  async readInbox() {
    return [...this.inbox];
  }

  async deleteInboxEntry(entryId: string) {
    this.inbox = this.inbox.filter((entry) => entry.entryId !== entryId);
  }

  addListener(listener: WatchSessionListener) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  getQueuedFiles() {
    return this.files.filter(({ deviceId }) => deviceId === this.watch.deviceId);
  }

  updateWatch(changes: Partial<ActiveWatch>) {
    this.watch = { ...this.watch, ...changes };
    for (const listener of this.listeners) listener.onWatchChange?.();
  }

  reportProgress(file: QueuedFile, fraction: number) {
    file.fraction = fraction;
    for (const listener of this.listeners) listener.onFileProgress?.(file);
  }

  finishFile(file: QueuedFile, outcome: FileResult['outcome'] = 'delivered') {
    this.files = this.files.filter((queuedFile) => queuedFile !== file);
    const result = { fileName: file.fileName, outcome };
    for (const listener of this.listeners) listener.onFileFinish?.(result);
  }

  receiveReply(jsonLines: string) {
    const entryId = String(this.entryCount++);
    this.inbox.push({ entryId, deviceId: this.watch.deviceId, jsonLines });
    for (const listener of this.listeners) listener.onInboxChange?.();
  }
}
