export type { BookFormat, Chapter, ParsedBook, TextOutline } from './book';
