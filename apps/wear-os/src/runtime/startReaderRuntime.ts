import type { ReadableStore, Unsubscribe } from '@reader/platform';
import type { WatchLibraryState, WatchReceiver } from '@reader/protocol';
import { debounce, throttle } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { PhoneConnection } from '../connection/PhoneConnection';
import type { ReaderServices } from '../services/ReaderServices';
import type { ReaderStore } from '../storage/ReaderStore';
import { createWakeLock } from './createWakeLock';
import { followIncomingTransfer } from './followIncomingTransfer';
import { Navigator } from './Navigator';

const TOAST_DURATION_MS = 1_800;
/** On a full disk every page turn fails to save, and the message would always cover the page. */
const SAVE_ERROR_INTERVAL_MS = 60_000;

type ToastMessage = 'bookmarkAdded' | 'bookmarkRemoved' | 'saveFailed' | 'actionFailed';

export interface RuntimeOptions {
  services: ReaderServices;
  store: ReaderStore;
  receiver: WatchReceiver;
  /** Null when the receiver's link needs no pairing inside the app. */
  connection: PhoneConnection | null;
}

/** The state that the screens of one running reader share. */
export interface ReaderRuntime extends RuntimeOptions {
  navigator: Navigator;
  toast: ReadableStore<ToastMessage | null>;
  showToast: (message: ToastMessage) => void;
  reportSaveError: () => void;
  acquireWakeLock: () => Unsubscribe;
  stopRuntime: () => void;
}

export function startReaderRuntime(options: RuntimeOptions): ReaderRuntime {
  const { services, store, receiver } = options;
  const navigator = new Navigator();
  const toast = createStore<ToastMessage | null>(() => null);
  const hideToast = debounce(() => toast.setState(null), TOAST_DURATION_MS);
  const reportSaveError = throttle(() => showToast('saveFailed'), SAVE_ERROR_INTERVAL_MS, {
    edges: ['leading'],
  });

  function showToast(message: ToastMessage): void {
    toast.setState(message);
    hideToast();
  }

  function applyPushedPrefs({ pushedPrefs }: WatchLibraryState): void {
    if (pushedPrefs) store.applyPushedPrefs(pushedPrefs);
  }

  function reportOpenBook(): void {
    const { openBookId } = store.state.getState();
    if (openBookId) receiver.reportBookState(openBookId);
  }

  function recordOpenBook(): void {
    const openBookId = navigator.getOpenBookId();
    if (openBookId === store.state.getState().openBookId) return;
    reportOpenBook();
    store.updateState({ openBookId });
  }

  /** A book leaves the library when its only stored part turns out to be damaged. */
  function closeMissingBook(): void {
    const openBookId = navigator.getOpenBookId();
    if (openBookId && !receiver.library.findBook(openBookId)) navigator.resetStack();
  }

  const lastBookId = store.state.getState().openBookId;
  if (lastBookId && receiver.library.findBook(lastBookId)) navigator.openBook(lastBookId);
  applyPushedPrefs(receiver.library.state.getState());

  const cleanups = [
    followIncomingTransfer(receiver, navigator),
    store.state.subscribe(() => void store.saveState().catch(reportSaveError)),
    receiver.library.state.subscribe(applyPushedPrefs),
    receiver.library.state.subscribe(closeMissingBook),
    navigator.state.subscribe(recordOpenBook),
    services.lifecycle.subscribe(({ isForeground }) => {
      if (!isForeground) reportOpenBook();
    }),
    hideToast.cancel,
    reportSaveError.cancel,
  ];

  return {
    ...options,
    navigator,
    toast,
    showToast,
    reportSaveError,
    acquireWakeLock: createWakeLock(services),
    stopRuntime() {
      for (const cleanUp of cleanups) cleanUp();
    },
  };
}
