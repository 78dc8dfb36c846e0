import type { LucideIcon } from 'lucide-react-native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconCircle } from '../../ui/IconCircle';
import { ScreenContent, ScreenFooter } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLibrary } from '../library/LibraryContext';
import type { ImportFailure } from './importDocument';
import type { ImportJob } from './ImportQueue';
import { useDocumentPicker } from './useDocumentPicker';
import { useFailureDescription } from './useFailureDescription';

const FAILURE_ICONS: Partial<Record<ImportFailure, LucideIcon>> = {
  unsupportedFormat: FileQuestionMark,
  binaryFile: FileQuestionMark,
  archiveTooLarge: FileArchive,
  drmProtected: Lock,
  storageFull: HardDrive,
};

interface FailedImportProps {
  job: ImportJob;
  failure: ImportFailure;
}

export function FailedImport({ job, failure }: FailedImportProps): ReactNode {
  const { t } = useTranslation('bookImport');
  const { haptics } = useServices();
  const { importQueue } = useLibrary();
  const { title, message, recovery } = useFailureDescription(job, failure);
  const openPicker = useDocumentPicker((documents) => {
    importQueue.clearJobs();
    importQueue.addRequests(documents.map((sourceDocument) => ({ sourceDocument })));
  });

  useAnnouncement(title);
  useEffect(() => haptics.playEffect('error'), [haptics]);

  const picture = <IconCircle icon={FAILURE_ICONS[failure] ?? FileX} tone="warning" size={96} />;
  return (
    <>
      <ScreenContent hasFooter>
        <EmptyState picture={picture} title={title} message={message}>
          <AppText variant="captionLabel" color="secondaryText" isCentered numberOfLines={2}>
            {job.request.sourceDocument.fileName}
          </AppText>
        </EmptyState>
      </ScreenContent>
      <ScreenFooter>
        {recovery && <Button {...recovery} />}
        <Button
          label={t('tryAnotherFile')}
          variant={recovery ? 'text' : 'primary'}
          onPress={openPicker}
        />
      </ScreenFooter>
    </>
  );
}
