import { CHAPTERS_PER_SEND_RANGE, CHUNK_SIZE_RANGES, type WatchFamily } from '@reader/protocol';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBytes } from '../../i18n/formatQuantities';
import { StepperRow } from '../../ui/StepperRow';

const CHAPTERS_PER_SEND_STEPS = range(CHAPTERS_PER_SEND_RANGE.min, CHAPTERS_PER_SEND_RANGE.max + 1);

interface SettingRowProps {
  value: number;
  onChange: (value: number) => void;
}

function listChunkSizes(family: WatchFamily): number[] {
  const { min, max } = CHUNK_SIZE_RANGES[family];
  const chunkSizes = [];
  for (let chunkSize = min; chunkSize <= max; chunkSize *= 2) chunkSizes.push(chunkSize);
  return chunkSizes;
}

export function ChunkSizeRow({
  family,
  ...rowProps
}: SettingRowProps & { label: string; family: WatchFamily }): ReactNode {
  return <StepperRow {...rowProps} steps={listChunkSizes(family)} formatValue={formatBytes} />;
}

export function ChaptersPerSendRow(rowProps: SettingRowProps): ReactNode {
  const { t } = useTranslation('watches');
  return <StepperRow {...rowProps} label={t('chaptersPerSend')} steps={CHAPTERS_PER_SEND_STEPS} />;
}
