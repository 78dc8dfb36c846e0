import { File } from 'expo-file-system';
import type { SourceDocument } from '../../services/DocumentSource';
import { deleteIfTemporaryCopy } from './temporaryCopies';

export interface SystemFile {
  /** A `file` URI on iOS, and a `content` URI on Android. */
  uri: string;
  name: string;
  /** Absent when the file's provider does not report it. */
  size?: number | null;
}

export function createSourceDocument({ uri, name, size }: SystemFile): SourceDocument {
  return {
    fileName: name,
    sizeBytes: size ?? new File(uri).size,
    readBytes: async () => new File(uri).bytes(),
    deleteTemporaryCopy: () => deleteIfTemporaryCopy(uri),
  };
}
