import { concatBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '@reader/platform';
import type { BookMessage, ChunkMessage, ResumeStateMessage, WatchMessage } from '../../messages';
import { hashGroupListing } from '../groupListing';
import { countPayloadBytes, type GroupPart, listParts } from '../groups/listParts';
import type { StoredLibrary } from '../library/StoredLibrary';
import { isRangeCovered } from '../textRanges';
import type { IncomingTransfer } from '../WatchReceiver';
import { hasValidRanges } from './hasValidRanges';
import type { PartialPayloadStore } from './PartialPayloadStore';
import { RequestError } from './RequestError';

export interface GroupServices {
  library: StoredLibrary;
  partialPayloads: PartialPayloadStore;
  cryptoProvider: CryptoProvider;
  getFreeBytes: () => Promise<number>;
  sendReply: (message: WatchMessage) => void;
}

/** Receives one request: a header and its chunks. Its methods reject with a `RequestError`. */
export class IncomingGroup {
  private readonly missingParts: GroupPart[] = [];
  /** The received bytes of the first missing part. */
  private partialPayload: Uint8Array = new Uint8Array();
  private resumeState: ResumeStateMessage | null = null;
  private lastSeq = -1;

  constructor(
    readonly header: BookMessage,
    private readonly services: GroupServices,
  ) {}

  get isComplete(): boolean {
    return this.missingParts.length === 0;
  }

  get progress(): IncomingTransfer {
    const { bookId, title, chapters } = this.header;
    const chapter = this.missingParts[0]?.chapter ?? chapters.at(-1);
    const totalByteCount = countPayloadBytes(listParts(this.header));
    const [startPercent, endPercent] = this.header.percentRange ?? [0, 100];
    const missingPercent =
      ((endPercent - startPercent) * this.countMissingBytes()) / totalByteCount;
    const fraction = (endPercent - missingPercent) / 100;
    return { bookId, title, chapterTitle: chapter?.title ?? '', fraction };
  }

  async answerHeader(): Promise<void> {
    // A duplicate gets the first answer, because that answer defines the numbering of the chunks.
    this.resumeState ??= await this.findResumeState();
    this.services.sendReply(this.resumeState);
    if (this.isComplete) await this.confirmGroup();
  }

  async receiveChunk(chunk: ChunkMessage): Promise<void> {
    const [part] = this.missingParts;
    const isExpected = part !== undefined && chunk.seq === this.lastSeq + 1;
    if (isExpected) {
      await this.appendChunk(part, chunk);
      this.lastSeq = chunk.seq;
    }
    this.services.sendReply({ type: 'ack', requestId: chunk.requestId, seq: this.lastSeq });
    if (isExpected && this.isComplete) await this.confirmGroup();
  }

  private async findResumeState(): Promise<ResumeStateMessage> {
    const { header } = this;
    const { library, partialPayloads, cryptoProvider, getFreeBytes } = this.services;
    if (!hasValidRanges(header)) throw new RequestError('invalidMessage');
    const listingHash = await hashGroupListing(header.chapters, cryptoProvider);
    if (listingHash !== header.hash) throw new RequestError('hashMismatch');

    const missingPartIndexes: number[] = [];
    for (const [index, part] of listParts(header).entries()) {
      const isStored = await library.storePart(header, part);
      if (isStored) continue;
      missingPartIndexes.push(index);
      this.missingParts.push(part);
    }
    const [firstMissingPart] = this.missingParts;
    if (firstMissingPart) this.partialPayload = await partialPayloads.readBytes(firstMissingPart);
    if (this.countMissingBytes() > (await getFreeBytes())) throw new RequestError('storageFull');

    await library.savePushedPrefs(header.readingPrefs);
    const { requestId } = header;
    const partialByteCount = this.partialPayload.length;
    return { type: 'resumeState', requestId, missingPartIndexes, partialByteCount };
  }

  private async appendChunk(part: GroupPart, chunk: ChunkMessage): Promise<void> {
    const payload = concatBytes(this.partialPayload, chunk.data);
    const isForPart = chunk.bookId === this.header.bookId && chunk.chapterId === part.chapter.id;
    if (!isForPart || payload.length > part.len) throw new RequestError('invalidMessage');
    if (payload.length < part.len) {
      await this.services.partialPayloads.writeBytes(part, payload);
      this.partialPayload = payload;
      return;
    }
    await this.services.partialPayloads.deleteBytes(part);
    await this.storePayload(part, payload);
    this.partialPayload = new Uint8Array();
    this.missingParts.shift();
  }

  private async storePayload(part: GroupPart, payload: Uint8Array): Promise<void> {
    const { library, cryptoProvider } = this.services;
    // This check precedes the write, which could otherwise replace a good file of the same name.
    const hash = await cryptoProvider.hashSha256(payload);
    if (hash !== part.hash) throw new RequestError('hashMismatch');
    if (library.decodeText(payload, part) === null) throw new RequestError('invalidMessage');
    const isStored = await library.storePart(this.header, part, payload);
    if (!isStored) throw new RequestError('hashMismatch');
  }

  /** Each part's hash in the listing has been computed again from its stored file. */
  private async confirmGroup(): Promise<void> {
    const { transferId, bookId, chapters } = this.header;
    const { library, cryptoProvider } = this.services;
    const hash = await hashGroupListing(chapters, cryptoProvider);
    // The wearer can delete the book while its last part is being verified.
    const storedRanges = library.findBook(bookId)?.storedRanges ?? [];
    const isStored = listParts(this.header).every((part) => isRangeCovered(part, storedRanges));
    if (!isStored) throw new RequestError('unknownRequest');
    const { stateVersion } = library;
    this.services.sendReply({ type: 'saved', transferId, bookId, hash, stateVersion });
  }

  private countMissingBytes(): number {
    return countPayloadBytes(this.missingParts) - this.partialPayload.length;
  }
}
