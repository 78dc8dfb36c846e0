import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useRuntime } from '../shell/RuntimeContext';
import type { SendResult, TransferRequest } from './queue/TransferQueue';

type SendCommand = () => Promise<SendResult>;

export interface SendActions {
  /** Replaces the current screen with the new transfer. */
  startTransfer: (request: TransferRequest) => void;
  retryTransfer: (transferId: string) => void;
  isRunning: boolean;
  /** Why the last action started no transfer. */
  refusal: 'storageFull' | 'failed' | null;
}

/** An action that needs a plan opens the Paywall, and runs again when the user returns with one. */
export function useSendActions(): SendActions {
  const { transferQueue } = useRuntime();
  const navigation = useNavigation();
  const [isRunning, setIsRunning] = useState(false);
  const [refusal, setRefusal] = useState<SendActions['refusal']>(null);
  const interruptedCommandRef = useRef<SendCommand>(null);

  const runCommand = useCallback(async (command: SendCommand) => {
    setIsRunning(true);
    const { status } = await command().catch(() => ({ status: 'failed' as const }));
    setIsRunning(false);
    setRefusal(status === 'storageFull' || status === 'failed' ? status : null);
    if (status === 'paywall') {
      interruptedCommandRef.current = command;
      router.navigate('/paywall?origin=send');
    }
  }, []);

  useFocusEffect(
    useCallback(() => {
      const command = interruptedCommandRef.current;
      interruptedCommandRef.current = null;
      if (command && !transferQueue.isPaywallRequired()) void runCommand(command);
    }, [transferQueue, runCommand]),
  );

  async function enqueueAndOpen(request: TransferRequest): Promise<SendResult> {
    const result = await transferQueue.enqueueTransfer(request);
    // After the user has left, `replace` would remove another screen.
    if (result.status === 'queued' && navigation.isFocused()) {
      router.replace(`/transfers/${result.transferId}`);
    }
    return result;
  }

  return {
    startTransfer: (request) => void runCommand(() => enqueueAndOpen(request)),
    retryTransfer: (transferId) => void runCommand(() => transferQueue.retryTransfer(transferId)),
    isRunning,
    refusal,
  };
}
