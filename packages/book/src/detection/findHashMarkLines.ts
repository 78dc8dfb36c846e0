import type { Task } from '../Task';
import { MAX_TITLE_COUNT } from './collectCandidates';
import { type Line, readLine } from './Line';

const MAX_LINE_LENGTH = 200;

/** Finds the Markdown `#` and `##` headings of a plain-text file. */
export function* findHashMarkLines(text: string): Task<Line[]> {
  const lines: Line[] = [];
  let offset = 0;
  do {
    const line = readLine(text, offset);
    if (line.text.length <= MAX_LINE_LENGTH && /^##? \S/.test(line.text)) lines.push(line);
    yield offset / text.length;
    offset = text.indexOf('\n#', offset) + 1;
  } while (offset > 0 && lines.length < MAX_TITLE_COUNT);
  return lines;
}
