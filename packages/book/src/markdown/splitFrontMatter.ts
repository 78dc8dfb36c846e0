import { isMap, isSeq, parseDocument } from 'yaml';
import type { BookMetadata } from '../BookContent';

const FRONT_MATTER = /^\s{0,10}--- *\n(\S[^]{0,16000}?)\n(?:---|\.\.\.) *(?:\n|$)/;

function readField(value: unknown): string | undefined {
  const values: unknown[] = isSeq(value) ? value.toJSON() : [value];
  return values.filter((item) => typeof item === 'string').join(', ') || undefined;
}

/** Text between two rules is front matter only if it is a YAML mapping. */
export function splitFrontMatter(source: string): { metadata: BookMetadata; markdown: string } {
  const match = FRONT_MATTER.exec(source);
  // The failsafe schema keeps a title such as 1984 a string.
  const fields = match && parseDocument(match[1] ?? '', { schema: 'failsafe' }).contents;
  if (!match || !isMap(fields)) return { metadata: {}, markdown: source };
  const getField = (name: string): string | undefined => readField(fields.getIn([name]));
  return {
    metadata: { title: getField('title'), author: getField('author') ?? getField('authors') },
    markdown: source.slice(match[0].length),
  };
}
