import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { SourceDocument } from '../../services/DocumentSource';
import { createNativeDocumentSource } from './createNativeDocumentSource';
import type { SystemFile } from './createSourceDocument';

const PICKED_URI = 'file:///app/Library/Caches/DocumentPicker/1F0C.txt';
const INBOX_URI = 'file:///app/Documents/Inbox/Moby%20Dick.txt';
const CONTENT_URI = 'content://downloads/document/42';

function createSystem() {
  return {
    files: new Map<string, Uint8Array>(),
    linkingUrl: null as string | null,
    intentFiles: [] as SystemFile[],
    listeners: new Set<(event: { url: string }) => void>(),
  };
}
let mockSystem = createSystem();

function mockAddListener(_eventName: string, listener: () => void) {
  mockSystem.listeners.add(listener);
  return { remove: () => mockSystem.listeners.delete(listener) };
}

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: mockAddListener,
  getLinkingURL: () => mockSystem.linkingUrl,
  clearInitialURL: () => (mockSystem.linkingUrl = null),
}));
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    addListener: mockAddListener,
    takeFiles: async () => mockSystem.intentFiles.splice(0),
  }),
}));
jest.mock('expo-file-system', () => {
  function createEntry(...segments: string[]) {
    const uri = segments.join('/');
    const fileUris = [...mockSystem.files.keys()].filter((fileUri) => fileUri.startsWith(uri));
    return {
      uri,
      name: decodeURIComponent(uri.replace(/.*\//, '')),
      size: mockSystem.files.get(uri)?.length,
      exists: fileUris.length > 0,
      bytes: async () => mockSystem.files.get(uri),
      delete: () => fileUris.forEach((fileUri) => mockSystem.files.delete(fileUri)),
    };
  }
  const paths = { document: 'file:///app/Documents', cache: 'file:///app/Library/Caches' };
  return { File: createEntry, Directory: createEntry, Paths: paths };
});

function setPickedFiles(files: { uri: string; name: string; size?: number }[]) {
  const assets = files.map((file) => ({ ...file, lastModified: 0 }));
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    for (const { uri } of files) mockSystem.files.set(uri, Uint8Array.of(1, 2, 3));
    return { canceled: false, assets };
  });
}

function listenForDocuments(source = createNativeDocumentSource()) {
  const documents: SourceDocument[] = [];
  const removeListener = source.addIncomingListener((incoming) => documents.push(...incoming));
  return { documents, removeListener };
}

async function emitSystemEvent(url = '') {
  for (const listener of mockSystem.listeners) listener({ url });
  await new Promise(setImmediate);
}

beforeEach(() => {
  mockSystem = createSystem();
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  it('returns no documents when the picker is cancelled', async () => {
    expect(await createNativeDocumentSource().pickDocuments()).toEqual([]);
  });

  it('gives a picked document its original name, not the name of its copy', async () => {
    setPickedFiles([{ uri: PICKED_URI, name: 'Emma.txt', size: 3 }]);

    const documents = await createNativeDocumentSource().pickDocuments();

    expect(documents).toMatchObject([{ fileName: 'Emma.txt', sizeBytes: 3 }]);
  });

  it('deletes the copy of a picked file', async () => {
    setPickedFiles([{ uri: PICKED_URI, name: 'Emma.txt', size: 3 }]);
    const [sourceDocument] = await createNativeDocumentSource().pickDocuments();

    sourceDocument?.deleteTemporaryCopy?.();

    expect(mockSystem.files.has(PICKED_URI)).toBe(false);
  });

  it('deletes the copies of an earlier launch when the picker opens', async () => {
    mockSystem.files.set(INBOX_URI, Uint8Array.of(1)).set(PICKED_URI, Uint8Array.of(1));

    await createNativeDocumentSource().pickDocuments();

    expect(mockSystem.files.size).toBe(0);
  });

  it('keeps a copy of this launch when the picker opens, because a retry can need it', async () => {
    mockSystem.files.set(INBOX_URI, Uint8Array.of(1));
    mockSystem.linkingUrl = INBOX_URI;
    const source = createNativeDocumentSource();
    listenForDocuments(source);

    await source.pickDocuments();

    expect(mockSystem.files.has(INBOX_URI)).toBe(true);
  });

  it('reports the file that launched the app', () => {
    mockSystem.files.set(INBOX_URI, Uint8Array.of(1, 2));
    mockSystem.linkingUrl = INBOX_URI;

    const { documents } = listenForDocuments();

    expect(documents).toMatchObject([{ fileName: 'Moby Dick.txt', sizeBytes: 2 }]);
  });

  it('reports the launch file to the first listener only', () => {
    mockSystem.linkingUrl = INBOX_URI;
    listenForDocuments();

    expect(listenForDocuments().documents).toEqual([]);
  });

  it('reports a file that is opened while the app runs', async () => {
    const { documents } = listenForDocuments();

    await emitSystemEvent(INBOX_URI);

    expect(documents).toMatchObject([{ fileName: 'Moby Dick.txt' }]);
  });

  it('ignores a URL that is not a file', async () => {
    const { documents } = listenForDocuments();

    await emitSystemEvent('ebookreader://transfers/abc');

    expect(documents).toEqual([]);
  });

  it('does not delete a file outside the directories of temporary copies', async () => {
    const uri = 'file:///iCloud/Books/Emma.txt';
    mockSystem.files.set(uri, Uint8Array.of(1));
    const { documents } = listenForDocuments();
    await emitSystemEvent(uri);

    documents[0]?.deleteTemporaryCopy?.();

    expect(mockSystem.files.has(uri)).toBe(true);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  it('asks the picker not to copy files', async () => {
    await createNativeDocumentSource().pickDocuments();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ multiple: true, copyToCacheDirectory: false }),
    );
  });

  it('reads a picked document through its content URI', async () => {
    setPickedFiles([{ uri: CONTENT_URI, name: 'Emma.txt', size: 3 }]);
    const [sourceDocument] = await createNativeDocumentSource().pickDocuments();

    expect(await sourceDocument?.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('measures a file whose provider reports no size', async () => {
    setPickedFiles([{ uri: CONTENT_URI, name: 'Emma.txt' }]);

    expect(await createNativeDocumentSource().pickDocuments()).toMatchObject([{ sizeBytes: 3 }]);
  });

  it('never deletes the original behind a content URI', async () => {
    setPickedFiles([{ uri: CONTENT_URI, name: 'Emma.txt', size: 3 }]);
    const [sourceDocument] = await createNativeDocumentSource().pickDocuments();

    sourceDocument?.deleteTemporaryCopy?.();

    expect(mockSystem.files.has(CONTENT_URI)).toBe(true);
  });

  it('reports the files of the launch intent', async () => {
    mockSystem.intentFiles.push({ uri: CONTENT_URI, name: 'Emma.txt', size: 3 });

    const { documents } = listenForDocuments();
    await new Promise(setImmediate);

    expect(documents).toMatchObject([{ fileName: 'Emma.txt' }]);
  });

  it('reports the files of a later intent', async () => {
    const { documents } = listenForDocuments();
    mockSystem.intentFiles.push({ uri: CONTENT_URI, name: 'notes.md', size: 3 });

    await emitSystemEvent();

    expect(documents).toMatchObject([{ fileName: 'notes.md' }]);
  });

  it('reports nothing to a removed listener', async () => {
    const { documents, removeListener } = listenForDocuments();
    removeListener();
    mockSystem.intentFiles.push({ uri: CONTENT_URI, name: 'notes.md', size: 3 });

    await emitSystemEvent();

    expect(documents).toEqual([]);
  });
});
