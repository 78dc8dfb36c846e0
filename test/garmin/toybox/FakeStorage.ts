import { noop } from 'es-toolkit';
import { estimateByteCount } from '../interpreter/estimateByteCount';
import { convertFromJson, convertToJson } from '../interpreter/json';
import { createScope } from '../interpreter/Scope';
import type { Value } from '../interpreter/values';
import { storageFullException } from './lang';

/** The lower of the two limits that Garmin documents. */
const MAX_VALUE_BYTES = 8_192;

/** `Application.Storage`. It outlives a restart of the reader. */
export class FakeStorage {
  capacityBytes = 10 * 1_024 * 1_024;
  usedBytes = 0;
  onChange: () => void = noop;
  private readonly entries = new Map<string, { json: unknown; byteCount: number }>();

  exportJson() {
    return Object.fromEntries(Array.from(this.entries, ([key, { json }]) => [key, json]));
  }

  importJson(jsonByKey: object) {
    for (const [key, json] of Object.entries(jsonByKey)) this.setValue(key, convertFromJson(json));
  }

  setValue(key: string, value: Value) {
    const valueByteCount = estimateByteCount(value);
    if (valueByteCount > MAX_VALUE_BYTES) {
      throw new RangeError(`The value of key "${key}" has ${valueByteCount} bytes`);
    }
    const byteCount = key.length + valueByteCount;
    const addedByteCount = byteCount - (this.entries.get(key)?.byteCount ?? 0);
    if (addedByteCount > 0 && this.usedBytes + addedByteCount > this.capacityBytes) {
      storageFullException.throwException();
    }
    this.entries.set(key, { json: convertToJson(value), byteCount });
    this.usedBytes += addedByteCount;
    this.onChange();
  }

  deleteValue(key: string) {
    this.usedBytes -= this.entries.get(key)?.byteCount ?? 0;
    if (this.entries.delete(key)) this.onChange();
  }

  clearValues() {
    this.usedBytes = 0;
    this.entries.clear();
    this.onChange();
  }

  createModule() {
    return createScope({
      getValue: (key: string) => convertFromJson(this.entries.get(key)?.json ?? null),
      setValue: (key: string, value: Value) => this.setValue(key, value),
      clearValues: () => this.clearValues(),
      deleteValue: (key: string) => this.deleteValue(key),
    });
  }
}
