import { upperFirst } from 'es-toolkit';
import { formatTitle } from './text/titles';

const NOTION_PAGE_ID = / [\da-f]{32}$/;

/** Turns "the_time-machine (1).txt" into "The time machine". */
export function cleanFileName(fileName: string): string {
  const baseName = fileName.replace(/(?: ?\(\d{1,2}\))?\.\w+$/, '').replace(NOTION_PAGE_ID, '');
  const name = /《(.+?)》/.exec(baseName)?.[1] ?? baseName;
  // A name that has spaces means its hyphens.
  const wordSeparator = name.includes(' ') ? /_/g : /_|(?<!\d)-|-(?!\d)/g;
  return formatTitle(upperFirst(name.replace(wordSeparator, ' '))) || formatTitle(fileName);
}
