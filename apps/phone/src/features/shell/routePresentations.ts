/** The routes of the root stack, by name, that are presented instead of pushed. */
export const ROUTE_PRESENTATIONS: Record<string, 'modal' | 'sheet'> = {
  'books/[bookId]/encoding': 'sheet',
  'books/[bookId]/options': 'sheet',
  'books/[bookId]/range': 'sheet',
  'books/[bookId]/rename': 'sheet',
  'books/[bookId]/send': 'sheet',
  'books/sort': 'sheet',
  'import/encoding': 'sheet',
  'import/index': 'modal',
  paywall: 'modal',
  privacy: 'modal',
  terms: 'modal',
  'transfers/[transferId]': 'modal',
  'watches/[watchId]/rename': 'sheet',
  'watches/add': 'modal',
};
