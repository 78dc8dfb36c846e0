import { ByteStream } from '@reader/protocol';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchConditions } from '../conditions';

const RETRANSMISSION_DELAY_MS = 200;

/** Two connected streams. Like TCP and GATT they are reliable, so a lost packet only arrives late. */
export class FakeConnection {
  readonly phoneStream: ByteStream;
  readonly watchStream: ByteStream;
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();

  constructor(
    private readonly conditions: StoreApi<WatchConditions>,
    maxWriteBytes: number,
  ) {
    this.phoneStream = this.createStream(maxWriteBytes, () => this.watchStream);
    this.watchStream = this.createStream(maxWriteBytes, () => this.phoneStream);
  }

  /** Closes both streams and discards the packets in transit. */
  breakConnection() {
    this.phoneStream.closeStream();
    this.watchStream.closeStream();
  }

  private createStream(maxWriteBytes: number, getPeer: () => ByteStream) {
    const transmitPacket = this.createTransmitter();
    return new ByteStream({
      maxWriteBytes,
      writeBytes: async (bytes) => {
        if (bytes.length > maxWriteBytes) {
          throw new RangeError(`A write takes at most ${maxWriteBytes} bytes, got ${bytes.length}`);
        }
        const packet = bytes.slice();
        transmitPacket(packet.length, () => getPeer().receiveBytes(packet));
      },
      closeConnection: () => {
        if (getPeer().isClosed) for (const timer of this.timers) clearTimeout(timer);
        else transmitPacket(0, () => getPeer().closeStream());
      },
    });
  }

  /** Returns a function that runs each `onArrival` in order, after the modelled transit time. */
  private createTransmitter() {
    const pendingArrivals: (() => void)[] = [];
    let idleTime = 0;
    let arrivalTime = 0;
    return (byteCount: number, onArrival: () => void) => {
      const { latencyMs, bytesPerSecond, lossRate } = this.conditions.getState();
      if (lossRate >= 1) return;
      let transitMs = latencyMs;
      while (Math.random() < lossRate) transitMs += RETRANSMISSION_DELAY_MS;
      idleTime = Math.max(idleTime, Date.now()) + (byteCount / bytesPerSecond) * 1_000;
      arrivalTime = Math.max(arrivalTime, idleTime + transitMs);

      pendingArrivals.push(onArrival);
      const timer = setTimeout(() => {
        this.timers.delete(timer);
        pendingArrivals.shift()?.();
      }, arrivalTime - Date.now());
      this.timers.add(timer);
    };
  }
}
