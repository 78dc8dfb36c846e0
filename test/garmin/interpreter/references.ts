import { bindBuiltInMethod } from './builtInMethods';
import { asScope, Scope } from './Scope';
import type { Value } from './values';

/** A variable, member or element that an expression reads or assigns. */
export interface Reference {
  getValue(): Value;
  setValue(value: Value): void;
}

export function referenceMember(object: Value, name: string): Reference {
  return {
    getValue: () =>
      object instanceof Scope ? object.getMember(name) : bindBuiltInMethod(object, name),
    setValue: (value) => asScope(object).setMember(name, value),
  };
}

export function referenceElement(container: Value, key: Value): Reference {
  if (container instanceof Map) {
    return {
      getValue: () => container.get(key) ?? null,
      setValue: (value) => container.set(key, value),
    };
  }
  if (!Array.isArray(container) || typeof key !== 'number') {
    throw new TypeError('Expected a Dictionary, or an Array with a Number index');
  }
  if (key < 0 || key >= container.length) throw new RangeError(`Index ${key} is out of bounds`);
  return {
    getValue: () => container[key] ?? null,
    setValue: (value) => (container[key] = value),
  };
}
