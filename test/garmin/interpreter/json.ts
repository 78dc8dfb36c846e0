import { Float, type Value } from './values';

/** Converts as the phone's native module and Garmin's SDK do for a message. */
export function convertFromJson(json: unknown): Value {
  if (json === null || typeof json === 'string' || typeof json === 'boolean') return json;
  if (typeof json === 'number') return (json | 0) === json ? json : new Float(json);
  if (Array.isArray(json)) return json.map(convertFromJson);
  if (typeof json !== 'object' || ArrayBuffer.isView(json)) {
    throw new TypeError('The value has no Monkey C representation');
  }
  return new Map(Object.entries(json).map(([key, value]) => [key, convertFromJson(value)]));
}

/** Throws for a value that a watch can neither store nor transmit, such as a Symbol. */
export function convertToJson(value: Value): unknown {
  if (value === null || ['string', 'number', 'boolean'].includes(typeof value)) return value;
  if (value instanceof Float) return value.value;
  if (Array.isArray(value)) return value.map(convertToJson);
  if (value instanceof Map) {
    return Object.fromEntries(Array.from(value, (entry) => entry.map(convertToJson)));
  }
  throw new TypeError('The value cannot be serialized');
}
