import { readJsonFile, writeJsonFile } from '@reader/platform';
import {
  deletePairingKey,
  loadPairingKey,
  type PairedWatch,
  savePairingKey,
  watchIdentitySchema,
} from '@reader/protocol';
import { z } from 'zod';
import type { WearOsServices } from './WearOsServices';

// Files list the paired watches, because the secret store cannot enumerate its keys and, on iOS,
// outlives the app's deletion.
const DIRECTORY = 'wear-os-watches';

const watchFileSchema = z.object({ version: z.literal(1), watch: watchIdentitySchema });

type Storage = Pick<WearOsServices, 'fileStore' | 'secretStore'>;

function getWatchPath(deviceId: string): string {
  return `${DIRECTORY}/${deviceId}.json`;
}

async function loadPairedWatch(storage: Storage, path: string): Promise<PairedWatch | null> {
  const file = await readJsonFile(storage.fileStore, path, watchFileSchema);
  if (!file) return null;
  const pairingKey = await loadPairingKey(storage.secretStore, file.watch.deviceId);
  return pairingKey && { ...file.watch, pairingKey };
}

/** Omits a watch whose file or key cannot be read, so that the other watches stay usable. */
export async function loadPairedWatches(storage: Storage): Promise<PairedWatch[]> {
  const watches: PairedWatch[] = [];
  for (const fileName of await storage.fileStore.listDirectory(DIRECTORY)) {
    try {
      const watch = await loadPairedWatch(storage, `${DIRECTORY}/${fileName}`);
      if (watch) watches.push(watch);
    } catch (error) {
      console.warn(error);
    }
  }
  return watches;
}

export async function savePairedWatch(
  storage: Storage,
  { pairingKey, ...watch }: PairedWatch,
): Promise<void> {
  const file: z.infer<typeof watchFileSchema> = { version: 1, watch };
  await savePairingKey(storage.secretStore, watch.deviceId, pairingKey);
  await writeJsonFile(storage.fileStore, getWatchPath(watch.deviceId), file);
}

export async function deletePairedWatch(storage: Storage, deviceId: string): Promise<void> {
  await deletePairingKey(storage.secretStore, deviceId);
  await storage.fileStore.deletePath(getWatchPath(deviceId));
}
