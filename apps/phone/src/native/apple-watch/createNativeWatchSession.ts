import { nativeFileStore } from '@reader/common/src/native/nativeFileStore';
import { type NativeModule, requireNativeModule } from 'expo';
import type {
  ActiveWatch,
  FileProgress,
  InboxEntry,
  WatchSession,
  WatchSessionListener,
} from '../../services/WatchSession';

/** Defined in modules/watch-session/ios/WatchSessionModule.swift. */
declare class WatchSessionModule extends NativeModule<Required<WatchSessionListener>> {
  activateSession(): Promise<void>;
  getActiveWatch(): Promise<ActiveWatch | null>;
  transferFile(deviceId: string, uri: string): Promise<void>;
  getOutstandingFiles(): Promise<FileProgress[]>;
  cancelFile(fileName: string): Promise<void>;
  readInbox(): Promise<InboxEntry[]>;
  deleteInboxEntry(entryId: string): Promise<void>;
}

/** Throws on Android, where the module does not exist. */
export function createNativeWatchSession(): WatchSession {
  const nativeModule = requireNativeModule<WatchSessionModule>('WatchSession');
  return {
    async getActiveWatch() {
      await nativeModule.activateSession();
      return nativeModule.getActiveWatch();
    },
    async transferFile(deviceId, path) {
      await nativeModule.transferFile(deviceId, await nativeFileStore.getFileUri(path));
    },
    getOutstandingFiles: () => nativeModule.getOutstandingFiles(),
    cancelFile: (fileName) => nativeModule.cancelFile(fileName),
    readInbox: () => nativeModule.readInbox(),
    deleteInboxEntry: (entryId) => nativeModule.deleteInboxEntry(entryId),
    addListener(listener) {
      const subscriptions = [
        nativeModule.addListener('onWatchChange', () => listener.onWatchChange?.()),
        nativeModule.addListener('onInboxChange', () => listener.onInboxChange?.()),
        nativeModule.addListener('onFileProgress', (event) => listener.onFileProgress?.(event)),
        nativeModule.addListener('onFileFinish', (event) => listener.onFileFinish?.(event)),
      ];
      return () => {
        for (const subscription of subscriptions) subscription.remove();
      };
    },
  };
}
