import type { Task } from '../Task';

const DATA_MARKER = ';base64,';
/** Shorter data stays, because it can be an example in a code block. */
const MIN_DATA_LENGTH = 1000;

/** Empties the data URLs in which word processors export images. A cut would turn them into text. */
export function* removeEmbeddedData(markdown: string): Task<string> {
  const [firstPart = '', ...dataParts] = markdown.split(DATA_MARKER);
  const parts = [firstPart];
  for (const [index, part] of dataParts.entries()) {
    const dataLength = part.search(/[^\w+/=]|$/);
    parts.push(dataLength >= MIN_DATA_LENGTH ? part.slice(dataLength) : part);
    yield index / dataParts.length;
  }
  return parts.join(DATA_MARKER);
}
