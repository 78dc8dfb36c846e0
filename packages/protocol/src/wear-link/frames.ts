import { createView } from '@noble/hashes/utils.js';

const LENGTH_PREFIX_BYTES = 4;
/** The largest message is the `bookState` of a book with thousands of separate ranges. */
const MAX_FRAME_BYTES = 131_072;

/** Prefixes `body` with its length as a big-endian 32-bit integer. */
export function encodeFrame(body: Uint8Array): Uint8Array {
  const frame = new Uint8Array(LENGTH_PREFIX_BYTES + body.length);
  createView(frame).setUint32(0, body.length);
  frame.set(body, LENGTH_PREFIX_BYTES);
  return frame;
}

/** Reassembles frames from a stream that splits and joins them at arbitrary offsets. */
export class FrameDecoder {
  private readonly prefix = new Uint8Array(LENGTH_PREFIX_BYTES);
  /** The buffer being filled: `prefix`, or the body whose length it gave. */
  private buffer = this.prefix;
  private filledByteCount = 0;

  /** Returns the bodies that `bytes` completes. Throws on an invalid length prefix. */
  decodeBytes(bytes: Uint8Array): Uint8Array[] {
    const bodies: Uint8Array[] = [];
    let offset = 0;
    while (offset < bytes.length) {
      const missingByteCount = this.buffer.length - this.filledByteCount;
      const slice = bytes.subarray(offset, offset + missingByteCount);
      this.buffer.set(slice, this.filledByteCount);
      this.filledByteCount += slice.length;
      offset += slice.length;
      if (slice.length < missingByteCount) break;

      this.filledByteCount = 0;
      if (this.buffer === this.prefix) {
        this.buffer = new Uint8Array(this.readBodyLength());
      } else {
        bodies.push(this.buffer);
        this.buffer = this.prefix;
      }
    }
    return bodies;
  }

  private readBodyLength(): number {
    const length = createView(this.prefix).getUint32(0);
    if (length === 0 || length > MAX_FRAME_BYTES) {
      throw new RangeError(`Frame length must be in [1, ${MAX_FRAME_BYTES}], got ${length}`);
    }
    return length;
  }
}
