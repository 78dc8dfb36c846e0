import type { WatchFamily } from '@reader/protocol';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Footnote } from '../../../ui/Footnote';
import { ScreenFooter } from '../../../ui/Screen';
import { useRuntime } from '../../shell/RuntimeContext';
import { needsSetup, type WatchEntry } from '../watchAvailability';
import { useCloseSetup } from './useCloseSetup';

interface SetupActionsProps {
  family: WatchFamily;
  /** The saved watches of `family`. */
  watches: WatchEntry[];
}

interface WatchCounts {
  pairedCount: number;
  /** Paired watches that have the reader. */
  readyCount: number;
}

function countWatches(watches: WatchEntry[]): WatchCounts {
  return {
    pairedCount: watches.filter(({ availability }) => availability !== 'unpaired').length,
    readyCount: watches.filter((watch) => !needsSetup(watch)).length,
  };
}

export function SetupActions({ family, watches }: SetupActionsProps): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const { transports, watchRegistry } = useRuntime();
  const closeSetup = useCloseSetup();
  const [search, setSearch] = useState<{ isRunning: boolean; initialCounts: WatchCounts }>();
  const counts = countWatches(watches);
  const { pairedCount, readyCount } = counts;
  const isSearchUnsuccessful = search?.isRunning === false && isEqual(search.initialCounts, counts);
  const garminWithoutReader = watches.find(
    (watch) => watch.family === 'fitness' && watch.availability === 'readerMissing',
  );

  async function findWatches(): Promise<void> {
    watchRegistry.restoreForgottenWatches(family);
    if (family === 'openPlatform') {
      router.navigate('/watches/add/pair');
      return;
    }
    setSearch({ isRunning: true, initialCounts: counts });
    if (family === 'fitness') await transports.fitness.selectWatches().catch(console.warn);
    else await transports.phoneMaker?.refreshWatches();
    setSearch({ isRunning: false, initialCounts: counts });
  }

  function openReaderStorePage(deviceId: string): void {
    transports.fitness.openReaderStorePage(deviceId).catch(console.warn);
  }

  const hasOtherAction = garminWithoutReader !== undefined || readyCount > 0;
  return (
    <ScreenFooter>
      {isSearchUnsuccessful && (
        <Banner message={t(pairedCount > readyCount ? 'readerStillMissing' : 'notFound')} />
      )}
      {garminWithoutReader && (
        <Button
          label={t('installOn', { name: garminWithoutReader.name })}
          onPress={() => openReaderStorePage(garminWithoutReader.deviceId)}
        />
      )}
      {!garminWithoutReader && readyCount > 0 && (
        <Button label={t('common:done')} onPress={closeSetup} />
      )}
      <Button
        variant={hasOtherAction ? 'text' : 'primary'}
        label={t(readyCount > 0 ? 'findAnother' : 'findWatch')}
        isBusy={search?.isRunning}
        onPress={() => void findWatches()}
      />
      {family === 'openPlatform' && !hasOtherAction && <Footnote>{t('permissionNote')}</Footnote>}
    </ScreenFooter>
  );
}
