export const library = {
  importBooks: 'Import books',
  search: 'Search your library',
  bookCount_one: '{{count, number}} book',
  bookCount_other: '{{count, number}} books',
  empty: {
    title: 'Your books, on your wrist',
    message: 'Add a text, Markdown or EPUB file, send it to your watch and leave the phone behind.',
    importFirstBook: 'Import your first book',
    setUpWatch: 'Set up a watch',
    sampleText:
      'Call me Ishmael. Some years ago—never mind how long precisely—having little or no money in my purse, and nothing particular to interest me on shore, I thought I would sail about a little and see the watery part of the world.',
  },
  noResults: { title: 'No books found', message: 'No title or author contains “{{query}}”.' },
  sort: {
    title: 'Sort by',
    button: 'Sort by: {{order}}',
    orders: { recent: 'Recently added', title: 'Title', author: 'Author' },
  },
  copy: {
    saved: 'Saved on {{watchName}}',
    partial: '{{watchName}} · {{savedChapterCount, number}} of {{chapterCount, number}}',
    outdated: '{{watchName}} · Outdated',
  },
  transfer: {
    queued: 'Waiting for {{watchName}}',
    sending: 'Sending to {{watchName}}',
    awaitingConfirm: 'Saving on {{watchName}}',
    failed: '{{watchName}} · Stopped',
  },
  reading: {
    onWatch: 'Reading on {{watchName}}',
    progress: 'Reading progress',
    sendNext: 'Send next chapters',
  },
  deletion: {
    action: 'Delete',
    actionForBook: 'Delete {{title}}',
    deleteBook: 'Delete book',
    question: 'Delete “{{title}}”?',
    explanation: 'The book is removed from this phone. Copies on your watches stay.',
    deleted: 'Deleted “{{title}}”',
    copiesStay: 'Copies on your watches stay.',
    undo: 'Undo',
  },
  deletedBook: {
    title: 'This book is gone',
    message: 'It was deleted from this phone. Copies on your watches stay.',
  },
};
