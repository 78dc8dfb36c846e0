// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';

/** The keys of the English `Catalog` without its `_one` forms, which Chinese does not have. */
export type ChineseCatalog<Catalog> = {
  [Key in keyof Catalog as Key extends `${string}_one` ? never : Key]: Catalog[Key] extends string
    ? string
    : ChineseCatalog<Catalog[Key]>;
};

/** `locale` is a BCP 47 tag; a language without a catalog gets English. */
export function createI18n(locale: string, resources: Record<'en' | 'zh', ResourceLanguage>): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    // React Native renders text as text, so HTML escaping would show in book titles.
    interpolation: { escapeValue: false },
  });
  return instance;
}
