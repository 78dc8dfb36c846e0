export { RenameWatchScreen as default } from '../../../features/watches/detail/RenameWatchScreen';
