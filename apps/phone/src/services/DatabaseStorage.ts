/** Durable storage for the serialized TinyBase store. Both methods reject on failure. */
export interface DatabaseStorage {
  /** Resolves with null when nothing has been saved yet. */
  loadJson(): Promise<string | null>;
  /** Replaces the content atomically. */
  saveJson(json: string): Promise<void>;
}
