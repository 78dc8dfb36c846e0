import type { Unsubscribe } from '@reader/platform';
import type { Row, Store } from 'tinybase';

export type IdentifiedRow = Row & { id: string };

/** A typed view of one TinyBase table. `openDatabase` has validated its rows. */
export class Table<TableRow extends IdentifiedRow> {
  constructor(
    readonly store: Store,
    readonly tableId: string,
  ) {}

  findRow(id: string): TableRow | undefined {
    if (!this.store.hasRow(this.tableId, id)) return undefined;
    return this.store.getRow(this.tableId, id) as TableRow;
  }

  getRow(id: string): TableRow {
    const row = this.findRow(id);
    if (!row) throw new Error(`Table "${this.tableId}" has no row with id "${id}"`);
    return row;
  }

  getRows(): TableRow[] {
    return Object.values(this.store.getTable(this.tableId)) as TableRow[];
  }

  setRow(row: TableRow): void {
    this.store.setRow(this.tableId, row.id, row);
  }

  /** Does nothing when the row has been deleted. */
  updateRow(id: string, cells: Partial<TableRow>): void {
    if (this.store.hasRow(this.tableId, id)) {
      this.store.setPartialRow(this.tableId, id, cells as Row);
    }
  }

  deleteRow(id: string): void {
    this.store.delRow(this.tableId, id);
  }

  /**
   * Calls `listener` for each added, changed or deleted row. TinyBase ignores writes that the
   * listener makes synchronously.
   */
  addRowListener(listener: (id: string) => void): Unsubscribe {
    const listenerId = this.store.addRowListener(this.tableId, null, (_store, _tableId, id) =>
      listener(id),
    );
    return () => this.store.delListener(listenerId);
  }
}
