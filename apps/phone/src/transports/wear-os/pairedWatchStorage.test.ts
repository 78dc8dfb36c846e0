import { noop } from 'es-toolkit';
import { createFakeStorage } from '../../../../../test/fakes/createFakeWatchOptions';
import { decodeFiles, loadFixture } from '../../../../../test/stored-formats/loadFixture';
import { loadPairedWatches, savePairedWatch } from './pairedWatchStorage';

const STORED_WATCH = {
  deviceId: 'w1',
  name: 'Pixel Watch 3',
  supportsBluetooth: true,
  pairingKey: new Uint8Array(32).fill(1),
};

function openStorage() {
  return createFakeStorage(loadFixture('wear-pairing-v1'));
}

it('opens a pairing of format version 1', async () => {
  expect(await loadPairedWatches(openStorage())).toEqual([STORED_WATCH]);
});

it('writes a pairing in format version 1', async () => {
  const storage = createFakeStorage();

  await savePairedWatch(storage, STORED_WATCH);

  expect(decodeFiles(storage.fileStore)).toEqual(decodeFiles(openStorage().fileStore));
});

it('omits a watch whose key is missing', async () => {
  const storage = openStorage();
  await storage.secretStore.deleteSecret('pairing-key.w1');

  expect(await loadPairedWatches(storage)).toEqual([]);
});

it("keeps the other watches when one watch's file is damaged", async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);
  const storage = openStorage();
  await storage.fileStore.writeFile('wear-os-watches/w0.json', '{"version":');

  expect(await loadPairedWatches(storage)).toMatchObject([{ deviceId: 'w1' }]);
});
