import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { DeviceIllustration } from '../../../ui/devices/DeviceIllustration';
import { EmptyState } from '../../../ui/EmptyState';

export function NoWatches(): ReactNode {
  const { t } = useTranslation('watches');
  const picture = (
    <View style={styles.picture}>
      <DeviceIllustration device="fitness" height={104} />
      <DeviceIllustration device="openPlatform" height={156} />
      <DeviceIllustration device="phoneMaker" height={104} />
    </View>
  );
  return (
    <EmptyState picture={picture} title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('empty.action')} onPress={() => router.navigate('/watches/add')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ picture: { flexDirection: 'row', alignItems: 'center' } });
