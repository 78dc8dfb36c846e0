export { TransferScreen as default } from '../../../features/transfer/status/TransferScreen';
