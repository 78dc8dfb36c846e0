import { Redirect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useLibrary } from '../library/LibraryContext';
import { BatchImport } from './BatchImport';
import { DuplicateImport } from './DuplicateImport';
import { FailedImport } from './FailedImport';
import type { ImportJob } from './ImportQueue';
import { RunningImport } from './RunningImport';

function SingleImport({ job }: { job: ImportJob }): ReactNode {
  const { state } = job;
  if (state.status === 'failed') return <FailedImport job={job} failure={state.failure} />;
  if (state.status === 'duplicate') return <DuplicateImport bookId={state.bookId} />;
  return <RunningImport job={job} />;
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation('bookImport');
  const { importQueue } = useLibrary();
  const { jobs } = useStore(importQueue.state);
  const [firstJob] = jobs;

  useEffect(() => () => importQueue.clearJobs(), [importQueue]);

  if (!firstJob) return <Redirect href="/" />;
  return (
    <Screen>
      <ScreenHeader title={t('title')} dismissKind="close" />
      {jobs.length === 1 ? <SingleImport job={firstJob} /> : <BatchImport jobs={jobs} />}
    </Screen>
  );
}
