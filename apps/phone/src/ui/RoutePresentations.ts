/** The routes, by name, that are not pushed onto the stack. */
export type RoutePresentations = Record<string, 'modal' | 'sheet'>;
