import { useMemo } from 'react';
import type { Row } from 'tinybase';
import { useRow as useStoreRow, useTable } from 'tinybase/ui-react';
import { type Singleton, SINGLETON_TABLE_ID } from './Singleton';
import type { IdentifiedRow, Table } from './Table';

export function useRows<TableRow extends IdentifiedRow>(table: Table<TableRow>): TableRow[] {
  const rowsById = useTable(table.tableId, table.store);
  return useMemo(() => Object.values(rowsById) as TableRow[], [rowsById]);
}

export function useRow<TableRow extends IdentifiedRow>(
  table: Table<TableRow>,
  id: string,
): TableRow | undefined {
  // TinyBase returns an empty object for a missing row.
  const row = useStoreRow(table.tableId, id, table.store);
  return 'id' in row ? (row as TableRow) : undefined;
}

export function useSingleton<Value extends Row>(singleton: Singleton<Value>): Value {
  return useStoreRow(SINGLETON_TABLE_ID, singleton.rowId, singleton.store) as Value;
}
