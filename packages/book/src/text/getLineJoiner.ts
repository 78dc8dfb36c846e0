import { containsCjk, FIRST_WIDE_CODE, isUnifiedIdeograph } from './characters';

const HYPHEN_CODE = 0x2d;
const EM_DASH_CODE = 0x2014;

/** Returns what replaces the line break between two wrapped lines: a space or nothing. */
export function getLineJoiner(line: string, nextLine: string): string {
  const lastCode = line.charCodeAt(line.length - 1);
  if (isUnifiedIdeograph(lastCode)) return '';
  if (lastCode === HYPHEN_CODE || lastCode === EM_DASH_CODE) return line.at(-2) === ' ' ? ' ' : '';
  const firstCode = nextLine.charCodeAt(0);
  if (lastCode < FIRST_WIDE_CODE && firstCode < FIRST_WIDE_CODE) return ' ';
  return containsCjk(String.fromCharCode(lastCode, firstCode)) ? '' : ' ';
}
