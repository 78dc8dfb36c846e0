export { PairingScreen as default } from '../../../features/watches/pairing/PairingScreen';
