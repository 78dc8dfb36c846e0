import {
  BRIGHTNESS_RANGE,
  FONT_SIZE_RANGE,
  LINE_SPACING_RANGE,
  type ReadingPrefs,
} from '@reader/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSingleton } from '../../storage/databaseHooks';
import { Group } from '../../ui/Group';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StepperRow } from '../../ui/StepperRow';
import { useRuntime } from '../shell/RuntimeContext';
import { AutoPagingOptions } from './AutoPagingOptions';
import { listSteps } from './listSteps';
import { ReadingPreview } from './ReadingPreview';
import { ThemeSwatches } from './ThemeSwatches';

export function ReadingOptionsScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'reading' });
  const { settings } = useRuntime().database;
  const prefs = useSingleton(settings).readingPrefs;

  function updatePrefs(changes: Partial<ReadingPrefs>): void {
    settings.updateValue({ readingPrefs: { ...prefs, ...changes } });
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ReadingPreview />
      <ScreenContent>
        <ThemeSwatches selectedTheme={prefs.theme} onSelect={(theme) => updatePrefs({ theme })} />
        <Group>
          <StepperRow
            label={t('fontSize')}
            value={prefs.fontSize}
            steps={listSteps(FONT_SIZE_RANGE)}
            onChange={(fontSize) => updatePrefs({ fontSize })}
          />
          <StepperRow
            label={t('lineSpacing')}
            value={prefs.lineSpacing}
            steps={listSteps(LINE_SPACING_RANGE)}
            formatValue={(lineSpacing) => lineSpacing.toFixed(1)}
            onChange={(lineSpacing) => updatePrefs({ lineSpacing })}
          />
          <StepperRow
            label={t('brightness')}
            value={prefs.brightness}
            steps={listSteps(BRIGHTNESS_RANGE)}
            formatValue={(brightness) => `${Math.round(brightness * 100)}%`}
            onChange={(brightness) => updatePrefs({ brightness })}
          />
        </Group>
        <AutoPagingOptions prefs={prefs} onChange={updatePrefs} />
      </ScreenContent>
    </Screen>
  );
}
