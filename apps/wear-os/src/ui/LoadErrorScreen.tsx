import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from './buttons';
import { MessageScreen } from './MessageScreen';
import { colors } from './theme';

export function LoadErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('wear');
  return (
    <MessageScreen
      icon={TriangleAlert}
      iconColor={colors.warning}
      title={t('loadError.title')}
      body={t('loadError.body')}
    >
      <TextButton label={t('tryAgain')} onPress={onRetry} />
    </MessageScreen>
  );
}
