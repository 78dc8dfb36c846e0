import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { checkBookFile, ImportError, parseBook } from '@reader/book';

async function inspectBook(file: string): Promise<object> {
  try {
    const fileName = basename(file);
    checkBookFile({ fileName, sizeBytes: (await stat(file)).size });
    const book = await parseBook({ fileName, bytes: await readFile(file) });
    const chapters = book.chapters.map(({ title, startOffset, endOffset }) => ({
      title,
      text: book.text.slice(startOffset, endOffset),
    }));
    return { file, title: book.title, author: book.author, encoding: book.encoding, chapters };
  } catch (error) {
    if (error instanceof ImportError) return { file, error: error.message, code: error.code };
    return { file, error: String(error) };
  }
}

async function printBooks(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('usage: npm run inspect-book -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) console.log(JSON.stringify(await inspectBook(file)));
}

void printBooks(process.argv.slice(2));
