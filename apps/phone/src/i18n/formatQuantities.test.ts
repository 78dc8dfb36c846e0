import { createI18n } from '@reader/common/src/i18n/createI18n';
import { formatBytes, formatDuration } from './formatQuantities';
import { resources } from './resources';

it.each([
  [512, '512 B'],
  [1_024, '1 KB'],
  [724_725, '708 KB'],
  [1_276_201, '1.2 MB'],
  [6_000_000_000, '5.6 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  ['en-GB', 0.2, '1 second'],
  ['en-GB', 41, '40 seconds'],
  ['en-GB', 58, '1 minute'],
  ['en-GB', 5_300, '1.5 hours'],
  ['zh-Hans-CN', 180, '3 分钟'],
  ['ru-RU', 180, '3 minutes'],
  ['ja-JP', 60, '1 minute'],
])('in %s, formats %d seconds as %s', (locale, seconds, expected) => {
  expect(formatDuration(seconds, createI18n(locale, resources))).toBe(expected);
});
