import type { TransferErrorCode } from '@reader/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../ui/Group';
import { Screen, ScreenContent, ScreenFooter } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { TransportIssueBanners } from '../../watches/TransportIssueBanners';
import { WatchTransferSettings } from '../../watches/WatchTransferSettings';
import { ChapterWindow } from './ChapterWindow';
import { MissingTransferScreen } from './MissingTransferScreen';
import { TransferActions } from './TransferActions';
import type { TransferDetails } from './TransferDetails';
import { TransferHero } from './TransferHero';
import { useOutcomeEffects } from './useOutcomeEffects';
import { useTransferDetails } from './useTransferDetails';

/** The failures that smaller transfer settings can prevent. */
const STALL_ERROR_CODES: TransferErrorCode[] = [
  'connectionLost',
  'dataCorrupted',
  'noConfirmation',
];

function TransferStatus({ details }: { details: TransferDetails }): ReactNode {
  const { t } = useTranslation('transfer');
  useOutcomeEffects(details);
  const { watch } = details;
  const { state, error, contentHash } = details.transfer;
  const canSettingsHelp = error ? STALL_ERROR_CODES.includes(error) : state !== 'saved';
  const hasSettings = watch.family === 'fitness' && canSettingsHelp;
  return (
    <Screen>
      <ScreenHeader title={watch.name} dismissKind="minimize" />
      <ScreenContent hasFooter>
        <TransferHero details={details} />
        {(state === 'queued' || state === 'failed') && (
          <TransportIssueBanners families={[watch.family]} />
        )}
        {/* A retry after a chapter edit changes `contentHash`, and the key loads the new list. */}
        <ChapterWindow key={contentHash} details={details} maxRowCount={hasSettings ? 4 : 6} />
        {hasSettings && (
          <Group title={t('settingsTitle')}>
            <WatchTransferSettings watch={watch} />
          </Group>
        )}
      </ScreenContent>
      <ScreenFooter>
        <TransferActions details={details} />
      </ScreenFooter>
    </Screen>
  );
}

export function TransferScreen(): ReactNode {
  const details = useTransferDetails();
  return details ? <TransferStatus details={details} /> : <MissingTransferScreen />;
}
