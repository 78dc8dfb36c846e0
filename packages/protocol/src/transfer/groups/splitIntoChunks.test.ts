import { utf8toString } from '@exodus/bytes/utf8.js';
import { buildTestGroup, plainTextEncoder } from '../../../../../test/fakes/transfer/testGroups';
import { type ChunkOptions, splitIntoChunks } from './splitIntoChunks';

async function splitTexts(chapterTexts: string[], options: Omit<ChunkOptions, 'requestId'>) {
  const group = await buildTestGroup(chapterTexts, { encoder: plainTextEncoder });
  const chunks = splitIntoChunks(group, { requestId: 'r1', ...options });
  return chunks.map(({ data }) => utf8toString(data));
}

it('does not let a chunk span two parts', async () => {
  expect(await splitTexts(['abcdef', 'gh'], { chunkSizeBytes: 4 })).toEqual(['abcd', 'ef', 'gh']);
});

it('omits the stored parts and the stored bytes of the first missing part', async () => {
  const resumeState = { missingPartIndexes: [1, 2], partialByteCount: 2 };

  const texts = await splitTexts(['abc', 'def', 'ghi'], { chunkSizeBytes: 4, resumeState });

  expect(texts).toEqual(['f', 'ghi']);
});

it('ends chunks at code point boundaries on a text link', async () => {
  const texts = await splitTexts(['a春雨🌧b'], { chunkSizeBytes: 5, isTextOnly: true });

  expect(texts).toEqual(['a春', '雨', '🌧b']);
});
