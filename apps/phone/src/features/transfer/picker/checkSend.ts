import type { GarminFonts } from '@reader/protocol';
import { intersection } from 'es-toolkit';
import {
  findMissingScripts,
  type MissingScript,
} from '../../../transports/garmin/findMissingScripts';
import type { PhoneRuntime } from '../../shell/PhoneRuntime';
import type { TransferEstimate, TransferRequest } from '../queue/TransferQueue';

const LONG_SEND_SECONDS = 300;
const SAMPLE_CHAR_COUNT = 4_000;
/** What Garmin's worldwide models cover. It stands in until the reader has reported its fonts. */
const WORLDWIDE_FONTS: Pick<GarminFonts, 'scripts'> = { scripts: ['latin', 'cyrillic', 'greek'] };

type CheckDependencies = Pick<
  PhoneRuntime,
  'database' | 'bookRepository' | 'transferQueue' | 'watchCopies'
>;

/** What the user should know before a Send. */
export interface SendCheck extends TransferEstimate {
  chapterCount: number;
  /** A script of the text that a Garmin watch cannot draw. */
  missingScript?: MissingScript;
  /** A few chapters to offer instead of a selection that is slow on a Garmin watch. */
  nextChapterIds?: string[];
}

export async function checkSend(
  dependencies: CheckDependencies,
  request: TransferRequest,
): Promise<SendCheck> {
  const { database, transferQueue } = dependencies;
  const chapterCount = request.chapterIds.length;
  const estimate = { ...(await transferQueue.estimateTransfer(request)), chapterCount };
  const { family, info, chaptersPerSend } = database.watches.getRow(request.watchId);
  if (family !== 'fitness') return estimate;

  const sample = await readSample(dependencies, request);
  const [missingScript] = findMissingScripts(sample, info?.fonts ?? WORLDWIDE_FONTS);
  if (estimate.seconds <= LONG_SEND_SECONDS) return { ...estimate, missingScript };

  const unreadIds = await findUnreadChapterIds(dependencies, request);
  const nextChapterIds =
    unreadIds.length > chaptersPerSend ? unreadIds.slice(0, chaptersPerSend) : undefined;
  return { ...estimate, missingScript, nextChapterIds };
}

/** Returns the start of the first, the middle and the last selected chapter. */
async function readSample(
  { bookRepository }: CheckDependencies,
  { bookId, chapterIds }: TransferRequest,
): Promise<string> {
  const sampleIds = [0, Math.floor(chapterIds.length / 2), -1].map((index) => chapterIds.at(index));
  const chapters = await bookRepository.loadChapters(bookId);
  let sample = '';
  for (const chapter of chapters.filter(({ id }) => sampleIds.includes(id))) {
    const endOffset = Math.min(chapter.endOffset, chapter.startOffset + SAMPLE_CHAR_COUNT);
    sample += await bookRepository.readText(bookId, {
      startOffset: chapter.startOffset,
      endOffset,
    });
  }
  return sample;
}

/** Returns the selected chapters from the reading position on that the watch lacks. */
async function findUnreadChapterIds(
  { watchCopies }: CheckDependencies,
  { watchId, bookId, chapterIds }: TransferRequest,
): Promise<string[]> {
  return intersection(await watchCopies.findNextChapterIds(watchId, bookId, Infinity), chapterIds);
}
