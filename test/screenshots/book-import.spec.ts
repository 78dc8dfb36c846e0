import type { Page } from '@playwright/test';
import { createEpub } from '../../packages/book/test/createEpub';
import { createEpubFile, createFile, createNovelFile } from '../support/bookFiles';
import { test } from '../support/PhoneScreens';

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

test.beforeEach(({ simulator }) => simulator.openPage());

test('import in progress', async ({ screens, page }) => {
  await suspendImportAt(page, 30);
  await screens.pickBooks([createNovelFile('War and Peace', 2_000)]);
  await screens.captureScreen('import-progress', /^[3-9]\d%$/);
});

test('import finished', async ({ screens, simulator }) => {
  await simulator.dropTimers(COMPLETION_DISPLAY_MS);
  await screens.pickBooks([createEpubFile()]);
  await screens.captureScreen('import-finished', 'Added to your library');
});

test('several files in progress', async ({ screens, page }) => {
  await suspendImportAt(page, 42);
  await screens.pickBooks([
    createEpubFile(),
    createNovelFile('War and Peace', 2_000),
    createNovelFile('Emma', 3),
  ]);
  await screens.captureScreen('import-batch-progress', /^(4[2-9]|[5-9]\d)%$/);
});

test('several files finished', async ({ screens }) => {
  await screens.pickBooks([
    createNovelFile('Emma', 55),
    createEpubFile(),
    createFile('notes.md', ''),
    createFile('scan.txt', BINARY_BYTES),
    createNovelFile('Emma', 55),
  ]);
  await screens.captureScreen('import-batch-result', '2 books added');
});

for (const { name, message, createBadFile } of BAD_FILES) {
  test(`failure: ${name}`, async ({ screens }) => {
    await screens.pickBooks([createBadFile()]);
    await screens.captureScreen(`import-failure-${name}`, message);
  });
}

test('failure: binary file, with its encoding picker', async ({ screens }) => {
  await screens.pickBooks([createFile('scan.txt', BINARY_BYTES)]);
  await screens.captureScreen('import-failure-binary', 'File doesn’t look like text');
  await screens.pressButton('Choose encoding');
  await screens.captureScreen('import-encoding', 'UTF-16 LE');
});

test('failure: full storage', async ({ screens, simulator }) => {
  await simulator.setCondition('Phone', 'Storage full', true);
  await screens.pickBooks([createNovelFile('Emma', 3)]);
  await screens.captureScreen('import-failure-storage', 'Your phone is full');
});

test('failure: unreadable file', async ({ screens, page }) => {
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => Promise.reject(new Error('The provider is offline'));
  });
  await screens.pickBooks([createNovelFile('Emma', 3)]);
  await screens.captureScreen('import-failure-unreadable', 'Couldn’t read the file');
});

test('failure: unexpected error', async ({ screens, simulator }) => {
  await simulator.breakStorage('put');
  await screens.pickBooks([createNovelFile('Emma', 3)]);
  await screens.captureScreen('import-failure-unexpected', 'Import didn’t finish');
});

test('failure: file picker', async ({ screens, page }) => {
  await page.evaluate(() => {
    HTMLInputElement.prototype.click = () => {
      throw new Error('The picker is unavailable');
    };
  });
  await screens.pressButton('Import books');
  await screens.captureScreen('import-failure-picker', 'Couldn’t open your files');
});

test('duplicate', async ({ screens }) => {
  await screens.importBook(createNovelFile('Emma', 3));
  await screens.pressButton('Back');
  await screens.pickBooks([createNovelFile('Emma', 3)]);
  await screens.captureScreen('import-duplicate', 'Already in your library');
});
