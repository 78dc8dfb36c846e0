import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { forms as englishCatalog } from '../en/forms';

export const forms: ChineseCatalog<typeof englishCatalog> = {
  emptyName: '此项不能为空。',
};
