export * from './messages';
export * from './transfer';
export * from './wear-link';
