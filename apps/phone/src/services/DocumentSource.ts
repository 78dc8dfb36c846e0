import type { Unsubscribe } from '@reader/platform';

/** A file that the user picked, opened or shared. */
export interface SourceDocument {
  fileName: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Present when the system copied the file for this app. It never throws. */
  deleteTemporaryCopy?: () => void;
}

export interface DocumentSource {
  /** Opens the system file picker. Resolves with no documents when the user cancels. */
  pickDocuments(): Promise<SourceDocument[]>;
  /** Reports files that another app opens or shares, including those that launched this app. */
  addIncomingListener(listener: (documents: SourceDocument[]) => void): Unsubscribe;
}
