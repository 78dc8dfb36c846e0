import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { parseBook, type ParseOptions } from '../parseBook';
import { previewEncodings } from './previewEncodings';

function importBytes(bytes: Uint8Array, options?: ParseOptions) {
  return parseBook({ fileName: 'a.txt', bytes }, options);
}

it.each([
  ['big5', '第一章 風雨\n他走進房間。'],
  ['gb18030', '第一章 风雨\n他走进房间。'],
  ['gb18030', '第一章 开始\n你好世界'],
  ['shift_jis', 'その夜は雪が降っていたので、私は家にいました。'],
  ['euc-kr', '그날 밤에는 눈이 내리고 있어서 나는 집에 있었다.'],
])('detects %s in %j', async (encoding, text) => {
  expect(await importBytes(createMultibyteEncoder(encoding)(text))).toMatchObject({
    encoding,
    text,
  });
});

it.each([
  ['windows-1252', 'It’s late, and the café is closed.'],
  ['windows-1252', 'They met in the evening at the café'],
  ['windows-1251', 'В тот вечер шел снег, и мы остались дома.'],
  ['koi8-r', 'В тот вечер шел снег, и мы остались дома.'],
])('detects the single-byte %s', async (encoding, text) => {
  expect(await importBytes(createSinglebyteEncoder(encoding)(text))).toMatchObject({
    encoding,
    text,
  });
});

it.each(['It’s late, and the café is closed.', 'The café is closed.'])(
  'detects UTF-8 in %j',
  async (text) => {
    expect(await importBytes(Buffer.from(text))).toMatchObject({ encoding: 'utf-8', text });
  },
);

it.each([
  ['utf-16le', Buffer.from('\uFEFF风起 🌧', 'utf16le')],
  ['utf-16be', Buffer.from('\uFEFF风起 🌧', 'utf16le').swap16()],
])('detects %s by its BOM', async (encoding, bytes) => {
  expect(await importBytes(bytes)).toMatchObject({ encoding, text: '风起 🌧' });
});

describe.each([
  ['English', 'Snow fell on the town.'],
  ['Russian', 'В тот вечер шел снег, и мы остались дома.'],
  ['Chinese', '第一章\u3000风雨\n他走进房间，看见桌上放着一封信。'.repeat(5)],
  ['Japanese', 'その夜は雪が降っていたので、私は一日中家にいました。'.repeat(5)],
])('%s UTF-16 without a BOM', (_, text) => {
  it.each([
    ['utf-16le', Buffer.from(text, 'utf16le')],
    ['utf-16be', Buffer.from(text, 'utf16le').swap16()],
  ])('is detected as %s', async (encoding, bytes) => {
    expect(await importBytes(bytes)).toMatchObject({ encoding, text });
  });
});

it('keeps the byte order of English UTF-16 that has a control character', async () => {
  const bytes = Buffer.from('Snow fell on the town.\x1a', 'utf16le');

  expect((await importBytes(bytes)).text).toBe('Snow fell on the town.');
});

it('does not take Latin-1 with a stray NUL byte for UTF-16', async () => {
  const bytes = Buffer.from(
    'They met in the evening at the café, and it was closed.\n\0',
    'latin1',
  );

  expect((await importBytes(bytes)).encoding).toBe('windows-1252');
});

it('detects an encoding whose only evidence is at the end of the file', async () => {
  const book = await importBytes(
    Buffer.from(`${'Snow fell. '.repeat(20_000)}The café is closed.`, 'latin1'),
  );

  expect(book.text.slice(-19)).toBe('The café is closed.');
});

it('confines a corrupt byte in UTF-8 to its own character', async () => {
  const bytes = Buffer.from('他走进房间。'.repeat(20_000));
  bytes[3] = 0xff;

  const book = await importBytes(bytes);

  expect(book.text).toBe(`他\uFFFD\uFFFD\uFFFD进房间。${'他走进房间。'.repeat(19_999)}`);
});

it('does not take the ASCII text after a Latin-1 accent for UTF-8', async () => {
  const bytes = Buffer.from(`The café is closed. ${'Snow fell. '.repeat(2000)}`, 'latin1');

  expect((await importBytes(bytes)).encoding).toBe('windows-1252');
});

it('uses the selected encoding instead of the detected one', async () => {
  const book = await importBytes(Buffer.from('café'), { encoding: 'windows-1252' });

  expect(book.text).toBe('cafÃ©');
});

it('previews the passage on which encodings differ', async () => {
  const bytes = createMultibyteEncoder('big5')(`${'ASCII header. '.repeat(100)}他走進房間。`);

  const previews = await previewEncodings(bytes);

  const readablePreviews = previews.filter(({ text }) => text.endsWith('他走進房間。'));
  expect(readablePreviews.map(({ name }) => name)).toEqual(['Big5']);
});
