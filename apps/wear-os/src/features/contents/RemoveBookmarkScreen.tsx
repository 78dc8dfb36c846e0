import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ConfirmScreen } from '../../ui/ConfirmScreen';

interface RemoveBookmarkScreenProps {
  bookId: string;
  offset: number;
  excerpt: string;
}

export function RemoveBookmarkScreen(props: RemoveBookmarkScreenProps): ReactElement {
  const { t } = useTranslation('wear');
  const { store } = useRuntime();
  return (
    <ConfirmScreen
      title={t('contents.removeTitle')}
      body={props.excerpt}
      confirmLabel={t('contents.remove')}
      confirmIcon={Trash}
      onConfirm={() => store.removeBookmark(props.bookId, props.offset)}
    />
  );
}
