import { redirectSystemPath } from './redirectSystemPath';

const URLS_WITHOUT_ROUTE = [
  'file:///app/Documents/Inbox/Emma.txt',
  'content://downloads/document/42',
  'ebookreader://device-select-resp?devices=1',
];

it.each(URLS_WITHOUT_ROUTE)('stays on the current screen for %s', (path) => {
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
});

it.each(URLS_WITHOUT_ROUTE)('launches into the Library for %s', (path) => {
  expect(redirectSystemPath({ path, initial: true })).toBe('/');
});

it('passes a link to a screen through', () => {
  const path = 'ebookreader://transfers/abc';

  expect(redirectSystemPath({ path, initial: false })).toBe(path);
});
