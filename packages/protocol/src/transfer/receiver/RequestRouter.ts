import { StorageFullError } from '@reader/platform';
import { debounce, remove } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { BookMessage, ChunkMessage, ErrorMessage } from '../../messages';
import type { IncomingTransfer } from '../WatchReceiver';
import { type GroupServices, IncomingGroup } from './IncomingGroup';
import { RequestError } from './RequestError';

const MAX_REQUEST_COUNT = 8;
const INACTIVITY_TIMEOUT_MS = 60_000;
/** Keeps the progress visible between two groups. The watch cannot tell which group is last. */
const COMPLETE_GROUP_DISPLAY_MS = 2_000;

/** Passes headers and chunks to the recent requests, and publishes their progress. */
export class RequestRouter {
  readonly state = createStore<{ incoming: IncomingTransfer | null }>(() => ({ incoming: null }));

  private readonly groups: IncomingGroup[] = [];
  private readonly timerController = new AbortController();
  private readonly scheduleInactivityTimeout = debounce(
    () => this.closeRequests(() => true),
    INACTIVITY_TIMEOUT_MS,
    { signal: this.timerController.signal },
  );
  private readonly scheduleProgressReset = debounce(
    () => this.state.setState({ incoming: null }),
    COMPLETE_GROUP_DISPLAY_MS,
    { signal: this.timerController.signal },
  );

  constructor(private readonly services: GroupServices) {}

  async routeMessage(message: BookMessage | ChunkMessage): Promise<void> {
    const { requestId } = message;
    this.scheduleInactivityTimeout();
    try {
      const group = this.getOrCreateGroup(message);
      if (message.type === 'book') await group.answerHeader();
      else await group.receiveChunk(message);
      // A header arrives while the previous group, whose progress is displayed, still has chunks.
      if (message.type === 'chunk' || !this.state.getState().incoming) this.publishProgress(group);
    } catch (error) {
      this.closeRequests((header) => header.requestId === requestId);
      this.services.sendReply({ type: 'error', requestId, code: getErrorCode(error) });
    }
  }

  /** The stored parts and the partial payload remain for a later request. */
  closeRequests(predicate: (header: BookMessage) => boolean): void {
    const closedGroups = remove(this.groups, ({ header }) => predicate(header));
    if (closedGroups.length > 0) this.state.setState({ incoming: null });
  }

  cancelTimers(): void {
    this.timerController.abort();
  }

  private getOrCreateGroup(message: BookMessage | ChunkMessage): IncomingGroup {
    const knownGroup = this.groups.find(({ header }) => header.requestId === message.requestId);
    if (knownGroup) return knownGroup;
    if (message.type === 'chunk') throw new RequestError('unknownRequest');
    const group = new IncomingGroup(message, this.services);
    this.groups.push(group);
    if (this.groups.length > MAX_REQUEST_COUNT) this.groups.shift();
    return group;
  }

  private publishProgress(group: IncomingGroup): void {
    this.state.setState({ incoming: group.progress });
    if (group.isComplete) this.scheduleProgressReset();
    else this.scheduleProgressReset.cancel();
  }
}

function getErrorCode(error: unknown): ErrorMessage['code'] {
  if (error instanceof RequestError) return error.code;
  // After any other storage error, the request is closed and the phone starts a new one.
  return error instanceof StorageFullError ? 'storageFull' : 'unknownRequest';
}
