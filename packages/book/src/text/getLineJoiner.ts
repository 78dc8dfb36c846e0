import { containsCjk, FIRST_WIDE_CHARACTER } from './characters';

/** Returns what replaces the line break between two wrapped lines: a space or nothing. */
export function getLineJoiner(line: string, nextLine: string): string {
  const last = line.charAt(line.length - 1);
  const first = nextLine.charAt(0);
  if (last === '-' || last === '—') return line.charAt(line.length - 2) === ' ' ? ' ' : '';
  if (last < FIRST_WIDE_CHARACTER && first < FIRST_WIDE_CHARACTER) return ' ';
  return containsCjk(last + first) ? '' : ' ';
}
