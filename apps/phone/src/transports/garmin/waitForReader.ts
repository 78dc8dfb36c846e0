import {
  type Delivery,
  PROTOCOL_VERSION,
  startActiveTimer,
  TransferError,
  type WatchLink,
} from '@reader/protocol';
import { noop } from 'es-toolkit';
import type { OpenReaderResult } from '../../services/FitnessTransport';

const PROMPT_COUNT = 3;
const PROMPT_TIMEOUT_MS = 40_000;

/** Resolves with true when the reader answers a `hello`, which waits in its mailbox until then. */
function probeReader(link: WatchLink, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    const handleNoAnswer = (): void => finishProbe(false);
    const removeListener = link.addMessageListener(() => finishProbe(true));
    const cancelTimer = startActiveTimer(PROMPT_TIMEOUT_MS, handleNoAnswer);
    const removeCloseListener = link.addCloseListener(handleNoAnswer);
    signal.addEventListener('abort', handleNoAnswer);

    function finishProbe(hasAnswered: boolean): void {
      removeListener();
      cancelTimer();
      removeCloseListener();
      signal.removeEventListener('abort', handleNoAnswer);
      resolve(hasAnswered);
    }

    // A failed send ends in the timeout, as a lost one does.
    link.sendMessage({ type: 'hello', protocolVersion: PROTOCOL_VERSION }).catch(noop);
  });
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
