// Importing this module first reduces the test's globals to those of Hermes with Expo's polyfills.
const MISSING_PROPERTIES: [object, string[]][] = [
  [globalThis, ['Buffer', 'WebAssembly', 'crypto']],
  [Array.prototype, ['toSorted']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [
    Intl,
    ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'],
  ],
];
for (const [owner, names] of MISSING_PROPERTIES) {
  for (const name of names) {
    Object.defineProperty(owner, name, { value: undefined, configurable: true, writable: true });
  }
}

const replacements = {
  HermesInternal: {},
  ...jest.requireActual<object>('expo/src/winter/TextDecoder'),
  ...jest.requireActual<object>('abort-controller/dist/abort-controller'),
};
for (const [name, value] of Object.entries(replacements)) {
  Object.defineProperty(globalThis, name, { value, configurable: true });
}
