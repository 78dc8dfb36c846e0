import { MAX_FILE_BYTES, MAX_INFLATED_BYTES } from '@reader/book';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatBytes } from '../../i18n/formatQuantities';
import { useLibrary } from '../library/LibraryContext';
import type { ImportFailure } from './importDocument';
import type { ImportJob } from './ImportQueue';

const SIZE_LIMITS = {
  maxFileSize: formatBytes(MAX_FILE_BYTES),
  maxInflatedSize: formatBytes(MAX_INFLATED_BYTES),
};
const TRANSIENT_FAILURES: ImportFailure[] = ['storageFull', 'unreadable', 'unexpected'];

interface FailureDescription {
  title: string;
  message: string;
  /** Absent when this file can never be imported. */
  recovery?: { label: string; onPress: () => void };
}

export function useFailureDescription(job: ImportJob, failure: ImportFailure): FailureDescription {
  const { t } = useTranslation(['bookImport', 'common']);
  const { importQueue } = useLibrary();
  const title = t(`failures.${failure}.title`);
  const message = t(`failures.${failure}.message`, SIZE_LIMITS);

  if (failure === 'binaryFile') {
    const onPress = (): void => router.navigate(`/import/encoding?jobId=${job.id}`);
    return { title, message, recovery: { label: t('encoding.choose'), onPress } };
  }
  if (TRANSIENT_FAILURES.includes(failure)) {
    const onPress = (): void => importQueue.retryJob(job);
    return { title, message, recovery: { label: t('common:tryAgain'), onPress } };
  }
  return { title, message };
}
