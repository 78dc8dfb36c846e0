import type { Unsubscribe } from '@reader/platform';
import { type NativeModule, requireNativeModule } from 'expo';
import { File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { SystemFile } from './createSourceDocument';

type FilesListener = (files: SystemFile[]) => void;

/** modules/document-intents */
declare class DocumentIntentsModule extends NativeModule<{ onNewIntent: () => void }> {
  /** Returns each file of the launch intent and of later intents once. */
  takeFiles(): Promise<SystemFile[]>;
}

export function addAndroidFilesListener(listener: FilesListener): Unsubscribe {
  const documentIntents = requireNativeModule<DocumentIntentsModule>('DocumentIntents');

  async function reportFiles(): Promise<void> {
    const files = await documentIntents.takeFiles();
    if (files.length > 0) listener(files);
  }

  const subscription = documentIntents.addListener('onNewIntent', () => void reportFiles());
  void reportFiles();
  return () => subscription.remove();
}

/** For a declared document type, the share sheet copies the file and opens its URL in this app. */
export function addIosFilesListener(listener: FilesListener): Unsubscribe {
  function reportUrl(url: string | null): void {
    if (!url?.startsWith('file:')) return;
    // `getLinkingURL` returns the latest URL until it is cleared.
    clearInitialURL();
    listener([new File(url)]);
  }

  const subscription = addEventListener('url', ({ url }) => reportUrl(url));
  reportUrl(getLinkingURL());
  return () => subscription.remove();
}
