import type { CryptoProvider } from '@reader/platform';
import {
  authenticatePhone,
  type ByteStream,
  HANDSHAKE_TIMEOUT_MS,
  FrameChannel,
  linkRequestSchema,
  type PairRequest,
  readHandshakeMessage,
  Session,
  type WearLinkKind,
} from '@reader/protocol';
import { noop, withTimeout } from 'es-toolkit';
import type { LinkServer } from '../services/ConnectionServices';

export const MAX_PENDING_HANDSHAKES = 8;

export interface ConnectionHandlers {
  cryptoProvider: CryptoProvider;
  getPairingKey(): Uint8Array | null;
  onPairRequest(channel: FrameChannel, request: PairRequest): void;
  onSession(session: Session): void;
}

/** Advertises the watch on one link, and authenticates each connection that arrives on it. */
export class ConnectionAcceptor {
  private readonly pendingChannels = new Set<FrameChannel>();
  private discoveryId: string | null = null;
  private stopAdvertising = noop;

  constructor(
    private readonly kind: WearLinkKind,
    private readonly server: LinkServer,
    private readonly handlers: ConnectionHandlers,
  ) {}

  /** Null stops advertising. */
  setDiscoveryId(discoveryId: string | null): void {
    if (discoveryId === this.discoveryId) return;
    this.discoveryId = discoveryId;
    this.stopAdvertising();
    this.stopAdvertising = discoveryId
      ? this.server.startAdvertising(discoveryId, (stream) => void this.acceptStream(stream))
      : noop;
  }

  abortHandshakes(): void {
    for (const channel of this.pendingChannels) this.abortHandshake(channel);
  }

  private abortHandshake(channel: FrameChannel): void {
    this.pendingChannels.delete(channel);
    channel.closeChannel();
  }

  private async acceptStream(stream: ByteStream): Promise<void> {
    // The oldest handshake is evicted, so that idle connections cannot lock out the paired phone.
    const [oldestChannel] = this.pendingChannels;
    if (oldestChannel && this.pendingChannels.size >= MAX_PENDING_HANDSHAKES) {
      this.abortHandshake(oldestChannel);
    }
    const channel = new FrameChannel(stream);
    this.pendingChannels.add(channel);
    try {
      await withTimeout(() => this.runHandshake(channel), HANDSHAKE_TIMEOUT_MS);
      this.pendingChannels.delete(channel);
    } catch {
      this.abortHandshake(channel);
    }
  }

  private async runHandshake(channel: FrameChannel): Promise<void> {
    const request = await readHandshakeMessage(channel, linkRequestSchema);
    if (request.type === 'pair') {
      this.handlers.onPairRequest(channel, request);
      return;
    }
    const pairingKey = this.handlers.getPairingKey();
    if (!pairingKey) throw new Error('A connect request requires a paired phone');
    const { cryptoProvider } = this.handlers;
    await authenticatePhone(channel, request, { cryptoProvider, pairingKey });
    if (this.pendingChannels.has(channel)) this.handlers.onSession(new Session(this.kind, channel));
  }
}
