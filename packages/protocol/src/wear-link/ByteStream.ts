import type { Unsubscribe } from '@reader/platform';

/** An open, ordered, unauthenticated connection: a TCP socket or a pair of GATT characteristics. */
export interface ByteStream {
  /** Maximum length of the `bytes` of one `writeBytes` call. */
  readonly maxWriteBytes: number;
  /** Resolves when the stream can take the next write. Calls must not overlap. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  addDataListener(listener: (bytes: Uint8Array) => void): Unsubscribe;
  addCloseListener(listener: () => void): Unsubscribe;
  closeStream(): void;
}
