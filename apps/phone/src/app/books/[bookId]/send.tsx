export { WatchPickerScreen as default } from '../../../features/transfer/picker/WatchPickerScreen';
