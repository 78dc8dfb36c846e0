import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { forms as englishCatalog } from '../en/forms';

export const forms: ChineseCatalog<typeof englishCatalog> = {
  emptyName: '此项不能为空。',
  loading: '正在加载',
  readFailure: '无法从手机存储中读取这本书。',
};
