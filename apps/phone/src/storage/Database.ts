import { createSerialRunner } from '@reader/protocol';
import { createStore as createTinyBaseStore, type Store } from 'tinybase';
import { createStore } from 'zustand/vanilla';
import type { DatabaseStorage } from '../services/DatabaseStorage';
import { INITIAL_TABLES, parseTables, serializeTables } from './databaseFormat';
import type { Book } from './rows/book';
import type { Entitlement } from './rows/entitlement';
import type { Settings } from './rows/settings';
import type { Transfer } from './rows/transfer';
import type { Watch } from './rows/watch';
import type { WatchCopy } from './rows/watchCopy';
import { Singleton } from './Singleton';
import { Table } from './Table';

/**
 * The app's small rows. Every change is saved automatically. It uses no TinyBase persister,
 * because those swallow load and save errors.
 */
export class Database {
  readonly books: Table<Book>;
  readonly watches: Table<Watch>;
  readonly transfers: Table<Transfer>;
  readonly watchCopies: Table<WatchCopy>;
  readonly entitlement: Singleton<Entitlement>;
  readonly settings: Singleton<Settings>;
  /** While `hasFailed` is true, the latest changes exist only in memory. */
  readonly saveState = createStore(() => ({ hasFailed: false }));

  private readonly runInOrder = createSerialRunner();
  private hasUnsavedChanges = false;

  constructor(
    private readonly store: Store,
    private readonly storage: DatabaseStorage,
  ) {
    this.books = new Table(store, 'books');
    this.watches = new Table(store, 'watches');
    this.transfers = new Table(store, 'transfers');
    this.watchCopies = new Table(store, 'watchCopies');
    this.entitlement = new Singleton(store, 'entitlement');
    this.settings = new Singleton(store, 'settings');
    store.addTablesListener(() => {
      this.hasUnsavedChanges = true;
      this.scheduleSave();
    });
  }

  /** The changes of `action` reach listeners and storage together. */
  runTransaction(action: () => void): void {
    this.store.transaction(action);
  }

  /** Resolves when all earlier changes are durable, and rejects when the save fails. */
  flushChanges(): Promise<void> {
    return this.runInOrder(() => this.saveTables());
  }

  scheduleSave(): void {
    this.flushChanges().catch(() => {
      // `saveState` reports the failure.
    });
  }

  private async saveTables(): Promise<void> {
    if (!this.hasUnsavedChanges) return;
    this.hasUnsavedChanges = false;
    try {
      await this.storage.saveJson(serializeTables(this.store.getTables()));
      this.saveState.setState({ hasFailed: false });
    } catch (error) {
      this.hasUnsavedChanges = true;
      this.saveState.setState({ hasFailed: true });
      throw error;
    }
  }
}

/** Rejects when the stored content cannot be read. Nothing is written in that case. */
export async function openDatabase(storage: DatabaseStorage): Promise<Database> {
  const json = await storage.loadJson();
  const tables = json === null ? INITIAL_TABLES : parseTables(json);
  return new Database(createTinyBaseStore().setTables(tables), storage);
}
