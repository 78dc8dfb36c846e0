import { Directory, File, Paths } from 'expo-file-system';

// iOS puts a file that another app hands over in Documents/Inbox, and expo-document-picker puts a
// picked one in Caches/DocumentPicker. Android grants access to the original instead.
const TEMPORARY_COPY_PATTERN = /^file:.*\/(?:Documents\/Inbox|Caches\/DocumentPicker)\/[^/]+$/;

function deleteEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The next `deleteAllTemporaryCopies` tries again.
  }
}

/** Does nothing when `uri` is the user's own file. */
export function deleteIfTemporaryCopy(uri: string): void {
  if (TEMPORARY_COPY_PATTERN.test(uri)) deleteEntry(new File(uri));
}

/** Deletes what an interrupted import left. No import may be running. */
export function deleteAllTemporaryCopies(): void {
  deleteEntry(new Directory(Paths.document, 'Inbox'));
  deleteEntry(new Directory(Paths.cache, 'DocumentPicker'));
}
