export { RenameBookSheet as default } from '../../../features/library/options/RenameBookSheet';
