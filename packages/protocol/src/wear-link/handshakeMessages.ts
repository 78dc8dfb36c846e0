import { fromHex } from '@exodus/bytes/hex.js';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from '../messages';
import { KEY_BYTES } from './keyDerivation';
import type { FrameChannel } from './FrameChannel';

/** Covers the handshakes and frames. `hello` carries the version of the transfer protocol. */
export const LINK_VERSION = 1;

const keyBytesSchema = z
  .hex()
  .length(KEY_BYTES * 2)
  .transform((hex) => fromHex(hex));

const connectSchema = z.object({
  type: z.literal('connect'),
  version: z.literal(LINK_VERSION),
  nonce: keyBytesSchema,
});
export type ConnectRequest = z.infer<typeof connectSchema>;

const pairSchema = z.object({
  type: z.literal('pair'),
  version: z.literal(LINK_VERSION),
  commitment: keyBytesSchema,
});
export type PairRequest = z.infer<typeof pairSchema>;

/** The first message of every connection. */
export const linkRequestSchema = z.discriminatedUnion('type', [connectSchema, pairSchema]);

export const acceptSchema = z.object({ type: z.literal('accept'), nonce: keyBytesSchema });

export const keyShareSchema = z.object({
  type: z.literal('keyShare'),
  publicKey: keyBytesSchema,
  nonce: keyBytesSchema,
});

export const confirmSchema = z.object({ type: z.literal('confirm') });

export const watchIdentitySchema = z.object({
  deviceId: idSchema,
  name: z.string(),
  /** False for a watch that cannot advertise over Bluetooth LE. */
  supportsBluetooth: z.boolean(),
});
export type WatchIdentity = z.infer<typeof watchIdentitySchema>;

export const pairedSchema = z.object({ type: z.literal('paired'), watch: watchIdentitySchema });

const rejectSchema = z.object({ type: z.literal('reject') });

export class HandshakeRejectedError extends Error {
  override readonly name = 'HandshakeRejectedError';
}

/** Rejects with `HandshakeRejectedError` when the peer sends `reject`. */
export async function readHandshakeMessage<Message>(
  channel: FrameChannel,
  schema: z.ZodType<Message>,
): Promise<Message> {
  const message = await channel.readMessage();
  if (rejectSchema.safeParse(message).success) {
    throw new HandshakeRejectedError('The peer rejected the handshake');
  }
  return schema.parse(message);
}

/** Tells the peer, if it is still connected, and closes the channel. */
export async function rejectHandshake(channel: FrameChannel): Promise<void> {
  await channel.sendMessage({ type: 'reject' }).catch(noop);
  channel.closeChannel();
}
