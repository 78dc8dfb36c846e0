import { DEFAULT_READING_PREFS } from '@reader/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/Button';
import { CoverFan } from '../../ui/cover/CoverFan';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenContent } from '../../ui/Screen';
import { WatchPreview } from '../preview/WatchPreview';

/** Below this window height, the full-size picture would push the import button off the screen. */
const MIN_TALL_WINDOW_HEIGHT = 760;
const SAMPLE_PREFS = { ...DEFAULT_READING_PREFS, fontSize: 15, lineSpacing: 1.55 };

export function EmptyLibrary({ onImport }: { onImport: () => void }): ReactNode {
  const { t } = useTranslation('library');
  const coverWidth = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 64 : 114;
  const picture = (
    <>
      <CoverFan coverWidth={coverWidth} />
      <View style={{ marginTop: -0.74 * coverWidth }}>
        <WatchPreview
          family="openPlatform"
          prefs={SAMPLE_PREFS}
          text={t('empty.sampleText')}
          size={1.32 * coverWidth}
          countdownFraction={0.7}
        />
      </View>
    </>
  );
  return (
    <ScreenContent>
      <EmptyState picture={picture} title={t('empty.title')} message={t('empty.message')}>
        <Button label={t('empty.importFirstBook')} onPress={onImport} />
        <Button
          label={t('empty.setUpWatch')}
          variant="text"
          onPress={() => router.navigate('/watches/add')}
        />
      </EmptyState>
    </ScreenContent>
  );
}
