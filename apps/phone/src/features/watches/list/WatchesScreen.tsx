import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/IconButton';
import { Screen, ScreenContent } from '../../../ui/Screen';
import { TabHeader } from '../../../ui/TabHeader';
import { FamilyGroups } from '../FamilyGroups';
import { TransportIssueBanners } from '../TransportIssueBanners';
import { useWatchEntries } from '../useWatchEntries';
import { NoWatches } from './NoWatches';
import { WatchRow } from './WatchRow';

export function WatchesScreen(): ReactNode {
  const { t } = useTranslation(['watches', 'common']);
  const watches = useWatchEntries();
  return (
    <Screen>
      <TabHeader title={t('common:tabs.watches')}>
        <IconButton
          icon={Plus}
          tone="primary"
          label={t('addWatch')}
          onPress={() => router.navigate('/watches/add')}
        />
      </TabHeader>
      <ScreenContent>
        {watches.length === 0 && <NoWatches />}
        <TransportIssueBanners families={watches.map(({ family }) => family)} />
        <FamilyGroups
          watches={watches}
          renderRow={(watch) => <WatchRow key={watch.id} watch={watch} />}
        />
      </ScreenContent>
    </Screen>
  );
}
