import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { noop } from 'es-toolkit';
import { createNativeWatchSession } from './createNativeWatchSession';

const swiftSource = readFileSync(
  join(__dirname, '../../../modules/watch-session/ios/WatchSessionModule.swift'),
  'utf8',
);

const mockModule = {
  activateSession: jest.fn(),
  getActiveWatch: jest.fn(),
  transferFile: jest.fn(),
  addListener: jest.fn((_eventName: string) => ({ remove: noop })),
};
jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));
jest.mock('@reader/common/src/native/nativeFileStore', () => ({
  nativeFileStore: { getFileUri: async (path: string) => `file:///data/${path}` },
}));

beforeEach(() => jest.clearAllMocks());

it('reads no watch before the session is activated', async () => {
  mockModule.activateSession.mockReturnValueOnce(new Promise(noop));

  void createNativeWatchSession().getActiveWatch();
  await new Promise(setImmediate);

  expect(mockModule.getActiveWatch).not.toHaveBeenCalled();
});

it('passes a stored file as its URI', async () => {
  await createNativeWatchSession().transferFile('w1', 'outbox/f1.jsonl');

  expect(mockModule.transferFile).toHaveBeenCalledWith('w1', 'file:///data/outbox/f1.jsonl');
});

it('subscribes to the events that the Swift module declares', () => {
  createNativeWatchSession().addListener({});

  const eventNames = mockModule.addListener.mock.calls.map(([eventName]) => `"${eventName}"`);
  expect(swiftSource).toContain(`Events(${eventNames.join(', ')})`);
});
