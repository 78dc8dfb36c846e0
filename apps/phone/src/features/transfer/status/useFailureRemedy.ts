import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../../ui/useAsyncValue';
import { useRuntime } from '../../shell/RuntimeContext';
import { openSetupGuide } from '../../watches/setup/openSetupGuide';
import type { SendActions } from '../useSendActions';
import { findFittingRequest } from './findFittingRequest';
import type { TransferDetails } from './TransferDetails';

interface FailureRemedy {
  label: string;
  onPress: () => void;
}

/** Returns the action that removes the cause of a failure, where trying again would not. */
export function useFailureRemedy(
  { transfer, watch }: TransferDetails,
  startTransfer: SendActions['startTransfer'],
): FailureRemedy | null {
  const { t } = useTranslation(['transfer', 'picker', 'watches']);
  const { transferQueue, transports } = useRuntime();
  const { value: fittingRequest } = useAsyncValue(
    useCallback(() => findFittingRequest(transferQueue, transfer), [transferQueue, transfer]),
  );

  if (transfer.error === 'storageFull' && fittingRequest) {
    return {
      label: t('picker:sendFitting', { count: fittingRequest.chapterIds.length }),
      onPress: () => startTransfer(fittingRequest),
    };
  }
  if (transfer.error === 'readerMissing') {
    return { label: t('watches:openGuide'), onPress: () => openSetupGuide(watch.family) };
  }
  if (watch.family === 'fitness' && transfer.error === 'watchAppOutdated') {
    return {
      label: t('remedies.readerStorePage'),
      onPress: () =>
        void transports.fitness.openReaderStorePage(watch.deviceId).catch(console.warn),
    };
  }
  if (watch.family === 'fitness' && transfer.error === 'noReply') {
    return {
      label: t('remedies.garminConnectStorePage'),
      onPress: () => void transports.fitness.openGarminConnectStorePage().catch(console.warn),
    };
  }
  return null;
}
