import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '../../../ui/Hero';
import { Screen, ScreenContent } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { FamilyList } from './FamilyList';

export function AddWatchScreen(): ReactNode {
  const { t } = useTranslation(['setup', 'watches']);
  return (
    <Screen>
      <ScreenHeader title={t('watches:addWatch')} dismissKind="close" />
      <ScreenContent>
        <Hero title={t('title')} message={t('subtitle')} />
        <FamilyList />
      </ScreenContent>
    </Screen>
  );
}
