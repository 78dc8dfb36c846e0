import { parseWatchMessage } from './watchMessages';

it('accepts an ack before the first chunk', () => {
  const ack = { type: 'ack', requestId: 'r1', seq: -1 };

  expect(parseWatchMessage(ack)).toEqual(ack);
});

it('keeps the version of an unreadable watchInfo from a newer reader', () => {
  const message = parseWatchMessage({ type: 'watchInfo', protocolVersion: 2, storage: {} });

  expect(message).toMatchObject({ type: 'watchInfo', protocolVersion: 2 });
});

it.each([
  ['null', null],
  ['an unknown type', { type: 'ping' }],
  ['a path as requestId', { type: 'ack', requestId: '../r1', seq: 0 }],
  ['a fractional seq', { type: 'ack', requestId: 'r1', seq: 0.5 }],
  ['an incomplete watchInfo of this version', { type: 'watchInfo', protocolVersion: 1 }],
  ['a short hash', { type: 'saved', transferId: 't1', bookId: 'b1', hash: 'ab', stateVersion: 1 }],
])('rejects %s', (_description, input) => {
  expect(parseWatchMessage(input)).toBeNull();
});
