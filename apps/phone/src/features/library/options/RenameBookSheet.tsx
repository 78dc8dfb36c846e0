import { MAX_TITLE_LENGTH } from '@reader/book';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RenameSheet } from '../../../ui/RenameSheet';
import { useRuntime } from '../../shell/RuntimeContext';
import { type BookProps, withRouteBook } from '../withRouteBook';

function RenameBook({ book }: BookProps): ReactNode {
  const { t } = useTranslation('bookDetail');
  const { bookRepository } = useRuntime();
  return (
    <RenameSheet
      title={t('renameBook')}
      label={t('titleField')}
      initialName={book.title}
      maxLength={MAX_TITLE_LENGTH}
      onRename={(title) => bookRepository.renameBook(book.id, title)}
    />
  );
}

export const RenameBookSheet = withRouteBook(RenameBook);
