import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';
import { BOOK_MIME_TYPES } from '../src/native/documents/bookMimeTypes';

const MARKDOWN_TYPE_IDENTIFIER = 'net.daringfireball.markdown';

const withDocumentTypes: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Book',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [
            'public.plain-text',
            MARKDOWN_TYPE_IDENTIFIER,
            'org.idpf.epub-container',
          ],
        },
      ],
      // This also lets the picker resolve `text/markdown` to a type.
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: MARKDOWN_TYPE_IDENTIFIER,
          UTTypeDescription: 'Markdown',
          UTTypeConformsTo: ['public.plain-text'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['md', 'markdown'],
            'public.mime-type': ['text/markdown', 'text/x-markdown'],
          },
        },
      ],
      // iOS hands over a copy, which `deleteIfTemporaryCopy` deletes after the import.
      LSSupportsOpeningDocumentsInPlace: false,
    });
    return modConfig;
  });

const withIntentFilters: ConfigPlugin = (config) => {
  const data = BOOK_MIME_TYPES.map((mimeType) => ({ mimeType }));
  const intentFilters = [
    ...(config.android?.intentFilters ?? []),
    { action: 'VIEW', category: 'DEFAULT', data: [{ scheme: 'content' }, ...data] },
    { action: 'SEND', category: 'DEFAULT', data },
    { action: 'SEND_MULTIPLE', category: 'DEFAULT', data },
  ];
  return { ...config, android: { ...config.android, intentFilters } };
};

/** Offers the app for text, Markdown and EPUB files in other apps' share and open menus. */
export const withBookDocuments: ConfigPlugin = (config) =>
  withDocumentTypes(withIntentFilters(config));
