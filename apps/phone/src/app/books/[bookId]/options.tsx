export { BookOptionsSheet as default } from '../../../features/library/options/BookOptionsSheet';
