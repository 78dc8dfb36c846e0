export type NumeralSystem = 'arabic' | 'roman' | 'cjk' | 'spelled';

export interface Numeral {
  value: number;
  system: NumeralSystem;
}

const ROMAN_NUMERAL = /^(?=.)(?:cm|cd|d?c{0,4})(?:xc|xl|l?x{0,4})(?:ix|iv|v?i{0,4})$/;
const ROMAN_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100, d: 500, m: 1000 };
/** Russian typists and scanners use the Cyrillic letters that look the same. */
const LATIN_BY_CYRILLIC: Record<string, string> = { х: 'x', і: 'i', с: 'c' };

/** The index of an entry is its value. 上, 中 and 下 number the thirds of a work. */
const CJK_DIGITS = [
  '〇○零Ｏ',
  '一壹壱上',
  '二两兩贰貳弐中',
  '三叁參参下',
  '四肆',
  '五伍',
  '六陆陸',
  '七柒漆',
  '八捌',
  '九玖',
];
const CJK_UNITS: Record<string, number> = {
  十: 10,
  拾: 10,
  廿: 20,
  卅: 30,
  百: 100,
  佰: 100,
  千: 1000,
  仟: 1000,
  万: 10_000,
  萬: 10_000,
};

export const CJK_NUMERAL_CHARACTERS = [...CJK_DIGITS, ...Object.keys(CJK_UNITS)].join('');

function parseRomanNumeral(text: string): number {
  let total = 0;
  let previousValue = Infinity;
  for (const letter of text) {
    const value = ROMAN_VALUES[letter] ?? 0;
    total += value > previousValue ? value - 2 * previousValue : value;
    previousValue = value;
  }
  return total;
}

/** Reads both 一百零五 and the positional 一〇五. */
function parseCjkNumeral(text: string): number {
  let total = 0;
  let digits = 0;
  for (const character of text) {
    const unit = CJK_UNITS[character];
    if (unit) total += (digits || 1) * unit;
    digits = unit ? 0 : digits * 10 + CJK_DIGITS.findIndex((entry) => entry.includes(character));
  }
  return total + digits;
}

export function parseNumeral(text: string): Numeral | null {
  if (/^[\d０-９]{1,5}$/.test(text))
    return { value: Number(text.normalize('NFKC')), system: 'arabic' };
  if (text && CJK_NUMERAL_CHARACTERS.includes(text.charAt(0))) {
    return { value: parseCjkNumeral(text), system: 'cjk' };
  }
  const letters = text.normalize('NFKC').toLowerCase();
  const latinLetters = letters.replace(/[хіс]/g, (letter) => LATIN_BY_CYRILLIC[letter] ?? letter);
  if (!ROMAN_NUMERAL.test(latinLetters)) return null;
  return { value: parseRomanNumeral(latinLetters), system: 'roman' };
}
