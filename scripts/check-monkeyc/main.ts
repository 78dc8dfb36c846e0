import { findTypeErrors } from './findTypeErrors';
import { readReaderSources } from './readerProject';

async function main(): Promise<void> {
  const errors = await findTypeErrors(readReaderSources());
  for (const error of errors) console.error(error);
  process.exitCode = errors.length > 0 ? 1 : 0;
}

void main();
