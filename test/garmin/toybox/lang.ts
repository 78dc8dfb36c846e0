import { createScope } from '../interpreter/Scope';
import { Class, Float, formatValue, ThrownException, type Value } from '../interpreter/values';

/** Returns an exception class and a function that throws an instance of it. */
export function defineException() {
  const instance = createScope({});
  return {
    exceptionClass: new Class((value) => value === instance),
    throwException: (): never => {
      throw new ThrownException(instance);
    },
  };
}

/** For a class that the reader only extends, or whose instances the interpreter does not have. */
export const CLASS_WITHOUT_INSTANCES = new Class(() => false);

export const storageFullException = defineException();

export function createLangModule() {
  return createScope({
    Array: new Class(Array.isArray),
    Dictionary: new Class((value) => value instanceof Map),
    Double: CLASS_WITHOUT_INSTANCES,
    Float: new Class((value) => value instanceof Float),
    Number: new Class((value) => typeof value === 'number'),
    String: new Class((value) => typeof value === 'string'),
    StorageFullException: storageFullException.exceptionClass,
    format: (format: string, parameters: Value[]) =>
      format.replace(/\$(\d+)\$/g, (_, position) => formatValue(parameters[position - 1] ?? null)),
  });
}
