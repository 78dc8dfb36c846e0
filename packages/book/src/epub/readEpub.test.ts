import { unzipSync, zipSync } from 'fflate';
import { createEpub } from '../../test/createEpub';
import { getChapterTexts, getTitles } from '../../test/importText';
import { parseBook } from '../parseBook';
import { MAX_INFLATED_BYTES } from './extractFiles';

const documents = { 'body.xhtml': '<p id="a">Grey.</p><p id="b">Cold.</p>' };

function importEpub(bytes: Uint8Array) {
  return parseBook({ fileName: 'a.epub', bytes });
}

function createEncryptionFile(path: string) {
  return {
    'META-INF/encryption.xml': `<encryption><enc:CipherReference URI="${path}"/></encryption>`,
  };
}

it('follows the spine order', async () => {
  const book = await importEpub(
    createEpub({ documents: { 'z.xhtml': 'First.', 'a.xhtml': 'Second.' } }),
  );

  expect(book.text).toBe('First.\n\nSecond.');
});

it('splits one document at the fragments of the EPUB 3 navigation', async () => {
  const items = '<item id="nav" href="nav.xhtml" properties="nav"/>';
  const nav =
    '<nav epub:type="toc"><a href="body.xhtml#a">Fog</a><a href="body.xhtml#b">Wind</a></nav>';

  const book = await importEpub(createEpub({ documents, items, files: { 'OPS/nav.xhtml': nav } }));

  expect(getChapterTexts(book)).toEqual(['Grey.\n\n', 'Cold.']);
});

it('takes titles from the EPUB 2 navigation', async () => {
  const items = '<item id="ncx" href="nav/toc.ncx" media-type="application/x-dtbncx+xml"/>';
  const ncx = `<ncx>
    <navPoint><navLabel><text>Fog</text></navLabel><content src="../body.xhtml"/></navPoint>
    <navPoint><navLabel><text>Wind</text></navLabel><content src="../body.xhtml#b"/></navPoint>
  </ncx>`;

  const book = await importEpub(
    createEpub({ documents, items, files: { 'OPS/nav/toc.ncx': ncx } }),
  );

  expect(getTitles(book)).toEqual(['Fog', 'Wind']);
});

it('uses the headings of a book without navigation', async () => {
  const bytes = createEpub({ documents: { 'a.xhtml': '<h2>Fog</h2>Grey.<h2>Wind</h2>Cold.' } });

  expect(getTitles(await importEpub(bytes))).toEqual(['Fog', 'Wind']);
});

it('finds a document whose link is percent-encoded', async () => {
  expect((await importEpub(createEpub({ documents: { '第 1 章.xhtml': '风起。' } }))).text).toBe(
    '风起。',
  );
});

it('omits ruby annotations', async () => {
  const bytes = createEpub({ documents: { 'a.xhtml': '<ruby>雪<rt>ゆき</rt></ruby>だ。' } });

  expect((await importEpub(bytes)).text).toBe('雪だ。');
});

it('separates the number of a note from its word', async () => {
  const bytes = createEpub({ documents: { 'a.xhtml': 'Fog<a epub:type="noteref">1</a> fell.' } });

  expect((await importEpub(bytes)).text).toBe('Fog 1 fell.');
});

it('reads the title and the author', async () => {
  const metadata = '<dc:title>Fog &amp; Wind</dc:title><dc:creator>Anonymous</dc:creator>';

  expect(await importEpub(createEpub({ documents, metadata }))).toMatchObject({
    title: 'Fog & Wind',
    author: 'Anonymous',
  });
});

it.each([
  [2, '<meta name="cover" content="image"/>', '<item id="image" href="c.PNG"/>'],
  [3, '', '<item id="image" href="c.PNG" properties="cover-image"/>'],
])('reads the cover of EPUB %i', async (_, metadata, items) => {
  const bytes = Uint8Array.of(1, 2, 3);

  const book = await importEpub(
    createEpub({ documents, metadata, items, files: { 'OPS/c.PNG': bytes } }),
  );

  expect(book.cover).toEqual({ bytes, fileExtension: 'png' });
});

it('accepts a book in which only a font is encrypted', async () => {
  const book = await importEpub(
    createEpub({ documents, files: createEncryptionFile('OPS/font.otf') }),
  );

  expect(book.text).toBe('Grey.\n\nCold.');
});

it('rejects encrypted text as DRM', async () => {
  const bytes = createEpub({ documents, files: createEncryptionFile('OPS/body.xhtml') });

  await expect(importEpub(bytes)).rejects.toMatchObject({ code: 'drmProtected' });
});

it.each([
  ['a file that is no archive', Buffer.from('Snow fell on the town all night long.')],
  ['a truncated archive', createEpub({ documents }).slice(0, 400)],
  ['an archive without a package', zipSync({ 'a.txt': Uint8Array.of(65) })],
])('rejects %s as damaged', async (_, bytes) => {
  await expect(importEpub(bytes)).rejects.toMatchObject({ code: 'damagedArchive' });
});

it('rejects an archive whose text has one changed byte', async () => {
  const bytes = Buffer.from(zipSync(unzipSync(createEpub({ documents })), { level: 0 }));
  bytes.write('P', bytes.indexOf('Grey.'));

  await expect(importEpub(bytes)).rejects.toMatchObject({ code: 'damagedArchive' });
});

it.each([
  ['<img src="1.png" alt="Page 1"/>', 'imagesOnly'],
  ['<svg><image href="1.png"/></svg>', 'imagesOnly'],
  ['<p> </p>', 'emptyFile'],
])('rejects a book of only %s as %s', async (body, code) => {
  await expect(importEpub(createEpub({ documents: { 'a.xhtml': body } }))).rejects.toMatchObject({
    code,
  });
});

it('rejects an archive that inflates past the limit', async () => {
  const bytes = createEpub({
    documents,
    files: { 'OPS/large.xhtml': new Uint8Array(MAX_INFLATED_BYTES + 1) },
  });

  await expect(importEpub(bytes)).rejects.toMatchObject({ code: 'archiveTooLarge' });
});
