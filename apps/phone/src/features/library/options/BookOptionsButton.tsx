import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/IconButton';

export function BookOptionsButton({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation('bookDetail');
  return (
    <IconButton
      icon={Ellipsis}
      label={t('options')}
      onPress={() => router.navigate(`/books/${bookId}/options`)}
    />
  );
}
