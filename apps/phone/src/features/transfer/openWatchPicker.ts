import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';

export interface SendSelection {
  bookId: string;
  /** In book order. */
  chapterIds: readonly string[];
  /** The watch to preselect. */
  watchId?: string;
}

/** Hands the selection to the Watch Picker: 2,000 chapter ids do not fit into a route's URL. */
export const sendSelectionStore = createStore<{ selection?: SendSelection }>(() => ({}));

export function openWatchPicker(selection: SendSelection): void {
  sendSelectionStore.setState({ selection });
  router.navigate(`/books/${selection.bookId}/send`);
}
