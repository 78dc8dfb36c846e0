export { BookDetailScreen as default } from '../../../features/chapters/detail/BookDetailScreen';
