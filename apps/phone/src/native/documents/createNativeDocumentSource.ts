import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { DocumentSource, SourceDocument } from '../../services/DocumentSource';
import { BOOK_MIME_TYPES } from './bookMimeTypes';
import { createSourceDocument, type SystemFile } from './createSourceDocument';
import { addAndroidFilesListener, addIosFilesListener } from './incomingFiles';
import { deleteAllTemporaryCopies } from './temporaryCopies';

/** Some Android providers give Markdown files this type. */
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

export function createNativeDocumentSource(): DocumentSource {
  const isIos = Platform.OS === 'ios';
  const addFilesListener = isIos ? addIosFilesListener : addAndroidFilesListener;
  let hasDeliveredFiles = false;

  function createDocuments(files: readonly SystemFile[]): SourceDocument[] {
    hasDeliveredFiles = true;
    return files.map(createSourceDocument);
  }

  return {
    async pickDocuments() {
      // At launch this could delete the copy that the system is about to announce.
      if (!hasDeliveredFiles) deleteAllTemporaryCopies();
      const { assets } = await getDocumentAsync({
        type: isIos ? BOOK_MIME_TYPES : [...BOOK_MIME_TYPES, UNKNOWN_MIME_TYPE],
        multiple: true,
        // iOS can purge its own copy before a retry. Android would copy on the main thread, and
        // before the size check.
        copyToCacheDirectory: isIos,
      });
      return createDocuments(assets ?? []);
    },
    addIncomingListener: (listener) =>
      addFilesListener((files) => listener(createDocuments(files))),
  };
}
