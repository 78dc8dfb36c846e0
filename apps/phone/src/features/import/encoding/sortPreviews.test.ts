import type { EncodingPreview } from '@reader/book';
import { sortPreviews } from './sortPreviews';

const GARBLED: EncodingPreview = { encoding: 'utf-8', name: 'UTF-8', text: 'caf\ufffd' };
const READABLE: EncodingPreview = { encoding: 'windows-1252', name: 'Latin-1', text: 'café' };

it('puts a preview with decoding errors last', () => {
  expect(sortPreviews([GARBLED, READABLE])).toEqual([READABLE, GARBLED]);
});

it('puts the current encoding first despite its errors', () => {
  expect(sortPreviews([READABLE, GARBLED], 'utf-8')).toEqual([GARBLED, READABLE]);
});
