export { PaywallScreen as default } from '../features/purchases/PaywallScreen';
