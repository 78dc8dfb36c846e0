import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { Screen, ScreenContent, ScreenFooter } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { Spinner } from '../../../ui/Spinner';
import { useRuntime } from '../../shell/RuntimeContext';
import { useCloseSetup } from '../setup/useCloseSetup';
import { TransportIssueBanners } from '../TransportIssueBanners';
import { PairingCode } from './PairingCode';
import { PairingHero } from './PairingHero';
import { ScanResults } from './ScanResults';

/** Pairs a Wear OS watch by numeric comparison. */
export function PairingScreen(): ReactNode {
  const { t } = useTranslation(['pairing', 'common']);
  const { haptics } = useServices();
  const transport = useRuntime().transports.openPlatform;
  const { pairing } = transport;
  const state = useStore(pairing.state);
  const { step } = state;
  const closeSetup = useCloseSetup();

  useEffect(() => {
    transport.pairing.startScan();
    transport.requestPermissions().catch(console.warn);
    return () => transport.pairing.cancelPairing();
  }, [transport]);

  useEffect(() => {
    if (step === 'paired') haptics.playEffect('success');
    if (step === 'failed') haptics.playEffect('error');
  }, [haptics, step]);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenContent hasFooter>
        <PairingHero state={state} />
        {state.step === 'scanning' && (
          <>
            <TransportIssueBanners families={['openPlatform']} />
            <ScanResults
              candidates={state.candidates}
              onSelect={(id) => pairing.selectCandidate(id)}
            />
          </>
        )}
        {'code' in state && <PairingCode code={state.code} />}
        {(step === 'connecting' || step === 'awaitingWatch') && <Spinner />}
      </ScreenContent>
      <ScreenFooter>
        {step === 'comparing' && (
          <>
            <Button label={t('confirm')} onPress={() => pairing.confirmCode()} />
            <Button variant="text" label={t('reject')} onPress={() => pairing.startScan()} />
          </>
        )}
        {step === 'awaitingWatch' && (
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={() => pairing.startScan()}
          />
        )}
        {step === 'failed' && (
          <Button label={t('common:tryAgain')} onPress={() => pairing.startScan()} />
        )}
        {step === 'paired' && <Button label={t('common:done')} onPress={closeSetup} />}
      </ScreenFooter>
    </Screen>
  );
}
