import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconCircle } from '../../ui/IconCircle';
import { ListRow } from '../../ui/ListRow';
import { Spinner } from '../../ui/Spinner';
import { spacing } from '../../ui/tokens';
import { BookCover } from '../library/BookCover';
import type { ImportFailure } from './importDocument';
import type { ImportJob } from './ImportQueue';
import { useFailureDescription } from './useFailureDescription';
import { useJobBook } from './useJobBook';

const LEADING_WIDTH = 36;

function FailedJobRow({ job, failure }: { job: ImportJob; failure: ImportFailure }): ReactNode {
  const { title, message, recovery } = useFailureDescription(job, failure);
  return (
    <View style={styles.failedRow}>
      <IconCircle icon={TriangleAlert} tone="warning" size={LEADING_WIDTH} />
      <View style={styles.failureText}>
        <AppText>{job.request.sourceDocument.fileName}</AppText>
        <AppText variant="captionLabel" color="warning">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
        {recovery && (
          <View style={styles.recovery}>
            <Button variant="text" {...recovery} />
          </View>
        )}
      </View>
    </View>
  );
}

export const ImportJobRow = memo(function ImportJobRow({ job }: { job: ImportJob }): ReactNode {
  const { t } = useTranslation(['bookImport', 'common']);
  const book = useJobBook(job);
  const { state } = job;

  if (state.status === 'failed') return <FailedJobRow job={job} failure={state.failure} />;
  if (book) {
    const chapterCount = t('common:chapterCount', { count: book.chapterCount });
    return (
      <ListRow
        title={book.title}
        subtitle={state.status === 'duplicate' ? t('duplicate.title') : chapterCount}
        leading={
          <View style={styles.cover}>
            <BookCover book={book} width={LEADING_WIDTH} />
          </View>
        }
      />
    );
  }
  const isIdle = state.status === 'waiting' || state.status === 'cancelled';
  return (
    <ListRow
      title={job.request.sourceDocument.fileName}
      subtitle={isIdle ? t(state.status) : undefined}
      leading={<IconCircle icon={FileText} tone="neutral" size={LEADING_WIDTH} />}
      trailing={isIdle ? null : <Spinner />}
    />
  );
});

const styles = StyleSheet.create({
  cover: { paddingVertical: spacing.md },
  failedRow: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  failureText: { flex: 1 },
  recovery: { alignSelf: 'flex-start', marginBottom: -spacing.md },
});
