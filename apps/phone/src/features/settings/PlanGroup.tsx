import { router } from 'expo-router';
import type { i18n } from 'i18next';
import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/formatDates';
import { useServices } from '../../services/ServicesContext';
import { useSingleton } from '../../storage/databaseHooks';
import type { Entitlement } from '../../storage/rows/entitlement';
import { Group } from '../../ui/Group';
import { Icon } from '../../ui/Icon';
import { IconCircle } from '../../ui/IconCircle';
import { ListRow } from '../../ui/ListRow';
import { useRuntime } from '../shell/RuntimeContext';

function describeEntitlement(
  { tier, syncsUsed, expiresAt }: Entitlement,
  i18nInstance: i18n,
): string {
  const t = i18nInstance.getFixedT(null, 'settings', 'plan');
  if (tier === 'free') return t(syncsUsed === 0 ? 'freeSyncLeft' : 'freeSyncUsed');
  return expiresAt ? t('paidUntil', { date: formatDate(expiresAt, i18nInstance) }) : t('unlimited');
}

export function PlanGroup(): ReactNode {
  const { t, i18n: i18nInstance } = useTranslation('settings', { keyPrefix: 'plan' });
  const { purchaseProvider } = useServices();
  const entitlement = useSingleton(useRuntime().database.entitlement);
  const { tier } = entitlement;
  return (
    <Group>
      <ListRow
        leading={
          tier === 'free' ? (
            <IconCircle icon={BookOpen} size={40} />
          ) : (
            <IconCircle icon={InfinityIcon} tone="primary" size={40} />
          )
        }
        title={t(`names.${tier}`)}
        titleVariant="headline"
        subtitle={describeEntitlement(entitlement, i18nInstance)}
      />
      {tier === 'free' && (
        <ListRow
          title={t('seePlans')}
          titleColor="accent"
          onPress={() => router.navigate('/paywall')}
        />
      )}
      {(tier === 'monthly' || tier === 'yearly') && (
        <ListRow
          title={t('manage')}
          titleColor="accent"
          trailing={<Icon icon={ExternalLink} size={18} color="secondaryText" />}
          onPress={() => void purchaseProvider.openSubscriptionManagement(tier).catch(console.warn)}
        />
      )}
    </Group>
  );
}
