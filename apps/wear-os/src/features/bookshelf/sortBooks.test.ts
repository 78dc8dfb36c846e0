import { sortBooks } from './sortBooks';

it('puts a new book directly after the one that was read last', () => {
  const books = [
    { title: 'Earlier', positionUpdatedAt: 100 },
    { title: 'New', positionUpdatedAt: 0 },
    { title: 'Last', positionUpdatedAt: 200 },
  ];

  expect(sortBooks(books).map((book) => book.title)).toEqual(['Last', 'New', 'Earlier']);
});
