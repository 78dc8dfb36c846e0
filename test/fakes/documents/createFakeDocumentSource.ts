import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { DocumentSource, SourceDocument } from '@reader/phone/src/services/DocumentSource';

export function createDocument(fileName: string, content: string | Uint8Array): SourceDocument {
  const bytes = typeof content === 'string' ? utf8fromString(content) : content;
  return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFakeDocumentSource() {
  const listeners = new Set<(documents: SourceDocument[]) => void>();
  let pickerResult: SourceDocument[] = [];

  const documentSource: DocumentSource = {
    pickDocuments: async () => pickerResult,
    addIncomingListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...documentSource,
    /** Sets what the user chooses in the file picker. */
    setPickerResult(documents: SourceDocument[]) {
      pickerResult = documents;
    },
    /** Acts as another app that opens or shares `documents` with this one. */
    shareDocuments(documents: SourceDocument[]) {
      for (const listener of listeners) listener(documents);
    },
  };
}
