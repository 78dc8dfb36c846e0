import { createTimeSlicer, type CryptoProvider } from '@reader/platform';
import { pick } from 'es-toolkit';
import type { BookMessage, TextRange } from '../../messages';
import type { PayloadEncoder, TransferGroup } from '../Delivery';
import { hashGroupListing } from '../groupListing';
import { intersectRanges, sumRangeLengths } from '../textRanges';
import type { WatchChapter } from '../WatchLibrary';
import { type EncodedPart, GroupDraft } from './GroupDraft';
import { readFirstPart } from './readFirstPart';

export { MAX_GROUP_CHAR_COUNT } from './GroupDraft';

export interface GroupSource {
  /** The fields that every header of the transfer shares. */
  book: Omit<BookMessage, 'type' | 'requestId' | 'chapters' | 'hash'>;
  chapters: readonly WatchChapter[];
  /** Limits the groups to this text. By default, they hold all text of `chapters`. */
  ranges?: readonly TextRange[];
  readText: (range: TextRange) => Promise<string>;
  /** The user can change the value between two groups. */
  getChaptersPerSend: () => number;
  encoder: PayloadEncoder;
  cryptoProvider: CryptoProvider;
}

/** Reads and encodes the text of each group only when the caller asks for that group. */
export async function* buildGroups(source: GroupSource): AsyncGenerator<TransferGroup> {
  const totalCharCount = sumRangeLengths(source.ranges ?? source.chapters);
  let builtCharCount = 0;
  const getPercent = (): number => Math.floor((100 * builtCharCount) / totalCharCount);
  let index = 0;
  for await (const { chapters, payloads, charCount } of buildDrafts(source)) {
    const hash = await hashGroupListing(chapters, source.cryptoProvider);
    const startPercent = getPercent();
    builtCharCount += charCount;
    const percentRange: [number, number] = [startPercent, getPercent()];
    const header = { type: 'book' as const, ...source.book, chapters, hash, percentRange };
    yield { index, header, payloads };
    index++;
  }
}

async function* buildDrafts(source: GroupSource): AsyncGenerator<GroupDraft> {
  const yieldIfDue = createTimeSlicer();
  let draft = new GroupDraft();
  for (const chapter of source.chapters) {
    for await (const part of encodeParts(chapter, source)) {
      if (!draft.hasCapacityFor(part)) {
        yield draft;
        draft = new GroupDraft();
      }
      draft.addPart(part);
      await yieldIfDue();
    }
    if (draft.chapters.length >= source.getChaptersPerSend()) {
      yield draft;
      draft = new GroupDraft();
    }
  }
  if (draft.chapters.length > 0) yield draft;
}

async function* encodeParts(
  sourceChapter: WatchChapter,
  { ranges, readText, encoder, cryptoProvider }: GroupSource,
): AsyncGenerator<EncodedPart> {
  const chapter = pick(sourceChapter, ['id', 'title', 'index', 'startOffset', 'endOffset']);
  for (const range of ranges ? intersectRanges([chapter], ranges) : [chapter]) {
    let startOffset = range.startOffset;
    while (startOffset < range.endOffset) {
      const remainder = { startOffset, endOffset: range.endOffset };
      const text = await readFirstPart(readText, remainder, encoder.maxPartCharCount);
      const payload = encoder.encodePart(text);
      const hash = await cryptoProvider.hashSha256(payload);
      const endOffset = startOffset + text.length;
      yield { chapter, header: { startOffset, endOffset, len: payload.length, hash }, payload };
      startOffset = endOffset;
    }
  }
}
