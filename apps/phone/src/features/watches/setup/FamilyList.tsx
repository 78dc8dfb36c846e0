import { watchFamilySchema } from '@reader/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeviceIllustration } from '../../../ui/devices/DeviceIllustration';
import { Group } from '../../../ui/Group';
import { ListRow } from '../../../ui/ListRow';
import { spacing } from '../../../ui/tokens';
import { useRuntime } from '../../shell/RuntimeContext';
import { openSetupGuide } from './openSetupGuide';

/** Summarizes the setup of each family and opens its guide. */
export function FamilyList(): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const { transports } = useRuntime();
  return (
    <Group>
      {watchFamilySchema.options.map((family) => (
        <ListRow
          key={family}
          leading={
            <View style={styles.picture}>
              <DeviceIllustration device={family} height={72} />
            </View>
          }
          title={t(`common:families.${family}`)}
          titleVariant="headline"
          subtitle={transports[family] ? t(`summaries.${family}`) : t('needsIphone.summary')}
          onPress={() => openSetupGuide(family)}
        />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({ picture: { paddingVertical: spacing.sm } });
