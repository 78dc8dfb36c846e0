import { watchFamilySchema } from '@reader/protocol';
import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useSingleton } from '../../storage/databaseHooks';
import { DeviceIllustration } from '../../ui/devices/DeviceIllustration';
import { Group } from '../../ui/Group';
import { IconCircle } from '../../ui/IconCircle';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenContent } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { useRuntime } from '../shell/RuntimeContext';
import { openSetupGuide } from '../watches/setup/openSetupGuide';
import { PlanGroup } from './PlanGroup';

const PICTURE_SIZE = 40;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'legal']);
  const { appVersion } = useServices().system;
  const { theme, fontSize } = useSingleton(useRuntime().database.settings).readingPrefs;
  return (
    <Screen>
      <TabHeader title={t('common:tabs.settings')} />
      <ScreenContent>
        <PlanGroup />
        <Group>
          <ListRow
            leading={<IconCircle icon={ALargeSmall} tone="neutral" size={PICTURE_SIZE} />}
            title={t('reading.title')}
            subtitle={t('reading.summary', { theme: t(`reading.themes.${theme}`), fontSize })}
            onPress={() => router.navigate('/settings/reading')}
          />
          <ListRow
            leading={<IconCircle icon={Gauge} tone="neutral" size={PICTURE_SIZE} />}
            title={t('defaults.title')}
            subtitle={t('defaults.summary')}
            onPress={() => router.navigate('/settings/transfers')}
          />
        </Group>
        <Group title={t('guides')}>
          {watchFamilySchema.options.map((family) => (
            <ListRow
              key={family}
              leading={
                <View style={styles.picture}>
                  <DeviceIllustration device={family} height={PICTURE_SIZE} />
                </View>
              }
              title={t(`common:families.${family}`)}
              onPress={() => openSetupGuide(family)}
            />
          ))}
        </Group>
        <Group title={t('about')} footer={t('privacyFooter')}>
          <ListRow title={t('legal:privacy.title')} onPress={() => router.navigate('/privacy')} />
          <ListRow title={t('legal:terms.title')} onPress={() => router.navigate('/terms')} />
          <ListRow title={t('version')} value={appVersion} />
        </Group>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { width: PICTURE_SIZE, alignItems: 'center' } });
