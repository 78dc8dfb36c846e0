import { searchBooks, sortBooks } from './arrangeBooks';

function createBook(title: string, author: string | null = null, importedAt = '2026-01-01') {
  return { title, author, importedAt };
}

function getTitles(books: { title: string }[]) {
  return books.map(({ title }) => title);
}

it('sorts the latest import first', () => {
  const books = [createBook('Old', null, '2026-01-01'), createBook('New', null, '2026-02-01')];

  expect(getTitles(sortBooks(books, 'recent', 'en'))).toEqual(['New', 'Old']);
});

it('sorts numbers in titles by value', () => {
  const books = [createBook('Note 10'), createBook('note 2')];

  expect(getTitles(sortBooks(books, 'title', 'en'))).toEqual(['note 2', 'Note 10']);
});

it('sorts Chinese titles by pinyin', () => {
  const books = [createBook('三国演义'), createBook('红楼梦')];

  expect(getTitles(sortBooks(books, 'title', 'zh'))).toEqual(['红楼梦', '三国演义']);
});

it('sorts books without an author last', () => {
  const books = [
    createBook('Beowulf'),
    createBook('Candide', 'Voltaire'),
    createBook('Emma', 'Austen'),
  ];

  expect(getTitles(sortBooks(books, 'author', 'en'))).toEqual(['Emma', 'Candide', 'Beowulf']);
});

it('searches titles regardless of letter case and accents', () => {
  const books = [createBook('Les Misérables'), createBook('Emma')];

  expect(getTitles(searchBooks(books, ' MISERA'))).toEqual(['Les Misérables']);
});

it('searches authors', () => {
  const books = [createBook('Candide', 'Voltaire'), createBook('Emma', 'Jane Austen')];

  expect(getTitles(searchBooks(books, 'austen'))).toEqual(['Emma']);
});
