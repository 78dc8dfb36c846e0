import type { Page } from '@playwright/test';
import { createEpub } from '../../packages/book/test/createEpub';
import { createEpubFile, createFile, createNovelFile } from '../support/bookFiles';
import { test } from '../support/BookScreens';

const COMPLETION_DISPLAY_MS = 700;
const MEGABYTE = 1024 * 1024;
const BINARY_BYTES = Uint8Array.from({ length: 4_096 }, (_, index) => (index * 37) % 256);
const ENCRYPTION_XML =
  '<encryption><EncryptedData><EncryptionMethod Algorithm="http://www.w3.org/2001/04/xmlenc#aes128-cbc"/><CipherData><CipherReference URI="OPS/a.xhtml"/></CipherData></EncryptedData></encryption>';

const BAD_FILES = [
  { name: 'empty', message: 'File is empty', createBadFile: () => createFile('notes.md', '') },
  {
    name: 'too-large',
    message: 'File is too large',
    createBadFile: () => createFile('Encyclopedia.txt', 'a'.repeat(21 * MEGABYTE)),
  },
  {
    name: 'unsupported',
    message: 'File type isn’t supported',
    createBadFile: () => createFile('Walden.pdf', '%PDF'),
  },
  {
    name: 'damaged',
    message: 'EPUB is damaged',
    createBadFile: () => createFile('typhoon.epub', createEpubFile().buffer.subarray(0, 500)),
  },
  {
    name: 'archive-too-large',
    message: 'EPUB is too large',
    createBadFile: () =>
      createFile('atlas.epub', createEpub({ documents: { 'a.xhtml': 'a'.repeat(60 * MEGABYTE) } })),
  },
  {
    name: 'images-only',
    message: 'Book has no text',
    createBadFile: () =>
      createFile(
        'comic.epub',
        createEpub({
          documents: { 'a.xhtml': '<img src="1.png"/>' },
          items: '<item id="page" href="1.png" media-type="image/png"/>',
          files: { 'OPS/1.png': 'PNG' },
        }),
      ),
  },
  {
    name: 'drm',
    message: 'Book is copy-protected',
    createBadFile() {
      const files = { 'META-INF/encryption.xml': ENCRYPTION_XML };
      return createFile('bestseller.epub', createEpub({ documents: { 'a.xhtml': 'a' }, files }));
    },
  },
];

/** Stops an import after `minPercent` by dropping the timer that would start its next slice. */
function suspendImportAt(page: Page, minPercent: number) {
  return page.evaluate((percent) => {
    const startTimer = window.setTimeout.bind(window);
    function startTimerUntilSuspended(callback: () => void, delayMs?: number) {
      const progressBar = document.querySelector('[aria-label="Import progress"]');
      const isDue = delayMs === 0 && Number(progressBar?.ariaValueNow) >= percent;
      if (!isDue) return startTimer(callback, delayMs);
      return startTimer(() => Object.assign(window, { setTimeout: startTimer }), 100);
    }
    Object.assign(window, { setTimeout: startTimerUntilSuspended });
  }, minPercent);
}

test('import in progress', async ({ books, page }) => {
  await suspendImportAt(page, 30);
  await books.pickBooks([createNovelFile('War and Peace', 2_000)]);
  await books.expectText(/^[3-9]\d%$/);
  await books.captureScreen('import-progress');
});

test('import finished', async ({ books }) => {
  await books.dropTimers(COMPLETION_DISPLAY_MS);
  await books.pickBooks([createEpubFile()]);
  await books.expectText('Added to your library');
  await books.captureScreen('import-finished');
});

test('several files in progress', async ({ books, page }) => {
  await suspendImportAt(page, 42);
  await books.pickBooks([
    createEpubFile(),
    createNovelFile('War and Peace', 2_000),
    createNovelFile('Emma', 3),
  ]);
  await books.expectText(/^(4[2-9]|[5-9]\d)%$/);
  await books.captureScreen('import-batch-progress');
});

test('several files finished', async ({ books }) => {
  await books.pickBooks([
    createNovelFile('Emma', 55),
    createEpubFile(),
    createFile('notes.md', ''),
    createFile('scan.txt', BINARY_BYTES),
    createNovelFile('Emma', 55),
  ]);
  await books.expectText('2 books added');
  await books.captureScreen('import-batch-result');
});

for (const { name, message, createBadFile } of BAD_FILES) {
  test(`failure: ${name}`, async ({ books }) => {
    await books.pickBooks([createBadFile()]);
    await books.expectText(message);
    await books.captureScreen(`import-failure-${name}`);
  });
}

test('failure: binary file, with its encoding picker', async ({ books }) => {
  await books.pickBooks([createFile('scan.txt', BINARY_BYTES)]);
  await books.expectText('File doesn’t look like text');
  await books.captureScreen('import-failure-binary');
  await books.getButton('Choose encoding').click();
  await books.expectText('UTF-16 LE');
  await books.captureScreen('import-encoding');
});

test('failure: full storage', async ({ books, simulator }) => {
  await simulator.setCondition('Phone', 'Storage full', true);
  await books.pickBooks([createNovelFile('Emma', 3)]);
  await books.expectText('Your phone is full');
  await books.captureScreen('import-failure-storage');
});

test('duplicate', async ({ books }) => {
  await books.importBook(createNovelFile('Emma', 3));
  await books.goBack();
  await books.pickBooks([createNovelFile('Emma', 3)]);
  await books.expectText('Already in your library');
  await books.captureScreen('import-duplicate');
});
