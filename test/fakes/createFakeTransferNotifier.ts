import type { TransferNotice, TransferNotifier } from '@reader/phone/src/services/TransferNotifier';
import { createStore } from 'zustand/vanilla';

interface NoticeState {
  activeNotices: TransferNotice[];
  endedNotices: TransferNotice[];
}

export function createFakeTransferNotifier() {
  const state = createStore<NoticeState>(() => ({ activeNotices: [], endedNotices: [] }));
  const cancelListeners = new Set<(transferId: string) => void>();

  function getOtherNotices({ transferId }: TransferNotice) {
    return state.getState().activeNotices.filter((notice) => notice.transferId !== transferId);
  }

  const notifier: TransferNotifier = {
    async showNotice(notice) {
      state.setState({ activeNotices: [...getOtherNotices(notice), notice] });
    },
    async endNotice(notice) {
      state.setState(({ endedNotices }) => ({
        activeNotices: getOtherNotices(notice),
        endedNotices: [...endedNotices, notice],
      }));
    },
    async endOrphanedNotices() {
      state.setState({ activeNotices: [] });
    },
    addCancelListener(listener) {
      cancelListeners.add(listener);
      return () => cancelListeners.delete(listener);
    },
  };

  function pressCancel(transferId: string) {
    for (const listener of cancelListeners) listener(transferId);
  }

  return { ...notifier, state, pressCancel };
}
