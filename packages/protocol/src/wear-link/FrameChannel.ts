import { limitAsync, noop } from 'es-toolkit';
import type { ByteStream } from './ByteStream';
import { encodeFrame, FrameDecoder } from './frames';
import { decodeLinkMessage, encodeLinkMessage, type LinkMessage } from './messageCodec';
import type { SessionCipher } from './SessionCipher';

/** Carries one message per frame over a `ByteStream`, as plaintext until `startEncryption`. */
export class FrameChannel {
  private readonly decoder = new FrameDecoder();
  private readonly unreadBodies: Uint8Array[] = [];
  private cipher: SessionCipher | null = null;
  private resumeRead = noop;

  constructor(private readonly stream: ByteStream) {
    stream.addDataListener((bytes) => this.receiveBytes(bytes));
    stream.addCloseListener(() => this.resumeRead());
  }

  get isClosed(): boolean {
    return this.stream.isClosed;
  }

  startEncryption(cipher: SessionCipher): void {
    this.cipher = cipher;
  }

  /** Sends messages in call order. A failed send closes the channel. */
  readonly sendMessage = limitAsync(async (message: LinkMessage): Promise<void> => {
    try {
      const body = encodeLinkMessage(message);
      await this.writeFrame(encodeFrame(this.cipher ? await this.cipher.encryptFrame(body) : body));
    } catch (error) {
      this.stream.closeStream(error);
      throw error;
    }
  }, 1);

  /**
   * Resolves with the next message, unvalidated. Rejects when the channel is closed or the frame
   * fails authentication. Calls must not overlap.
   */
  async readMessage(): Promise<unknown> {
    const body = await this.readBody();
    return decodeLinkMessage(this.cipher ? await this.cipher.decryptFrame(body) : body);
  }

  /** Messages that have already arrived stay readable. */
  closeChannel(): void {
    this.stream.closeStream();
  }

  private async writeFrame(frame: Uint8Array): Promise<void> {
    const { maxWriteBytes } = this.stream;
    for (let offset = 0; offset < frame.length; offset += maxWriteBytes) {
      await this.stream.writeBytes(frame.subarray(offset, offset + maxWriteBytes));
    }
  }

  private async readBody(): Promise<Uint8Array> {
    for (;;) {
      const body = this.unreadBodies.shift();
      if (body) return body;
      this.stream.assertOpen();
      await new Promise<void>((resolve) => {
        this.resumeRead = resolve;
      });
    }
  }

  private receiveBytes(bytes: Uint8Array): void {
    try {
      for (const body of this.decoder.decodeBytes(bytes)) this.unreadBodies.push(body);
      if (this.unreadBodies.length > 0) this.resumeRead();
    } catch (error) {
      this.stream.closeStream(error);
    }
  }
}
