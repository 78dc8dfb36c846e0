import type { RoutePresentations } from '../../ui/RoutePresentations';

export const BOOK_ROUTES: RoutePresentations = {};
