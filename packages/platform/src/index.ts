export type { CryptoProvider } from './CryptoProvider';
export { createId } from './createId';
export { createTimeSlicer } from './createTimeSlicer';
export { type FileStore, StorageFullError } from './FileStore';
export { readJsonFile, writeJsonFile } from './jsonFile';
export type { SecretStore } from './SecretStore';
export type { ReadableStore, Unsubscribe } from './subscriptions';
