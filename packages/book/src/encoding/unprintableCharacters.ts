// Control and private-use characters make up about a tenth of random data in every encoding.
const UNPRINTABLE_CHARACTER = /(?!\s)[\p{Cc}\p{Co}]/gu;
const MAX_UNPRINTABLE_SHARE = 0.04;
const TOLERATED_UNPRINTABLE_COUNT = 3;

export function countUnprintableCharacters(sample: string): number {
  return sample.match(UNPRINTABLE_CHARACTER)?.length ?? 0;
}

export function isBinary(sample: string): boolean {
  const maxCount = Math.max(TOLERATED_UNPRINTABLE_COUNT, sample.length * MAX_UNPRINTABLE_SHARE);
  return countUnprintableCharacters(sample) > maxCount;
}
