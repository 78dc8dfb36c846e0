export { TransferDefaultsScreen as default } from '../../features/settings/TransferDefaultsScreen';
