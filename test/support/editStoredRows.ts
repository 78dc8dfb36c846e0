import type { Page } from '@playwright/test';
import { DATABASE_PATH } from '../fakes/createFakeDatabaseStorage';

/**
 * Sets `cells` in every stored row of a table and reloads the page. It reaches states that no
 * switch of the simulator causes.
 */
export async function editStoredRows(page: Page, tableId: string, cells: object) {
  await page.evaluate(
    async (edit) => {
      const waitForResult = <Result>(request: IDBRequest<Result>) =>
        new Promise<Result>((resolve) => {
          request.onsuccess = () => resolve(request.result);
        });
      const database = await waitForResult(indexedDB.open('keyval-store'));
      const files = database.transaction('keyval', 'readwrite').objectStore('keyval');
      const bytes = await waitForResult(files.get(edit.key) as IDBRequest<Uint8Array>);
      const content = JSON.parse(new TextDecoder().decode(bytes)) as {
        tables: Record<string, Record<string, object>>;
      };
      for (const row of Object.values(content.tables[edit.tableId] ?? {}))
        Object.assign(row, edit.cells);
      await waitForResult(files.put(new TextEncoder().encode(JSON.stringify(content)), edit.key));
    },
    { key: `phone/${DATABASE_PATH}`, tableId, cells },
  );
  await page.reload();
}
