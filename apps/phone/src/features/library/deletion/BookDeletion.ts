import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { BookRepository } from '../../../storage/BookRepository';
import type { Book } from '../../../storage/rows/book';

const UNDO_PERIOD_MS = 8_000;

type DeletedBook = Pick<Book, 'id' | 'title'>;

/** Delays the deletion of one book, so that the user can undo it. */
export class BookDeletion {
  /** The Library hides `pendingBook`. */
  readonly state = createStore<{ pendingBook: DeletedBook | null }>(() => ({ pendingBook: null }));

  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly bookRepository: Pick<BookRepository, 'deleteBook'>) {}

  scheduleDeletion(book: DeletedBook): void {
    this.commitDeletion();
    this.state.setState({ pendingBook: book });
    this.timer = setTimeout(() => this.commitDeletion(), UNDO_PERIOD_MS);
  }

  cancelDeletion(): void {
    clearTimeout(this.timer);
    this.state.setState({ pendingBook: null });
  }

  commitDeletion(): void {
    const { pendingBook } = this.state.getState();
    if (!pendingBook) return;
    clearTimeout(this.timer);
    // `Database.saveState` reports a failed save, and the next launch deletes leftover files.
    this.bookRepository.deleteBook(pendingBook.id).catch(noop);
    this.state.setState({ pendingBook: null });
  }
}
