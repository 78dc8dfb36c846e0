import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRow } from '../../storage/databaseHooks';
import type { Watch } from '../../storage/rows/watch';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/tokens';
import { useRuntime } from '../shell/RuntimeContext';
import { useWatchInfoRequest } from '../transfer/picker/useWatchInfoRequest';

function CheckGarminButton({ watch }: { watch: Watch }): ReactNode {
  const { t } = useTranslation('picker');
  const { status, requestWatchInfo } = useWatchInfoRequest(watch);
  return <Button variant="text" label={t(`fontCheck.${status}`)} onPress={requestWatchInfo} />;
}

/** Says that the watch has not reported its screen. A Garmin watch can be asked for it. */
export function TypicalScreenNote({ watchId }: { watchId: string }): ReactNode {
  const { t } = useTranslation('preview');
  const watch = useRow(useRuntime().database.watches, watchId);
  return (
    <View style={styles.note}>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('typicalScreen')}
      </AppText>
      {watch?.family === 'fitness' && <CheckGarminButton key={watchId} watch={watch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.gutter },
});
