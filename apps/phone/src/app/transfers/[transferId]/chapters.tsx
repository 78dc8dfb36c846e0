export { TransferChaptersScreen as default } from '../../../features/transfer/status/TransferChaptersScreen';
