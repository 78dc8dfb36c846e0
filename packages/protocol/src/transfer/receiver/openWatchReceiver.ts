import type { CryptoProvider, FileStore } from '@reader/platform';
import { limitAsync } from 'es-toolkit';
import { z } from 'zod';
import {
  type GarminFonts,
  type HelloMessage,
  idSchema,
  phoneMessageSchema,
  PROTOCOL_VERSION,
  type WatchMessage,
  type WatchScreen,
} from '../../messages';
import { inflatePayload } from '../groups/deflateCodec';
import { StoredLibrary } from '../library/StoredLibrary';
import type { WatchReceiver } from '../WatchReceiver';
import { PartialPayloadStore } from './PartialPayloadStore';
import { RequestRouter } from './RequestRouter';

/** Payloads leave this much space for indexes, reading positions and bookmarks. */
const RESERVED_BYTES = 16_384;

const requestSchema = z.object({ requestId: idSchema });

export interface WatchReceiverOptions {
  fileStore: FileStore;
  cryptoProvider: CryptoProvider;
  screen: WatchScreen;
  /** By default, an id is generated once and stored. */
  deviceId?: string;
  fonts?: GarminFonts;
  /** Returns the `charCount` code units of a part's text, or throws. The default inflates. */
  decodePayload?: (payload: Uint8Array, charCount: number) => string;
}

export async function openWatchReceiver(options: WatchReceiverOptions): Promise<WatchReceiver> {
  const { fileStore, cryptoProvider, screen, fonts, decodePayload = inflatePayload } = options;
  const library = new StoredLibrary({ fileStore, cryptoProvider, decodePayload, onBookDeleted });
  await library.loadLibrary();
  const deviceId = options.deviceId ?? library.deviceId;
  const listeners = new Set<(message: WatchMessage) => void>();
  const router = new RequestRouter({
    library,
    partialPayloads: new PartialPayloadStore(fileStore),
    cryptoProvider,
    getFreeBytes,
    sendReply,
  });

  function sendReply(message: WatchMessage): void {
    for (const listener of [...listeners]) listener(message);
  }

  async function getFreeBytes(): Promise<number> {
    return Math.max((await fileStore.getFreeBytes()) - RESERVED_BYTES, 0);
  }

  async function reportWatchInfo(): Promise<void> {
    const freeBytes = await getFreeBytes();
    sendReply({
      type: 'watchInfo',
      protocolVersion: PROTOCOL_VERSION,
      deviceId,
      stateVersion: library.stateVersion,
      freeBytes,
      screen,
      bookIds: library.state.getState().books.map(({ id }) => id),
      ...(fonts && { fonts }),
    });
  }

  function reportBookState(bookId: string): void {
    const book = library.findBook(bookId);
    if (!book) return;
    sendReply({
      type: 'bookState',
      bookId,
      stateVersion: library.stateVersion,
      storedRanges: book.storedRanges.map(({ startOffset, endOffset }) => [startOffset, endOffset]),
      readingOffset: book.readingOffset,
      positionUpdatedAt: book.positionUpdatedAt,
    });
  }

  async function onBookDeleted(bookId: string): Promise<void> {
    router.closeRequests((header) => header.bookId === bookId);
    await reportWatchInfo();
  }

  async function answerHello({ protocolVersion }: HelloMessage): Promise<void> {
    await reportWatchInfo();
    if (protocolVersion > PROTOCOL_VERSION) {
      sendReply({ type: 'error', code: 'unsupportedVersion' });
      return;
    }
    for (const { id } of library.state.getState().books) reportBookState(id);
  }

  async function handleMessage(input: unknown): Promise<void> {
    const message = phoneMessageSchema.safeParse(input).data;
    if (!message) {
      sendReply({ type: 'error', ...requestSchema.safeParse(input).data, code: 'invalidMessage' });
    } else if (message.type === 'hello') {
      await answerHello(message);
    } else if (message.type === 'cancel') {
      router.closeRequests((header) => header.transferId === message.transferId);
    } else {
      await router.routeMessage(message);
    }
  }

  return {
    deviceId,
    library,
    state: router.state,
    handleMessage: limitAsync(handleMessage, 1),
    addMessageListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    reportBookState,
    stopReceiver: () => router.cancelTimers(),
  };
}
