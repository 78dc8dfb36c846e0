import type { RoutePresentations } from '../../ui/RoutePresentations';

export const WATCH_ROUTES: RoutePresentations = {};
