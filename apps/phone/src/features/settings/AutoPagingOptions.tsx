import { AUTO_PAGE_SECONDS_RANGE, type ReadingPrefs, readingPrefsSchema } from '@reader/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../ui/Group';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StepperRow } from '../../ui/StepperRow';
import { listSteps } from './listSteps';

interface AutoPagingOptionsProps {
  prefs: ReadingPrefs;
  onChange: (changes: Partial<ReadingPrefs>) => void;
}

export function AutoPagingOptions({ prefs, onChange }: AutoPagingOptionsProps): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'reading' });
  const modes = readingPrefsSchema.shape.autoPageMode.options;
  return (
    <Section
      title={t('autoPaging')}
      footer={t(prefs.autoPageMode === 'scroll' ? 'scrollFooter' : 'footer')}
    >
      <SegmentedControl
        label={t('autoPaging')}
        options={modes.map((mode) => ({ value: mode, label: t(`autoPageModes.${mode}`) }))}
        value={prefs.autoPageMode}
        onChange={(autoPageMode) => onChange({ autoPageMode })}
      />
      {prefs.autoPageMode !== 'off' && (
        <Group>
          <StepperRow
            label={t('autoPageSeconds')}
            value={prefs.autoPageSeconds}
            steps={listSteps(AUTO_PAGE_SECONDS_RANGE)}
            formatValue={(seconds) => t('seconds', { seconds })}
            onChange={(autoPageSeconds) => onChange({ autoPageSeconds })}
          />
        </Group>
      )}
    </Section>
  );
}
