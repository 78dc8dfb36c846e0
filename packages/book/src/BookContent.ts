import type { ParsedBook, TextOutline } from './book';

export type Heading = TextOutline['headings'][number];

export interface BookMetadata {
  title?: string;
  author?: string;
}

/** What the reader of one format extracts from a file. */
export interface BookContent extends BookMetadata, Pick<ParsedBook, 'text' | 'outline'> {
  cover?: ParsedBook['cover'];
}
