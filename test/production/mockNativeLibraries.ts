// Importing this module replaces the libraries and local modules whose work is native code.
// jest-expo mocks the native side of the other Expo modules.
import { sha256 as mockSha256 } from '@noble/hashes/sha2.js';

function mockAddListener() {
  return { remove: jest.fn() };
}

const mockLocalModules: Partial<Record<string, object>> = {
  DocumentIntents: { addListener: mockAddListener, takeFiles: async () => [] },
  GarminLink: {
    addListener: mockAddListener,
    configureLink: jest.fn(),
    getStatus: async () => ({ needsGarminConnect: true, devices: [] }),
  },
  WakeLock: { setHeld: jest.fn() },
  WatchSession: {
    addListener: mockAddListener,
    activateSession: jest.fn(),
    getActiveWatch: async () => null,
    getOutstandingFiles: async () => [],
    readInbox: async () => [],
  },
};

jest.mock('expo', () => {
  const expo = jest.requireActual<{ requireNativeModule: (name: string) => object }>('expo');
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name: string) => mockLocalModules[name] ?? expo.requireNativeModule(name),
  };
});
jest.mock('expo-background-task', () => ({ unregisterTaskAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: async (_algorithm: string, bytes: Uint8Array) => mockSha256(bytes).buffer,
  getRandomValues: (bytes: Uint8Array) => bytes.map(() => Math.random() * 256),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual<object>('./expoFileSystemMock'));
jest.mock('expo-iap', () => ({
  ErrorCode: {},
  initConnection: () => Promise.reject(new Error('The phone is offline')),
  purchaseUpdatedListener: mockAddListener,
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-sqlite/kv-store', () => ({
  SQLiteStorage: jest.fn(() => ({ getItemAsync: async () => null, setItemAsync: jest.fn() })),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-widgets', () => ({ createLiveActivity: () => ({ getInstances: () => [] }) }));
jest.mock('react-native-notify-kit', () =>
  jest.requireActual<object>('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-tcp-socket', () => ({}));
