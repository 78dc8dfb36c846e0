import { utf8toString } from '@exodus/bytes/utf8.js';
import { parseBook } from '@reader/book';
import { openPhoneStorage } from '../support/openPhoneStorage';
import { decodeFiles, loadFixture } from './loadFixture';
import { mockNextIds } from './mockNextIds';

const BOOK_ID = 'vgbn54vhja';

jest.useFakeTimers({ now: new Date('2027-01-08T17:11:31.816Z') });

function openFixture() {
  return openPhoneStorage(loadFixture('phone-library-v1'));
}

describe('opening format version 1', () => {
  it('reads the text', async () => {
    const { repository } = await openFixture();

    const text = await repository.readText(BOOK_ID, { startOffset: 0, endOffset: 49 });

    expect(text).toBe('Fog\n\nThe harbor was closed.\n\nWe waited.\n\n春雨\n\n风起了。');
  });

  it('reads the chapters', async () => {
    const { repository } = await openFixture();

    expect(await repository.loadChapters(BOOK_ID)).toMatchObject([
      { title: 'Fog', startOffset: 0, endOffset: 41, wordCount: 7 },
      { title: '春雨', startOffset: 41, endOffset: 49, wordCount: 5 },
    ]);
  });

  it('reads the outline', async () => {
    const { repository } = await openFixture();

    expect((await repository.loadOutline(BOOK_ID)).headings).toEqual([
      { offset: 0, level: 1, title: 'Fog' },
      { offset: 41, level: 1, title: '春雨' },
    ]);
  });

  it('reads the source file', async () => {
    const { repository } = await openFixture();

    const { bytes } = await repository.readSource(BOOK_ID);

    expect(utf8toString(bytes)).toContain('# 春雨');
  });

  it('reads the settings', async () => {
    const { database } = await openFixture();

    expect(database.settings.getValue()).toMatchObject({
      defaultChunkSizeBytes: { fitness: 512 },
      defaultChaptersPerSend: 2,
      readingPrefs: { fontSize: 18, theme: 'sepia' },
      librarySort: 'title',
      forgottenWatchIds: ['fitness-1'],
    });
  });

  it('reads the entitlement', async () => {
    const { database } = await openFixture();

    expect(database.entitlement.getValue()).toEqual({
      syncsUsed: 3,
      tier: 'yearly',
      expiresAt: '2028-01-08T12:00:00.000Z',
    });
  });
});

it('writes format version 1', async () => {
  const stored = await openFixture();
  const source = await stored.repository.readSource(BOOK_ID);
  // Chapter detection and word counts can change without a change of format.
  const chapters = await stored.repository.loadChapters(BOOK_ID);
  const { database, repository, fileStore } = await openPhoneStorage();
  mockNextIds(BOOK_ID);

  database.settings.updateValue(stored.database.settings.getValue());
  database.entitlement.updateValue(stored.database.entitlement.getValue());
  await repository.addBook({ ...(await parseBook(source)), chapters }, source);

  expect(decodeFiles(fileStore)).toEqual(decodeFiles(stored.fileStore));
});
