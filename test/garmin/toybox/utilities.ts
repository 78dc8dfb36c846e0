import { createHash } from 'node:crypto';
import { asNumeric } from '../interpreter/operators';
import { createScope } from '../interpreter/Scope';
import {
  type Char,
  Class,
  type Dictionary,
  Float,
  formatValue,
  type Value,
} from '../interpreter/values';

const REPRESENTATIONS = {
  REPRESENTATION_STRING_HEX: 1,
  REPRESENTATION_STRING_PLAIN_TEXT: 2,
  REPRESENTATION_BYTE_ARRAY: 3,
};

function convertEncodedString(input: string | Uint8Array, options: Dictionary) {
  const target = options.get(Symbol.for('toRepresentation'));
  if (typeof input === 'string' && target === REPRESENTATIONS.REPRESENTATION_BYTE_ARRAY) {
    return Uint8Array.from(Buffer.from(input));
  }
  if (typeof input !== 'string' && target === REPRESENTATIONS.REPRESENTATION_STRING_HEX) {
    // Garmin does not document the case of the digits.
    return Buffer.from(input).toString('hex').toUpperCase();
  }
  throw new TypeError('Unsupported conversion');
}

function constructSha256() {
  const hash = createHash('sha256');
  return createScope({
    update: (bytes: Uint8Array) => void hash.update(bytes),
    digest: () => Uint8Array.from(hash.digest()),
  });
}

/** Returns the modules that depend on no device state. */
export function createUtilityModules() {
  return {
    Cryptography: createScope({ HASH_SHA256: 1, Hash: new Class(() => false, constructSha256) }),
    Math: createScope({
      cos: (radians: Value) => new Float(Math.cos(asNumeric(radians))),
      sin: (radians: Value) => new Float(Math.sin(asNumeric(radians))),
      toRadians: (degrees: Value) => new Float((asNumeric(degrees) * Math.PI) / 180),
    }),
    StringUtil: createScope({
      ...REPRESENTATIONS,
      convertEncodedString,
      charArrayToString: (characters: Char[]) => characters.map(formatValue).join(''),
    }),
    Time: createScope({ now: () => createScope({ value: () => Math.floor(Date.now() / 1_000) }) }),
  };
}
