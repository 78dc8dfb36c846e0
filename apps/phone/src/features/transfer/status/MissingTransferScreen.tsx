import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../../ui/MessageScreen';

export function MissingTransferScreen(): ReactNode {
  const { t } = useTranslation(['transfer', 'common']);
  return (
    <MessageScreen
      icon={Send}
      title={t('missing.title')}
      message={t('missing.message')}
      actionLabel={t('common:openLibrary')}
      onAction={() => router.dismissTo('/')}
    />
  );
}
