import { router, useLocalSearchParams } from 'expo-router';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { DeviceIllustration } from '../../../ui/devices/DeviceIllustration';
import { Group } from '../../../ui/Group';
import { Hero } from '../../../ui/Hero';
import { MessageScreen } from '../../../ui/MessageScreen';
import { Screen, ScreenContent } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { spacing } from '../../../ui/tokens';
import { openSetupGuide } from '../setup/openSetupGuide';
import { AvailabilityBadge } from '../AvailabilityBadge';
import { TransportIssueBanners } from '../TransportIssueBanners';
import { useWatchEntries } from '../useWatchEntries';
import { needsSetup } from '../watchAvailability';
import { WatchTransferSettings } from '../WatchTransferSettings';
import { ForgetWatchButton } from './ForgetWatchButton';
import { WatchBooks } from './WatchBooks';
import { WatchFacts } from './WatchFacts';

export function WatchDetailScreen(): ReactNode {
  const { t } = useTranslation('watches');
  const { watchId } = useLocalSearchParams<{ watchId: string }>();
  const watch = useWatchEntries().find(({ id }) => id === watchId);
  if (!watch) {
    return (
      <MessageScreen
        icon={WatchIcon}
        title={t('missing.title')}
        message={t('missing.message')}
        actionLabel={t('missing.action')}
        onAction={() => router.dismissTo('/watches')}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader>
        <Button
          variant="text"
          label={t('rename.action')}
          onPress={() => router.navigate(`/watches/${watchId}/rename`)}
        />
      </ScreenHeader>
      <ScreenContent>
        <Hero
          picture={<DeviceIllustration device={watch.family} height={132} />}
          title={watch.name}
        >
          <View style={styles.badge}>
            <AvailabilityBadge watch={watch} />
          </View>
        </Hero>
        <TransportIssueBanners families={[watch.family]} />
        {needsSetup(watch) && (
          <Button label={t('openGuide')} onPress={() => openSetupGuide(watch.family)} />
        )}
        <WatchBooks watch={watch} />
        <WatchFacts watch={watch} />
        <Group title={t('detail.transferSettings')} footer={t('detail.transferSettingsFooter')}>
          <WatchTransferSettings watch={watch} />
        </Group>
        <ForgetWatchButton watch={watch} />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', maxWidth: '100%', paddingTop: spacing.xs },
});
