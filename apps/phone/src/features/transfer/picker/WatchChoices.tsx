import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { spacing } from '../../../ui/tokens';
import { FamilyGroups } from '../../watches/FamilyGroups';
import { openSetupGuide } from '../../watches/setup/openSetupGuide';
import { needsSetup, type WatchEntry } from '../../watches/watchAvailability';
import { WatchStatusRow } from '../../watches/WatchStatusRow';
import { InlineTransferSettings } from './InlineTransferSettings';

interface WatchChoicesProps {
  watches: WatchEntry[];
  selectedWatchId: string | undefined;
  onSelect: (watchId: string) => void;
}

export function WatchChoices({ watches, selectedWatchId, onSelect }: WatchChoicesProps): ReactNode {
  const { t } = useTranslation('watches');

  function renderRow(watch: WatchEntry): ReactNode {
    if (needsSetup(watch)) {
      const action = (
        <AppText variant="label" color="accent">
          {t('setUp')}
        </AppText>
      );
      return (
        <WatchStatusRow
          key={watch.id}
          watch={watch}
          trailing={action}
          onPress={() => openSetupGuide(watch.family)}
        />
      );
    }
    const isSelected = watch.id === selectedWatchId;
    return (
      <View key={watch.id}>
        <WatchStatusRow watch={watch} isSelected={isSelected} onPress={() => onSelect(watch.id)} />
        {isSelected && watch.family === 'fitness' && <InlineTransferSettings watch={watch} />}
      </View>
    );
  }

  return (
    <>
      <FamilyGroups watches={watches} renderRow={renderRow} />
      <View style={styles.addWatch}>
        <Button
          variant="text"
          icon={Plus}
          label={t('addWatch')}
          onPress={() => router.navigate('/watches/add')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  addWatch: { alignSelf: 'flex-start', marginTop: -spacing.sm, paddingLeft: spacing.xs },
});
