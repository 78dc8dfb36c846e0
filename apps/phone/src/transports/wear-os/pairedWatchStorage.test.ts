import { readFileSync } from 'node:fs';
import { noop } from 'es-toolkit';
import { createFakeSecretStore } from '../../../../../test/fakes/createFakeSecretStore';
import { MemoryFileStore } from '../../../../../test/fakes/MemoryFileStore';
import { loadPairedWatches } from './pairedWatchStorage';

const FIXTURE_DIRECTORY = 'test/fixtures/stored-formats/wear-pairing-v1';

async function loadFixture() {
  const fileStore = new MemoryFileStore();
  for (const path of ['wear-os-watches/w1.json', 'secrets/pairing-key.w1']) {
    await fileStore.writeFile(path, readFileSync(`${FIXTURE_DIRECTORY}/${path}`));
  }
  return { fileStore, secretStore: createFakeSecretStore(fileStore) };
}

it('opens a pairing of format version 1', async () => {
  expect(await loadPairedWatches(await loadFixture())).toEqual([
    {
      deviceId: 'w1',
      name: 'Pixel Watch 3',
      supportsBluetooth: true,
      pairingKey: new Uint8Array(32).fill(1),
    },
  ]);
});

it('omits a watch whose key is missing', async () => {
  const storage = await loadFixture();
  await storage.secretStore.deleteSecret('pairing-key.w1');

  expect(await loadPairedWatches(storage)).toEqual([]);
});

it("keeps the other watches when one watch's file is damaged", async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);
  const storage = await loadFixture();
  await storage.fileStore.writeFile('wear-os-watches/w0.json', '{"version":');

  expect(await loadPairedWatches(storage)).toMatchObject([{ deviceId: 'w1' }]);
});
