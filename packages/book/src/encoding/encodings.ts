/** Keys are the labels of the WHATWG Encoding Standard; values are the names that users know. */
const NAME_BY_ENCODING = {
  'utf-8': 'UTF-8',
  'utf-16le': 'UTF-16 LE',
  'utf-16be': 'UTF-16 BE',
  gb18030: 'GBK',
  big5: 'Big5',
  shift_jis: 'Shift JIS',
  'euc-kr': 'EUC-KR',
  'windows-1251': 'Windows-1251',
  'koi8-r': 'KOI8-R',
  'windows-1252': 'Latin-1',
};

export type Encoding = keyof typeof NAME_BY_ENCODING;

/** In order of preference, which decides between equally likely encodings. */
export const SUPPORTED_ENCODINGS = Object.keys(NAME_BY_ENCODING) as Encoding[];

function isSupportedEncoding(label: string): label is Encoding {
  return SUPPORTED_ENCODINGS.some((encoding) => encoding === label);
}

export function isUtf16(encoding: Encoding): boolean {
  return encoding === 'utf-16le' || encoding === 'utf-16be';
}

export function getEncodingName(label: string): string {
  return isSupportedEncoding(label) ? NAME_BY_ENCODING[label] : label;
}
