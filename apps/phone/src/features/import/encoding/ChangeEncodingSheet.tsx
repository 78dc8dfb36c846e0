import type { Encoding } from '@reader/book';
import { router } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesContext';
import { useLibrary } from '../../library/LibraryContext';
import { type BookProps, withRouteBook } from '../../library/withRouteBook';
import { useRuntime } from '../../shell/RuntimeContext';
import { EncodingSheet } from './EncodingSheet';

/** Imports a book's source file again in another encoding. */
function ChangeEncoding({ book }: BookProps): ReactNode {
  const { t } = useTranslation(['bookImport', 'common']);
  const { dialogs } = useServices();
  const { bookRepository } = useRuntime();
  const { importQueue } = useLibrary();
  const readBytes = useCallback(
    async () => (await bookRepository.readSource(book.id)).bytes,
    [bookRepository, book.id],
  );

  async function changeEncoding(encoding: Encoding): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('encoding.question'),
      message: t('encoding.explanation'),
      confirmLabel: t('encoding.change'),
      cancelLabel: t('common:cancel'),
    });
    if (!isConfirmed) return;
    const { sourceFileName: fileName, sourceSizeBytes: sizeBytes } = book;
    importQueue.addRequests([
      { sourceDocument: { fileName, sizeBytes, readBytes }, encoding, replacedBook: book },
    ]);
    router.replace('/import');
  }

  return (
    <EncodingSheet
      readBytes={readBytes}
      currentEncoding={book.encoding}
      onChoose={(encoding) => void changeEncoding(encoding)}
    />
  );
}

export const ChangeEncodingSheet = withRouteBook(ChangeEncoding);
