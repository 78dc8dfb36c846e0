import type { AppLifecycle } from '@reader/common/src/services/AppLifecycle';
import type { Haptics } from '@reader/common/src/services/Haptics';
import type { FileStore, Unsubscribe } from '@reader/platform';
import type { WatchScreen } from '@reader/protocol';

export interface WatchInput {
  /**
   * `detentCount` is positive for forward rotation. One click of a bezel or crown is 1, and a
   * smooth crown reports fractions.
   */
  addRotaryListener(listener: (detentCount: number) => void): Unsubscribe;
  /** The system's back action. The listener returns false to let the system close the app. */
  addBackListener(listener: () => boolean): Unsubscribe;
}

/** What the reader's screens need from the watch. */
export interface ReaderServices {
  fileStore: FileStore;
  screen: WatchScreen;
  /** BCP 47 tag of the wearer's preferred language. */
  locale: string;
  uses24HourClock: boolean;
  input: WatchInput;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  setKeepAwake(isEnabled: boolean): void;
  exitApp(): void;
}
