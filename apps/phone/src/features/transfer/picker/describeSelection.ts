import type { i18n } from 'i18next';
import { formatBytes, formatDuration } from '../../../i18n/formatQuantities';
import type { TransferEstimate } from '../queue/TransferQueue';

/** For example "5 chapters · 30 KB · about 40 seconds". */
export function describeSelection(
  chapterCount: number,
  estimate: TransferEstimate | undefined,
  { t }: Pick<i18n, 't'>,
): string {
  const facts: string[] = [t('common:chapterCount', { count: chapterCount })];
  if (estimate?.payloadBytes === 0) {
    facts.push(t('picker:alreadyOnWatch'));
  } else if (estimate) {
    const duration = formatDuration(estimate.seconds, { t });
    facts.push(formatBytes(estimate.payloadBytes), t('picker:duration', { duration }));
  }
  // No-break spaces let the line wrap only between two facts.
  return facts.map((fact) => fact.replaceAll(' ', '\u00A0')).join(' · ');
}
