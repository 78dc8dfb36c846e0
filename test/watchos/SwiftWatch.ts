import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const PACKAGE_DIRECTORY = join(__dirname, '../../apps/watchos');

const reportSchema = z.object({
  replies: z.array(z.string()),
  context: z.string(),
  books: z.record(
    z.string(),
    z.object({ title: z.string(), chapterTitles: z.array(z.string()), text: z.string() }),
  ),
});

function runSwift(swiftArguments: string[]) {
  return execFileSync('swift', swiftArguments, {
    cwd: PACKAGE_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

export function buildSwiftReceiver() {
  runSwift(['build', '--product', 'ReceiveFiles']);
}

/** The storage of one watch. Each `receiveFiles` is a new process of the Swift receiver. */
export class SwiftWatch {
  // Inside the repository, because `swift` can be a wrapper that sees no other directory.
  private readonly directory = mkdtempSync(join(PACKAGE_DIRECTORY, '.build/watch-'));

  receiveFiles(transferFiles: string[]) {
    const paths = transferFiles.map((content, index) => {
      const path = join(this.directory, `${index}.jsonl`);
      writeFileSync(path, content);
      return path;
    });
    const output = runSwift(['run', '--skip-build', 'ReceiveFiles', this.directory, ...paths]);
    return reportSchema.parse(JSON.parse(output));
  }

  deleteBook(bookId: string) {
    rmSync(join(this.directory, 'books', bookId), { recursive: true });
  }

  deleteStorage() {
    rmSync(this.directory, { recursive: true });
  }
}
