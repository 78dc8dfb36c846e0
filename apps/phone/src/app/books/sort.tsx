export { SortSheet as default } from '../../features/library/list/SortSheet';
