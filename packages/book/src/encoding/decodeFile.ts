import { ImportError } from '../ImportError';
import { scaleProgress, type Task } from '../Task';
import { decodeText } from './decodeText';
import { detectEncoding } from './detectEncoding';
import type { Encoding } from './encodings';

const SAMPLE_LENGTH = 8192;
// Control and private-use characters make up about a tenth of random data in every encoding.
const NON_TEXT_CHARACTER = /(?!\s)[\p{Cc}\p{Co}]/gu;
const MAX_NON_TEXT_SHARE = 0.04;
const TOLERATED_NON_TEXT_COUNT = 3;

function checkIsText(source: string, encoding: Encoding): void {
  const sample = source.slice(0, SAMPLE_LENGTH);
  const count = sample.match(NON_TEXT_CHARACTER)?.length ?? 0;
  if (count > Math.max(TOLERATED_NON_TEXT_COUNT, sample.length * MAX_NON_TEXT_SHARE)) {
    throw new ImportError(
      'binaryFile',
      `File is not text: ${count} of its first ${sample.length} characters in ${encoding} are unprintable`,
    );
  }
}

export function* decodeFile(
  bytes: Uint8Array,
  selectedEncoding?: Encoding,
): Task<{ source: string; encoding: Encoding }> {
  const encoding = selectedEncoding ?? (yield* scaleProgress(detectEncoding(bytes), 0, 0.3));
  const source = yield* scaleProgress(decodeText(bytes, encoding), 0.3, 1);
  checkIsText(source, encoding);
  return { source, encoding };
}
