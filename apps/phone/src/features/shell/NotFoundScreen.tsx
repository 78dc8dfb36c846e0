import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../ui/MessageScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation('common');
  return (
    <MessageScreen
      icon={Compass}
      title={t('notFound.title')}
      message={t('notFound.message')}
      actionLabel={t('openLibrary')}
      onAction={() => router.dismissTo('/')}
    />
  );
}
