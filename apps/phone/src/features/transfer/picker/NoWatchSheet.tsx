import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Sheet } from '../../../ui/Sheet';
import { useRuntime } from '../../shell/RuntimeContext';
import { FamilyList } from '../../watches/setup/FamilyList';

export function NoWatchSheet(): ReactNode {
  const { t } = useTranslation('picker');
  const { isSearching } = useStore(useRuntime().watchRegistry.state);
  return (
    <Sheet title={t('title')} subtitle={t(isSearching ? 'searching' : 'noWatch')}>
      <FamilyList />
    </Sheet>
  );
}
