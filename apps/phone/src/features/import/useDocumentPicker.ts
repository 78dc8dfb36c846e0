import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SourceDocument } from '../../services/DocumentSource';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that opens the file picker. `onPick` receives at least one document. */
export function useDocumentPicker(onPick: (documents: SourceDocument[]) => void): () => void {
  const { t } = useTranslation(['bookImport', 'common']);
  const { documentSource, dialogs } = useServices();
  const isOpenRef = useRef(false);

  async function pickDocuments(): Promise<SourceDocument[]> {
    try {
      return await documentSource.pickDocuments();
    } catch {
      const shouldRetry = await dialogs.requestConfirmation({
        title: t('pickerFailure.title'),
        message: t('pickerFailure.message'),
        confirmLabel: t('common:tryAgain'),
        cancelLabel: t('common:cancel'),
      });
      return shouldRetry ? pickDocuments() : [];
    }
  }

  async function openPicker(): Promise<void> {
    // The system rejects a second picker, which a double tap would request.
    if (isOpenRef.current) return;
    isOpenRef.current = true;
    const documents = await pickDocuments();
    isOpenRef.current = false;
    if (documents.length > 0) onPick(documents);
  }

  return () => void openPicker();
}
