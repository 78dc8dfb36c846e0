import { HELLO_MESSAGE, openWatchReceiver, type WatchMessage } from '@reader/protocol';
import { delay, limitAsync } from 'es-toolkit';
import type { FakeWatchOptions } from '../conditions';
import { feedCompleteGroups } from '../transfer/feedCompleteGroups';
import { decodeTransferFile } from './decodeTransferFile';
import { FakeWatchSession, type QueuedFile } from './FakeWatchSession';

const PROGRESS_INTERVAL_MS = 100;

/**
 * An Apple Watch whose reader is on screen. As in WatchConnectivity, files and replies wait in a
 * queue while the link is down, and the system retransmits, so loss only costs time.
 */
export async function createFakeAppleWatch(options: FakeWatchOptions) {
  const { phoneConditions, watchConditions, phoneStorage, watchStorage, cryptoProvider } = options;
  const receiver = await openWatchReceiver({
    fileStore: watchStorage.fileStore,
    cryptoProvider,
    screen: { shape: 'square', width: 198, height: 242 },
  });
  const watchSession = new FakeWatchSession(() => void transmitFiles());
  const queuedReplies: WatchMessage[] = [];
  let contextMessages: WatchMessage[] = [];

  const transmitFiles = limitAsync(async () => {
    for (const file of watchSession.getQueuedFiles()) await transmitFile(file);
  }, 1);

  function isLinkUp() {
    const { isPaired, isInRange, isReaderInstalled } = watchConditions.getState();
    return isPaired && isInRange && isReaderInstalled && phoneConditions.getState().isBluetoothOn;
  }

  async function transmitFile(file: QueuedFile) {
    const canTransmit = () => isLinkUp() && watchSession.getQueuedFiles().includes(file);
    const content = await phoneStorage.fileStore.readText(file.path);
    if (!canTransmit()) return;
    if (content === null) {
      watchSession.finishFile(file, 'fileUnreadable');
      return;
    }
    await delay(watchConditions.getState().latencyMs);
    while (file.fraction < 1) {
      const { bytesPerSecond, lossRate } = watchConditions.getState();
      const fractionPerMs = (bytesPerSecond * (1 - lossRate)) / 1_000 / content.length;
      const durationMs = Math.min(Math.ceil(1 / fractionPerMs), PROGRESS_INTERVAL_MS);
      await delay(durationMs);
      if (!canTransmit()) return;
      watchSession.reportProgress(file, Math.min(file.fraction + durationMs * fractionPerMs, 1));
    }
    watchSession.finishFile(file);
    await feedCompleteGroups(receiver, decodeTransferFile(content));
    await publishContext();
  }

  /** The receiver answers `hello` with the messages that the application context holds. */
  function publishContext() {
    return receiver.handleMessage(HELLO_MESSAGE);
  }

  function updateSession() {
    const { isPaired, isReaderInstalled } = watchConditions.getState();
    const isReachable = isLinkUp();
    const applicationContext = contextMessages.map((message) => JSON.stringify(message)).join('\n');
    watchSession.isPaired = isPaired;
    watchSession.updateWatch({
      isReaderInstalled,
      isReachable,
      ...(isReachable && { applicationContext }),
    });
    if (!isReachable) return;
    for (const reply of queuedReplies.splice(0)) watchSession.receiveReply(JSON.stringify(reply));
  }

  async function sendReply(message: WatchMessage, delayMs: number) {
    await delay(delayMs);
    queuedReplies.push(message);
    updateSession();
  }

  async function applyConditions() {
    updateSession();
    await publishContext();
    await transmitFiles();
  }

  receiver.addMessageListener((message) => {
    const { sendsSaved, latencyMs, confirmDelayMs } = watchConditions.getState();
    if (message.type === 'error') void sendReply(message, latencyMs);
    if (message.type === 'saved' && sendsSaved) void sendReply(message, latencyMs + confirmDelayMs);
    if (message.type === 'watchInfo') contextMessages = [];
    if (message.type === 'watchInfo' || message.type === 'bookState') {
      contextMessages.push(message);
      updateSession();
    }
  });
  phoneConditions.subscribe(() => void applyConditions());
  watchConditions.subscribe(() => void applyConditions());
  await applyConditions();

  return { watchSession, receiver };
}
