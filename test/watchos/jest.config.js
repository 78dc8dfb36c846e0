const { projects, testTimeout } = require('../../jest.config');

// These tests need Swift, so `npm test` does not match their file names.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'watchos',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/watchos/*.interop.ts'],
  testTimeout,
};
