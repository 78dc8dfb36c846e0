import { noop } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';

/** The operations of the socket or GATT connection behind a `ByteStream`. */
export interface StreamDriver {
  /** Maximum length of the `bytes` of one write. */
  maxWriteBytes: number;
  /** Resolves when the connection can take the next write. */
  writeBytes(bytes: Uint8Array): Promise<unknown>;
  /** Called once, also when the peer has closed the connection. No write follows it. */
  closeConnection(): void;
}

/** An open, ordered, unauthenticated connection. Its owner reports data and closure to it. */
export class ByteStream {
  readonly maxWriteBytes: number;
  private readonly events = new EventEmitter<{ data: [Uint8Array]; close: [] }>();
  private closeError: Error | null = null;
  private rejectPendingWrite: (error: Error) => void = noop;

  constructor(private readonly driver: StreamDriver) {
    this.maxWriteBytes = driver.maxWriteBytes;
  }

  get isClosed(): boolean {
    return this.closeError !== null;
  }

  /** Rejects when the stream closes first. Calls must not overlap. */
  async writeBytes(bytes: Uint8Array): Promise<void> {
    this.assertOpen();
    await new Promise((resolve, reject) => {
      this.rejectPendingWrite = reject;
      this.driver.writeBytes(bytes).then(resolve, reject);
    });
  }

  receiveBytes(bytes: Uint8Array): void {
    if (!this.isClosed) this.events.emit('data', bytes);
  }

  addDataListener(listener: (bytes: Uint8Array) => void): void {
    this.events.on('data', listener);
  }

  addCloseListener(listener: () => void): void {
    this.events.on('close', listener);
  }

  assertOpen(): void {
    if (this.closeError) throw this.closeError;
  }

  closeStream(cause?: unknown): void {
    if (this.isClosed) return;
    this.closeError = new Error('The stream is closed', { cause });
    this.rejectPendingWrite(this.closeError);
    this.driver.closeConnection();
    this.events.emit('close');
  }
}
