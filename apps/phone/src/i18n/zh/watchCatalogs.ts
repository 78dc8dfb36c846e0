export { legal } from './legal';
export { pairing } from './pairing';
export { paywall } from './paywall';
export { picker } from './picker';
export { settings } from './settings';
export { setup } from './setup';
export { transfer } from './transfer';
export { watches } from './watches';
