import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRecentDate } from '../../../i18n/formatDates';
import { AppText } from '../../../ui/AppText';
import { DeviceIllustration } from '../../../ui/devices/DeviceIllustration';
import { Icon } from '../../../ui/Icon';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { AvailabilityBadge } from '../AvailabilityBadge';
import type { WatchEntry } from '../watchAvailability';

export function WatchRow({ watch }: { watch: WatchEntry }): ReactNode {
  const { t, i18n } = useTranslation('watches');
  const { id, family, name, lastSyncAt } = watch;
  return (
    <Touchable onPress={() => router.navigate(`/watches/${id}`)} style={styles.row}>
      <DeviceIllustration device={family} height={76} />
      <View style={styles.text}>
        <AppText variant="headline" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.lastSync}>
          {lastSyncAt
            ? t('syncedAt', { date: formatRecentDate(lastSyncAt, i18n) })
            : t('neverSynced')}
        </AppText>
        <AvailabilityBadge watch={watch} />
      </View>
      <Icon icon={ChevronRight} size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  text: { flex: 1, paddingLeft: spacing.md },
  lastSync: { paddingBottom: spacing.sm },
});
