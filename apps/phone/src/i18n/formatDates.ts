import type { i18n } from 'i18next';

export function formatDate(isoDate: string, { language }: Pick<i18n, 'language'>): string {
  return new Date(isoDate).toLocaleDateString(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

/** Shows the time for today and the date for any other day. */
export function formatRecentDate(
  isoDate: string,
  i18nInstance: Pick<i18n, 't' | 'language'>,
): string {
  const date = new Date(isoDate);
  if (date.toDateString() !== new Date().toDateString()) return formatDate(isoDate, i18nInstance);
  const time = date.toLocaleTimeString(i18nInstance.language, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return i18nInstance.t('watches:todayAt', { time });
}
