import type { Unsubscribe } from '@reader/platform';

/** The one paired Apple Watch that the iPhone currently addresses. */
export interface ActiveWatch {
  /** Differs between watches, and changes when the reader is removed from the watch. */
  deviceId: string;
  isReaderInstalled: boolean;
  /** True only while the watch is in range and shows the reader. Files also move without it. */
  isReachable: boolean;
  /** The JSON lines that the reader published last; empty until its first launch. */
  applicationContext: string;
}

/** JSON lines from a watch, kept on disk until `deleteInboxEntry`. */
export interface InboxEntry {
  entryId: string;
  deviceId: string;
  jsonLines: string;
}

export interface FileProgress {
  fileName: string;
  /** Transferred fraction in [0, 1]. */
  fraction: number;
}

export interface FileResult {
  fileName: string;
  outcome: 'delivered' | 'storageFull' | 'readerMissing' | 'fileUnreadable' | 'failed';
}

export interface WatchSessionListener {
  onWatchChange?(): void;
  onInboxChange?(): void;
  onFileProgress?(progress: FileProgress): void;
  onFileFinish?(result: FileResult): void;
}

/** The iPhone's end of WatchConnectivity. A `fileName` is the last component of a file's path. */
export interface WatchSession {
  /** Waits for the activation of the session. Resolves with null when no watch is paired. */
  getActiveWatch(): Promise<ActiveWatch | null>;
  /**
   * Adds the `FileStore` file at `path` to the system's queue, which outlives the app's process.
   * The file must exist until it finishes. Rejects when `deviceId` is not the active watch.
   */
  transferFile(deviceId: string, path: string): Promise<void>;
  /** Lists the system's queue for the active watch. */
  getOutstandingFiles(): Promise<FileProgress[]>;
  cancelFile(fileName: string): Promise<void>;
  /** Returns the entries oldest first, including those that arrived while no JavaScript ran. */
  readInbox(): Promise<InboxEntry[]>;
  deleteInboxEntry(entryId: string): Promise<void>;
  addListener(listener: WatchSessionListener): Unsubscribe;
}
