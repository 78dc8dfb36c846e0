import 'i18next';

/** The English catalog of each namespace. Each app adds its own through module augmentation. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The apps add the members.
export interface Catalogs {}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Catalogs;
  }
}
