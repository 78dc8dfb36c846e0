import { containsCjk } from '../text/characters';
import type { SourceLine } from './sourceLines';

/** Returns what replaces the line break between two wrapped lines: a space or nothing. */
export function getLineJoiner(line: SourceLine, nextLine: SourceLine): string {
  if (line.endsInCjkLetter) return '';
  const last = line.text.charAt(line.text.length - 1);
  if (last === '-' || last === '—') return line.text.at(-2) === ' ' ? ' ' : '';
  if (!line.hasWideEnd && !nextLine.hasWideStart) return ' ';
  return containsCjk(last + nextLine.text.charAt(0)) ? '' : ' ';
}
