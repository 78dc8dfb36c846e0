export { RenameWatchSheet as default } from '../../../features/watches/detail/RenameWatchSheet';
