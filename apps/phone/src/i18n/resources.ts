import * as en from './en';
import * as zh from './zh';

/** Each exported catalog is one i18next namespace. */
export const resources = { en, zh };

type PhoneCatalogs = typeof resources.en;

declare module '@reader/common/src/i18n/Catalogs' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
  interface Catalogs extends PhoneCatalogs {}
}
