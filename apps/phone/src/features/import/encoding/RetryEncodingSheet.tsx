import type { Encoding } from '@reader/book';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { closeScreen } from '../../../ui/closeScreen';
import { useLibrary } from '../../library/LibraryContext';
import { EncodingSheet } from './EncodingSheet';

/** Retries a failed import in an encoding that the user chooses. */
export function RetryEncodingSheet(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { importQueue } = useLibrary();
  const job = useStore(importQueue.state).jobs.find(({ id }) => id === Number(jobId));
  if (!job) return <Redirect href="/" />;

  const retryImport = (encoding: Encoding): void => {
    importQueue.retryJob(job, encoding);
    closeScreen();
  };
  return <EncodingSheet readBytes={job.request.sourceDocument.readBytes} onChoose={retryImport} />;
}
