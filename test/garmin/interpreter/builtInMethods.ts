import { type Callable, Char, Float, formatValue, type Value } from './values';

type Methods = Record<string, Callable>;

const SURROGATE_PATTERN = /[\ud800-\udfff]/;

/** Monkey C indexes a String by code point. Without surrogates, code units are the same. */
function toCodePoints(text: string) {
  return SURROGATE_PATTERN.test(text) ? Array.from(text) : text;
}

const STRING_METHODS: Methods = {
  equals: (text: string, other: Value) => text === other,
  length: (text: string) => toCodePoints(text).length,
  find: (text: string, pattern: string) => {
    const index = text.indexOf(pattern);
    return index < 0 ? null : toCodePoints(text.slice(0, index)).length;
  },
  substring: (text: string, startIndex: number, optionalEndIndex: number | null) => {
    const codePoints = toCodePoints(text);
    const endIndex = optionalEndIndex ?? codePoints.length;
    // Garmin does not document the result for these indexes.
    if (startIndex < 0 || startIndex > endIndex || endIndex > codePoints.length) {
      throw new RangeError(`substring(${startIndex}, ${endIndex}) is out of bounds`);
    }
    const result = codePoints.slice(startIndex, endIndex);
    return typeof result === 'string' ? result : result.join('');
  },
  toCharArray: (text: string) => Array.from(text, (char) => new Char(char.codePointAt(0) ?? 0)),
  toLower: (text: string) => text.toLowerCase(),
  toNumber: (text: string) => (/^-?\d/.test(text) ? Number.parseInt(text, 10) : null),
};

const NUMBER_METHODS: Methods = {
  format: (number: number, format: string) => {
    if (format !== '%02d') throw new SyntaxError(`Unsupported format "${format}"`);
    return String(number).padStart(2, '0');
  },
  toChar: (number: number) => new Char(number),
  toNumber: (number: number) => number,
  toString: formatValue,
};

const FLOAT_METHODS: Methods = {
  toNumber: (float: Float) => float.value | 0,
};

const CHAR_METHODS: Methods = {
  toNumber: (char: Char) => char.codePoint,
  toString: formatValue,
};

const ARRAY_METHODS: Methods = {
  add: (array: Value[], element: Value) => {
    array.push(element);
    return array;
  },
  addAll: (array: Value[], elements: Value[]) => {
    array.push(...elements);
    return array;
  },
  indexOf: (array: Value[], element: Value) => array.indexOf(element),
  remove: (array: Value[], element: Value) => {
    const index = array.indexOf(element);
    if (index >= 0) array.splice(index, 1);
    return index >= 0;
  },
  size: (array: Value[]) => array.length,
  slice: (array: Value[], startIndex: number, endIndex: number | null) =>
    array.slice(startIndex, endIndex ?? array.length),
};

const BYTE_ARRAY_METHODS: Methods = {
  size: (bytes: Uint8Array) => bytes.length,
};

function getMethods(receiver: Value) {
  if (typeof receiver === 'string') return STRING_METHODS;
  if (typeof receiver === 'number') return NUMBER_METHODS;
  if (receiver instanceof Float) return FLOAT_METHODS;
  if (receiver instanceof Char) return CHAR_METHODS;
  if (Array.isArray(receiver)) return ARRAY_METHODS;
  if (receiver instanceof Uint8Array) return BYTE_ARRAY_METHODS;
  return {};
}

/** Returns a method of a Toybox.Lang type, bound to `receiver`. */
export function bindBuiltInMethod(receiver: Value, name: string): Callable {
  const methods = getMethods(receiver);
  const method = Object.hasOwn(methods, name) ? methods[name] : undefined;
  if (!method) throw new ReferenceError(`Method "${name}" is unsupported for this receiver`);
  return (...args) => method(receiver as never, ...args);
}
