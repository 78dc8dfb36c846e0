import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from './tokens';

export function Spinner(): ReactNode {
  const { t } = useTranslation('common');
  return <ActivityIndicator aria-label={t('loading')} color={useColors().accent} />;
}
