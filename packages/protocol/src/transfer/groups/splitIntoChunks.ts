import type { ChunkMessage, ResumeStateMessage } from '../../messages';
import type { TransferGroup } from '../Delivery';
import { listParts } from './listParts';

export interface ChunkOptions {
  requestId: string;
  chunkSizeBytes: number;
  /** Without it, every part is included. */
  resumeState?: Pick<ResumeStateMessage, 'missingPartIndexes' | 'partialByteCount'>;
  /** The payloads are UTF-8, and each chunk must end at a code point boundary. */
  isTextOnly?: boolean;
}

const MAX_CODE_POINT_BYTES = 4;

/** Returns the `chunk` messages of one request. A chunk never spans two parts. */
export function splitIntoChunks(group: TransferGroup, options: ChunkOptions): ChunkMessage[] {
  const { requestId, resumeState, chunkSizeBytes } = options;
  if (chunkSizeBytes < MAX_CODE_POINT_BYTES) {
    throw new RangeError(
      `chunkSizeBytes must be at least ${MAX_CODE_POINT_BYTES}, got ${chunkSizeBytes}`,
    );
  }
  const parts = listParts(group.header);
  const partIndexes = resumeState?.missingPartIndexes ?? [...parts.keys()];

  const slices = partIndexes.flatMap((partIndex, missingIndex) => {
    const part = parts[partIndex];
    const payload = group.payloads[partIndex];
    if (!part || !payload) {
      throw new RangeError(`partIndex must be below ${parts.length}, got ${partIndex}`);
    }
    const storedByteCount = missingIndex === 0 ? resumeState?.partialByteCount : 0;
    return slicePayload(payload.subarray(storedByteCount), options).map((data) => ({
      chapterId: part.chapter.id,
      data,
    }));
  });

  const { bookId } = group.header;
  const total = slices.length;
  return slices.map((slice, seq) => ({ type: 'chunk', requestId, bookId, seq, total, ...slice }));
}

function slicePayload(payload: Uint8Array, options: ChunkOptions): Uint8Array[] {
  const slices: Uint8Array[] = [];
  let startIndex = 0;
  while (startIndex < payload.length) {
    let endIndex = startIndex + options.chunkSizeBytes;
    while (options.isTextOnly && isContinuationByte(payload[endIndex])) endIndex--;
    slices.push(payload.subarray(startIndex, endIndex));
    startIndex = endIndex;
  }
  return slices;
}

function isContinuationByte(byte = 0): boolean {
  return byte >= 0x80 && byte <= 0xbf;
}
