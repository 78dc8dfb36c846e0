import type { RoutePresentations } from '../../ui/RoutePresentations';

export const WATCH_ROUTES: RoutePresentations = {
  'books/[bookId]/send': 'sheet',
  'transfers/[transferId]': 'modal',
  'watches/add': 'modal',
  'watches/[watchId]/rename': 'sheet',
  paywall: 'modal',
  privacy: 'modal',
  terms: 'modal',
};
