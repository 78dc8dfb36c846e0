import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRow, useSingleton } from '../../storage/databaseHooks';
import { spacing } from '../../ui/tokens';
import { useIsShortScreen } from '../../ui/useIsShortScreen';
import { WatchPreview } from '../preview/WatchPreview';
import { useRuntime } from '../shell/RuntimeContext';

const SAMPLE_COUNTDOWN_FRACTION = 0.7;

/** A sample page with the current reading options, on the screen of the last used watch. */
export function ReadingPreview(): ReactNode {
  const { t } = useTranslation('settings');
  const { database } = useRuntime();
  const { readingPrefs, lastUsedWatchId } = useSingleton(database.settings);
  const watch = useRow(database.watches, lastUsedWatchId ?? '');
  const size = useIsShortScreen() ? 168 : 248;
  return (
    <View aria-hidden style={styles.preview}>
      <WatchPreview
        family={watch?.family ?? 'openPlatform'}
        watchInfo={watch?.info}
        prefs={readingPrefs}
        text={t('reading.sampleText')}
        size={size}
        countdownFraction={
          readingPrefs.autoPageMode === 'page' ? SAMPLE_COUNTDOWN_FRACTION : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
