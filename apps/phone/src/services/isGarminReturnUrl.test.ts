import { isGarminReturnUrl } from './isGarminReturnUrl';

it.each([
  ['ebookreader://device-select-resp?ciqApp=Connect', true],
  ['/device-select-resp', true],
  ['ebookreader://transfers/t1', false],
  ['file:///books/device-select-resp', false],
])('classifies %s as %s', (url, expected) => {
  expect(isGarminReturnUrl(url)).toBe(expected);
});
