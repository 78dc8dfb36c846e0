import type { RoutePresentations } from '../../ui/RoutePresentations';

export const BOOK_ROUTES: RoutePresentations = {
  'import/index': 'modal',
  'import/encoding': 'sheet',
  'books/sort': 'sheet',
  'books/[bookId]/options': 'sheet',
  'books/[bookId]/rename': 'sheet',
  'books/[bookId]/encoding': 'sheet',
  'books/[bookId]/range': 'sheet',
};
