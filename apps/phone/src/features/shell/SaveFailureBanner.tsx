import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../ui/Banner';
import { spacing } from '../../ui/tokens';
import { useRuntime } from './RuntimeContext';

export function SaveFailureBanner(): ReactNode {
  const { t } = useTranslation('common');
  const { database } = useRuntime();
  const { hasFailed } = useStore(database.saveState);
  if (!hasFailed) return null;
  return (
    <View style={{ paddingHorizontal: spacing.gutter, paddingTop: spacing.sm }}>
      <Banner
        message={t('saveFailure')}
        action={{ label: t('tryAgain'), onPress: () => database.scheduleSave() }}
      />
    </View>
  );
}
