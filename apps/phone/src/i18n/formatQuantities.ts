import { round } from 'es-toolkit';
import type { i18n } from 'i18next';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];

/** Shows one decimal below 10 of a unit: "512 B", "1.2 MB", "708 KB". */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  for (const unit of BYTE_UNITS) {
    if (value < 1000) return `${round(value, value < 10 ? 1 : 0)} ${unit}`;
    value /= 1024;
  }
  return `${round(value, 1)} TB`;
}

/** Rounds an estimate to the precision that it deserves: "20 seconds", "3 minutes", "1.5 hours". */
export function formatDuration(seconds: number, { t }: Pick<i18n, 't'>): string {
  if (seconds < 10) return t('common:seconds', { count: Math.max(Math.ceil(seconds), 1) });
  if (seconds < 55) return t('common:seconds', { count: Math.round(seconds / 5) * 5 });
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return t('common:minutes', { count: minutes });
  return t('common:hours', { count: Math.round(minutes / 30) / 2 });
}
