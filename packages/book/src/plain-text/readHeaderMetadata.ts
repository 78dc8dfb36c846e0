import type { BookMetadata } from '../BookContent';
import { normalizeCharacters } from '../text/characters';
import { hasAozoraMarkup, removeAozoraMarkup } from './aozora';

const HEADER_LENGTH = 2000;
const TITLE_FIELD = /^\s*(?:title|书名|書名) *[:：] *(\S.*)/im;
const AUTHOR_FIELD = /(?:^|》)\s*(?:author|作者|著者|저자) *[:：] *(\S.*)/im;
const BRACKETED_TITLE = /^\s*《([^》\n]+)》 *(?:\n|作者)/;
// Aozora Bunko starts with the title, an optional subtitle, the author and a blank line.
const AOZORA_HEADER = /^([^［\n]{1,60})\n(?:.{1,60}\n)??(.{1,30})\n(?:.{1,30}訳\n)?\n/;

export function readHeaderMetadata(source: string): BookMetadata {
  const header = normalizeCharacters(source.slice(0, HEADER_LENGTH)).replace(/ +$/gm, '');
  const aozoraHeader = hasAozoraMarkup(header) && AOZORA_HEADER.exec(removeAozoraMarkup(header));
  if (aozoraHeader) return { title: aozoraHeader[1], author: aozoraHeader[2] };
  return {
    title: (TITLE_FIELD.exec(header) ?? BRACKETED_TITLE.exec(header))?.[1],
    author: AUTHOR_FIELD.exec(header)?.[1],
  };
}
