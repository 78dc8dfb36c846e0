import type { Scope } from './Scope';

/** A Monkey C Float. A JavaScript number always represents a Number, which is a 32-bit integer. */
export class Float {
  readonly value: number;

  constructor(value: number) {
    this.value = Math.fround(value);
  }
}

export class Char {
  readonly codePoint: number;

  constructor(codePoint: number) {
    this.codePoint = codePoint;
  }
}

export class Class {
  readonly isInstance: (value: Value) => boolean;
  readonly construct: Callable | null;

  constructor(isInstance: (value: Value) => boolean, construct: Callable | null = null) {
    this.isInstance = isInstance;
    this.construct = construct;
  }
}

/** A Monkey C function or a native one, which declares the parameter types that it expects. */
export type Callable = (...args: never[]) => unknown;

export type Dictionary = Map<Value, Value>;

/** A `Scope` is a module or an instance, and a `Uint8Array` is a ByteArray. */
export type Value =
  | null
  | boolean
  | number
  | string
  | symbol
  | Float
  | Char
  | Value[]
  | Uint8Array
  | Dictionary
  | Scope
  | Class
  | Callable;

/** A thrown Monkey C exception. Every other error is fatal, so `catch` does not receive it. */
export class ThrownException extends Error {
  readonly exception: Value;

  constructor(exception: Value) {
    super('Unhandled Monkey C exception');
    this.exception = exception;
  }
}

export function callValue(callee: Value, args: Value[]): Value {
  if (typeof callee !== 'function') throw new TypeError('The callee is not a function');
  return (callee(...(args as never[])) ?? null) as Value;
}

/** Implements `toString` and string concatenation. */
export function formatValue(value: Value): string {
  if (typeof value === 'string' || typeof value === 'number') return String(value);
  if (value instanceof Char) return String.fromCodePoint(value.codePoint);
  throw new TypeError('Only a String, Number or Char can be converted to text');
}
