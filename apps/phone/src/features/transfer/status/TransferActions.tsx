import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnfinished } from '../../../storage/rows/transfer';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { closeScreen } from '../../../ui/closeScreen';
import { useRuntime } from '../../shell/RuntimeContext';
import { useSendActions } from '../useSendActions';
import type { TransferDetails } from './TransferDetails';
import { useFailureRemedy } from './useFailureRemedy';

function RetryActions({ details }: { details: TransferDetails }): ReactNode {
  const { t } = useTranslation(['transfer', 'common', 'picker']);
  const { startTransfer, retryTransfer, isRunning, refusal } = useSendActions();
  const remedy = useFailureRemedy(details, startTransfer);
  const { id, state } = details.transfer;
  return (
    <>
      {refusal && <Banner message={t(`picker:refusals.${refusal}`)} />}
      {remedy && <Button {...remedy} isBusy={isRunning} />}
      <Button
        variant={remedy ? 'text' : 'primary'}
        label={state === 'cancelled' ? t('resume') : t('common:tryAgain')}
        isBusy={isRunning}
        onPress={() => retryTransfer(id)}
      />
    </>
  );
}

export function TransferActions({ details }: { details: TransferDetails }): ReactNode {
  const { t } = useTranslation('common');
  const { transferQueue } = useRuntime();
  const { transfer } = details;
  if (transfer.state === 'saved') return <Button label={t('done')} onPress={closeScreen} />;
  if (!isUnfinished(transfer)) return <RetryActions details={details} />;
  return (
    <Button
      variant="secondary"
      label={t('cancel')}
      onPress={() => void transferQueue.cancelTransfer(transfer.id).catch(console.warn)}
    />
  );
}
