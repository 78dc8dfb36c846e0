import { utf8toString } from '@exodus/bytes/utf8.js';

const OFFSET_CORRECTION = /^-?\d+\t/gm;
const LINE_BREAK_WITHOUT_SPACE = /(?<=[-—\u2e80-\uffff])\n/g;

function joinLines(paragraph: string) {
  return paragraph.replace(LINE_BREAK_WITHOUT_SPACE, '').replaceAll('\n', ' ');
}

/** Restores the text of a paginated payload. Its length is exact and its white space is not. */
export function decodePages(payload: Uint8Array) {
  const pages = utf8toString(payload).replace(OFFSET_CORRECTION, '').split('\f').slice(1);
  let text = '';
  for (const page of pages) {
    const startOffset = Number.parseInt(page, 10);
    const paragraphs = page.slice(page.indexOf('\n') + 1).split('\n\n');
    text = text.slice(0, startOffset).padEnd(startOffset) + paragraphs.map(joinLines).join('\n');
  }
  return text;
}
