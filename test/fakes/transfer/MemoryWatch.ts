import { utf8toString } from '@exodus/bytes/utf8.js';
import type { PhoneMessage, WatchReceiver } from '@reader/protocol';
import { createStore } from 'zustand/vanilla';
import { MemoryFileStore } from '../MemoryFileStore';
import { MemoryLink, type MemoryLinkOptions } from './MemoryLink';
import { openTestReceiver } from './testReceiver';

/** A real receiver with its storage and its radio. It outlives a restart of either app. */
export class MemoryWatch {
  readonly connection = createStore<{ link: MemoryLink | null }>(() => ({ link: null }));
  readonly linkOptions: MemoryLinkOptions = {};
  private readonly links: MemoryLink[] = [];

  private constructor(
    readonly fileStore: MemoryFileStore,
    readonly payloadFormat: 'deflate' | 'plainText',
    public receiver: WatchReceiver,
  ) {}

  static async openWatch(payloadFormat: MemoryWatch['payloadFormat'] = 'deflate') {
    const fileStore = new MemoryFileStore();
    const receiver = await openReceiver(fileStore, payloadFormat);
    const watch = new MemoryWatch(fileStore, payloadFormat, receiver);
    watch.connectWatch();
    return watch;
  }

  /** Every message that the phone has sent, over all connections. */
  get sentMessages(): PhoneMessage[] {
    return this.links.flatMap((link) => link.sentMessages);
  }

  clearSentMessages() {
    for (const link of this.links) link.sentMessages.length = 0;
  }

  connectWatch() {
    if (this.connection.getState().link) return;
    const link = new MemoryLink(this.receiver, this.linkOptions);
    this.links.push(link);
    this.connection.setState({ link });
  }

  disconnectWatch() {
    const { link } = this.connection.getState();
    this.connection.setState({ link: null });
    link?.closeLink();
  }

  /** The new process uses `fileStore`, which can be a view of the watch's own. */
  async restartReader(fileStore = this.fileStore) {
    this.disconnectWatch();
    this.receiver.stopReceiver();
    this.receiver = await openReceiver(fileStore, this.payloadFormat);
    this.connectWatch();
  }
}

function openReceiver(fileStore: MemoryFileStore, payloadFormat: MemoryWatch['payloadFormat']) {
  if (payloadFormat === 'deflate') return openTestReceiver({ fileStore });
  return openTestReceiver({ fileStore, decodePayload: (payload) => utf8toString(payload) });
}
