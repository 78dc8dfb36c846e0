import { bytesToHex } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '@reader/platform';
import { softwareCryptoProvider } from '../../../test/fakes/softwareCryptoProvider';

async function hashSha256(bytes: Uint8Array): Promise<string> {
  const hash = await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>);
  return bytesToHex(new Uint8Array(hash));
}

/** Hashes natively, as the phone does. A page opened by its LAN address has no `crypto.subtle`. */
export const browserCryptoProvider: CryptoProvider = isSecureContext
  ? { ...softwareCryptoProvider, hashSha256 }
  : softwareCryptoProvider;
