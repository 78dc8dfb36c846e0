import type { Confirmation } from '@reader/phone/src/services/DialogService';
import { createStore } from 'zustand/vanilla';

export interface OpenDialog extends Confirmation {
  answerDialog: (isConfirmed: boolean) => void;
}

/** A dialog stays in `state` until the test or the preview answers it. */
export function createFakeDialogs() {
  const state = createStore<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

  function requestConfirmation(confirmation: Confirmation) {
    return new Promise<boolean>((resolve) => {
      function answerDialog(isConfirmed: boolean) {
        state.setState({ dialog: null });
        resolve(isConfirmed);
      }
      state.setState({ dialog: { ...confirmation, answerDialog } });
    });
  }

  return { state, requestConfirmation };
}
