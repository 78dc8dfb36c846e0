import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from './tokens';

export function Spinner(): ReactNode {
  const { t } = useTranslation('common');
  // On a phone, `ActivityIndicator` ignores `aria-label`.
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ActivityIndicator aria-hidden color={useColors().accent} />
    </View>
  );
}
