import { Scope } from './Scope';
import type { Value } from './values';

/** One byte for the type and four for the value or reference. */
const SLOT_BYTES = 5;
const OBJECT_HEADER_BYTES = 10;

function getChildren(value: Value): Value[] | null {
  if (Array.isArray(value)) return value;
  if (value instanceof Map) return Array.from(value).flat();
  if (value instanceof Scope) return Array.from(value.members.values());
  return null;
}

/** Estimates the size of everything that `value` reaches, in storage or on the heap. */
export function estimateByteCount(value: Value, visitedValues = new Set<Value>()): number {
  if (typeof value === 'string') return SLOT_BYTES + OBJECT_HEADER_BYTES + Buffer.byteLength(value);
  const children = getChildren(value);
  if (!children || visitedValues.has(value)) return SLOT_BYTES;

  visitedValues.add(value);
  let byteCount = SLOT_BYTES + OBJECT_HEADER_BYTES;
  for (const child of children) byteCount += estimateByteCount(child, visitedValues);
  return byteCount;
}
