import { delay } from 'es-toolkit';
import { createFakeDatabaseStorage } from '../../../../test/fakes/createFakeDatabaseStorage';
import { openDatabase } from './Database';

it('saves a change without an explicit flush', async () => {
  const storage = createFakeDatabaseStorage();
  const database = await openDatabase(storage);

  database.entitlement.updateValue({ tier: 'yearly' });
  await delay(0);

  expect((await openDatabase(storage)).entitlement.getValue().tier).toBe('yearly');
});

it('saves the last of 200 changes that overlap a save', async () => {
  const storage = createFakeDatabaseStorage();
  const database = await openDatabase(storage);

  for (let syncsUsed = 1; syncsUsed <= 200; syncsUsed++) {
    database.entitlement.updateValue({ syncsUsed });
    await Promise.resolve();
  }
  await database.flushChanges();

  expect((await openDatabase(storage)).entitlement.getValue().syncsUsed).toBe(200);
});

it('keeps the stored rows when the first load fails', async () => {
  const storage = createFakeDatabaseStorage();
  const database = await openDatabase(storage);
  database.entitlement.updateValue({ tier: 'lifetime' });
  await database.flushChanges();
  jest.spyOn(storage, 'loadJson').mockRejectedValueOnce(new Error('Disk I/O error'));

  await expect(openDatabase(storage)).rejects.toThrow('Disk I/O error');

  expect((await openDatabase(storage)).entitlement.getValue().tier).toBe('lifetime');
});

it.each([
  ['damaged', '{"version":1,"tab'],
  ['from a newer version', '{"version":2,"tables":{}}'],
])('does not overwrite content that is %s', async (_description, json) => {
  const storage = createFakeDatabaseStorage();
  await storage.saveJson(json);

  await expect(openDatabase(storage)).rejects.toThrow();

  expect(await storage.loadJson()).toBe(json);
});

describe('after a failed save', () => {
  async function failSave() {
    const storage = createFakeDatabaseStorage();
    const database = await openDatabase(storage);
    jest.spyOn(storage, 'saveJson').mockRejectedValueOnce(new Error('Disk full'));
    database.entitlement.updateValue({ tier: 'yearly' });
    await delay(0);
    return { storage, database };
  }

  it('reports the failure', async () => {
    const { database } = await failSave();

    expect(database.saveState.getState().hasFailed).toBe(true);
  });

  it('saves the change with the next flush', async () => {
    const { storage, database } = await failSave();

    await database.flushChanges();

    expect((await openDatabase(storage)).entitlement.getValue().tier).toBe('yearly');
  });
});
