import { fromHex, toHex } from '@exodus/bytes/hex.js';
import type { SecretStore } from '@reader/platform';
import { z } from 'zod';

const storedKeySchema = z.object({ version: z.literal(1), key: z.hex() });

/** The `peerId` under which a watch stores the key of its one phone. */
export const PHONE_PEER_ID = 'phone';

function getSecretName(peerId: string): string {
  return `pairing-key.${peerId}`;
}

export async function loadPairingKey(
  secretStore: SecretStore,
  peerId: string,
): Promise<Uint8Array | null> {
  const json = await secretStore.getSecret(getSecretName(peerId));
  return json === null ? null : fromHex(storedKeySchema.parse(JSON.parse(json)).key);
}

export function savePairingKey(
  secretStore: SecretStore,
  peerId: string,
  pairingKey: Uint8Array,
): Promise<void> {
  const storedKey: z.infer<typeof storedKeySchema> = { version: 1, key: toHex(pairingKey) };
  return secretStore.setSecret(getSecretName(peerId), JSON.stringify(storedKey));
}

export function deletePairingKey(secretStore: SecretStore, peerId: string): Promise<void> {
  return secretStore.deleteSecret(getSecretName(peerId));
}
