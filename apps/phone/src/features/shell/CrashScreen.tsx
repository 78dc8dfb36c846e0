import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../ui/MessageScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation('common');
  return (
    <MessageScreen
      icon={TriangleAlert}
      tone="warning"
      title={t('crash.title')}
      message={t('crash.message')}
      actionLabel={t('tryAgain')}
      onAction={() => void retry()}
    />
  );
}
