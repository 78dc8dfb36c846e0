import { ImportError } from '../ImportError';
import { scaleProgress, type Task } from '../Task';
import { decodeText } from './decodeText';
import { detectEncoding } from './detectEncoding';
import type { Encoding } from './encodings';
import { countUnprintableCharacters, isBinary } from './unprintableCharacters';

const SAMPLE_LENGTH = 8192;

function checkIsText(source: string, encoding: Encoding): void {
  const sample = source.slice(0, SAMPLE_LENGTH);
  if (!isBinary(sample)) return;
  const count = countUnprintableCharacters(sample);
  throw new ImportError(
    'binaryFile',
    `File is not text: ${count} of its first ${sample.length} characters in ${encoding} are unprintable`,
  );
}

export function* decodeFile(
  bytes: Uint8Array,
  selectedEncoding?: Encoding,
): Task<{ chunks: string[]; encoding: Encoding }> {
  const encoding = selectedEncoding ?? (yield* scaleProgress(detectEncoding(bytes), 0, 0.3));
  const chunks = yield* scaleProgress(decodeText(bytes, encoding), 0.3, 1);
  checkIsText(chunks[0] ?? '', encoding);
  return { chunks, encoding };
}
