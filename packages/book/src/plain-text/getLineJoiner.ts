import { containsCjk, FIRST_WIDE_CODE } from '../text/characters';
import type { SourceLine } from './sourceLines';

/** Returns what replaces the line break between two wrapped lines: a space or nothing. */
export function getLineJoiner({ text, hasIdeographEnd }: SourceLine, nextLine: SourceLine): string {
  if (hasIdeographEnd) return '';
  const last = text.charAt(text.length - 1);
  if (last === '-' || last === '—') return text.charAt(text.length - 2) === ' ' ? ' ' : '';
  if (last.charCodeAt(0) < FIRST_WIDE_CODE && !nextLine.hasWideStart) return ' ';
  return containsCjk(last + nextLine.text.charAt(0)) ? '' : ' ';
}
