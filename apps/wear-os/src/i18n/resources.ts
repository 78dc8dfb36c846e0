import { englishCatalog } from './en';
import { chineseCatalog } from './zh';

export const resources = { en: { wear: englishCatalog }, zh: { wear: chineseCatalog } };

declare module '@reader/common/src/i18n/Catalogs' {
  interface Catalogs {
    wear: typeof englishCatalog;
  }
}
