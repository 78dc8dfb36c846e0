export const BOOK_MIME_TYPES = [
  'text/plain',
  'text/markdown',
  'text/x-markdown',
  'application/epub+zip',
];
