import type { Unsubscribe } from '@reader/platform';
import type { Row, Store } from 'tinybase';

export const SINGLETON_TABLE_ID = 'singletons';

/** A typed view of a row that always exists, such as the settings. */
export class Singleton<Value extends Row> {
  constructor(
    readonly store: Store,
    readonly rowId: string,
  ) {}

  getValue(): Value {
    return this.store.getRow(SINGLETON_TABLE_ID, this.rowId) as Value;
  }

  updateValue(cells: Partial<Value>): void {
    this.store.setPartialRow(SINGLETON_TABLE_ID, this.rowId, cells as Row);
  }

  /** TinyBase ignores writes that the listener makes synchronously. */
  addChangeListener(listener: () => void): Unsubscribe {
    const listenerId = this.store.addRowListener(SINGLETON_TABLE_ID, this.rowId, listener);
    return () => this.store.delListener(listenerId);
  }
}
