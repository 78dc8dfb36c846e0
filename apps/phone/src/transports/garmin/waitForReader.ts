import {
  type Delivery,
  HELLO_MESSAGE,
  TransferError,
  type WatchLink,
  type WatchMessage,
} from '@reader/protocol';
import { noop } from 'es-toolkit';
import type { OpenReaderResult } from '../../services/FitnessTransport';
import { waitForEvent } from '../waitForEvent';

const PROMPT_COUNT = 3;
const PROMPT_TIMEOUT_MS = 40_000;

/** Resolves with the reader's answer to a `hello`, which waits in its mailbox until it runs. */
function probeReader(link: WatchLink, signal: AbortSignal): Promise<WatchMessage | null> {
  const answer = waitForEvent<WatchMessage>(
    { timeoutMs: PROMPT_TIMEOUT_MS, signal },
    (finishWait) => [
      link.addMessageListener(finishWait),
      link.addCloseListener(() => finishWait(null)),
    ],
  );
  // A failed send ends in the timeout, as a lost one does.
  link.sendMessage(HELLO_MESSAGE).catch(noop);
  return answer;
}

/**
 * Resolves when the reader runs or the delivery is aborted. Repeating `openReader` distinguishes
 * a closed reader from a running one whose answers do not reach the phone.
 */
export async function waitForReader(
  openReader: () => Promise<OpenReaderResult>,
  link: WatchLink,
  delivery: Pick<Delivery, 'signal' | 'onWaitingForReader'>,
): Promise<void> {
  const isAborted = (): boolean => delivery.signal.aborted;
  for (let promptIndex = 0; promptIndex < PROMPT_COUNT; promptIndex++) {
    const result = await openReader();
    if (result === 'running' || isAborted()) return;
    if (result === 'notInstalled') throw new TransferError('readerMissing');

    delivery.onWaitingForReader();
    if ((await probeReader(link, delivery.signal)) || isAborted()) return;
  }
  throw new TransferError('readerNotOpen');
}
