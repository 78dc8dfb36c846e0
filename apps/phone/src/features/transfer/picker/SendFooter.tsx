import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSingleton } from '../../../storage/databaseHooks';
import type { Watch } from '../../../storage/rows/watch';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Footnote } from '../../../ui/Footnote';
import type { AsyncValue } from '../../../ui/useAsyncValue';
import { useRuntime } from '../../shell/RuntimeContext';
import { useSendActions } from '../useSendActions';
import type { SendCheck } from './checkSend';

interface SendFooterProps {
  watch: Watch;
  bookId: string;
  chapterIds: readonly string[];
  check: AsyncValue<SendCheck | undefined>;
}

export function SendFooter({ watch, bookId, chapterIds, check }: SendFooterProps): ReactNode {
  const { t } = useTranslation('picker');
  const { database, transferQueue } = useRuntime();
  const { tier } = useSingleton(database.entitlement);
  const { startTransfer, isRunning, refusal } = useSendActions();
  const {
    chapterCount = chapterIds.length,
    fittingChapterCount = chapterCount,
    missingScript,
  } = check.value ?? {};
  const fittingChapterIds = chapterIds.slice(0, fittingChapterCount);

  function getLabel(): string {
    if (fittingChapterCount > 0 && fittingChapterCount < chapterCount) {
      return t('sendFitting', { count: fittingChapterCount });
    }
    return missingScript && watch.info ? t('sendAnyway') : t('sendTo', { name: watch.name });
  }

  return (
    <>
      {refusal && <Banner message={t(`refusals.${refusal}`)} />}
      <Button
        label={getLabel()}
        isDisabled={fittingChapterCount === 0}
        isBusy={check.isLoading || isRunning}
        onPress={() => startTransfer({ watchId: watch.id, bookId, chapterIds: fittingChapterIds })}
      />
      {tier === 'free' && !transferQueue.isPaywallRequired() && (
        <Footnote>{t('freeSync')}</Footnote>
      )}
    </>
  );
}
