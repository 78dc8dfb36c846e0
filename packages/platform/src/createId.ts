import type { CryptoProvider } from './CryptoProvider';

const ID_LENGTH = 10;
const ID_RADIX = 32;

/** Returns 50 random bits as lower-case letters and digits, which are safe in a file name. */
export function createId(cryptoProvider: CryptoProvider): string {
  const randomBytes = cryptoProvider.getRandomBytes(ID_LENGTH);
  return Array.from(randomBytes, (byte) => (byte % ID_RADIX).toString(ID_RADIX)).join('');
}
