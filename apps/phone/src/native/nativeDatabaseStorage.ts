import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { DatabaseStorage } from '../services/DatabaseStorage';

const TABLES_KEY = 'tables';
const storage = new SQLiteStorage('library.db');

export const nativeDatabaseStorage: DatabaseStorage = {
  loadJson: () => storage.getItemAsync(TABLES_KEY),
  saveJson: (json) => storage.setItemAsync(TABLES_KEY, json),
};
