import { formatPercent } from '@reader/common/src/page/ProgressBar';
import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { closeScreen } from '../../ui/closeScreen';
import { Hero } from '../../ui/Hero';
import { IconCircle } from '../../ui/IconCircle';
import { ProgressRing } from '../../ui/ProgressRing';
import { ScreenFooter } from '../../ui/Screen';
import { Separator } from '../../ui/Separator';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLibrary } from '../library/LibraryContext';
import { ImportJobRow } from './ImportJobRow';
import { type ImportJob, isJobPending } from './ImportQueue';

const PICTURE_SIZE = 96;

interface BatchProps {
  jobs: readonly ImportJob[];
}

function BatchProgress({ jobs }: BatchProps): ReactNode {
  const { t } = useTranslation('bookImport');
  const progress = useStore(useLibrary().importQueue.progress);
  const finishedCount = jobs.filter((job) => !isJobPending(job)).length;
  const fraction = (finishedCount + progress.fraction) / jobs.length;
  const picture = (
    <ProgressRing fraction={fraction} label={t('progress')} size={PICTURE_SIZE}>
      <AppText variant="headline" isTabular maxFontSizeMultiplier={1.3}>
        {formatPercent(fraction)}
      </AppText>
    </ProgressRing>
  );
  return (
    <Hero
      picture={picture}
      title={t('batch.importing', { fileNumber: finishedCount + 1, fileCount: jobs.length })}
      message={t(`stages.${progress.stage}`)}
    />
  );
}

function BatchResult({ jobs }: BatchProps): ReactNode {
  const { t } = useTranslation('bookImport');
  const addedCount = jobs.filter(({ state }) => state.status === 'imported').length;
  const failedCount = jobs.filter(({ state }) => state.status === 'failed').length;
  const hasAdded = addedCount > 0;
  const title = hasAdded ? t('batch.added', { count: addedCount }) : t('batch.noneAdded');
  useAnnouncement(title);
  const picture = (
    <IconCircle
      icon={hasAdded ? Check : FileX}
      tone={hasAdded ? 'accent' : 'warning'}
      size={PICTURE_SIZE}
    />
  );
  return (
    <Hero
      picture={picture}
      title={title}
      message={failedCount > 0 ? t('batch.failed', { count: failedCount }) : undefined}
    />
  );
}

/** The progress and the outcomes of several files. Failures move to the top at the end. */
export function BatchImport({ jobs }: BatchProps): ReactNode {
  const { t } = useTranslation('common');
  const { importQueue } = useLibrary();
  const isRunning = jobs.some(isJobPending);
  return (
    <>
      <FlashList
        // A new list measures the reordered rows again, and starts at the top.
        key={isRunning ? 'progress' : 'result'}
        data={isRunning ? jobs : partition(jobs, ({ state }) => state.status === 'failed').flat()}
        keyExtractor={({ id }) => String(id)}
        // FlashList does not update an `ItemSeparatorComponent` when its row stops being the last.
        renderItem={({ item }) => (
          <>
            <ImportJobRow job={item} />
            <Separator />
          </>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          isRunning ? <BatchProgress jobs={jobs} /> : <BatchResult jobs={jobs} />
        }
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.list}
      />
      <Separator />
      <ScreenFooter>
        {isRunning ? (
          <Button
            label={t('cancel')}
            variant="secondary"
            onPress={() => importQueue.cancelPendingJobs()}
          />
        ) : (
          <Button label={t('done')} onPress={closeScreen} />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.lg },
  list: { paddingHorizontal: spacing.gutter },
});
