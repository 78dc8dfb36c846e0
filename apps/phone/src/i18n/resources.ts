import * as englishBookCatalogs from './en/bookCatalogs';
import { common as englishCommon } from './en/common';
import * as englishWatchCatalogs from './en/watchCatalogs';
import * as chineseBookCatalogs from './zh/bookCatalogs';
import { common as chineseCommon } from './zh/common';
import * as chineseWatchCatalogs from './zh/watchCatalogs';

/** Each exported catalog is one i18next namespace. */
export const resources = {
  en: { common: englishCommon, ...englishBookCatalogs, ...englishWatchCatalogs },
  zh: { common: chineseCommon, ...chineseBookCatalogs, ...chineseWatchCatalogs },
};

type PhoneCatalogs = typeof resources.en;

declare module '@reader/common/src/i18n/Catalogs' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
  interface Catalogs extends PhoneCatalogs {}
}
