import type { Transfer } from '../../../storage/rows/transfer';
import { summarizeWatches } from './summarizeWatches';

const watches = [{ id: 'watch', name: 'Venu 3' }];
const COPY = {
  id: 'copy',
  watchId: 'watch',
  bookId: 'book',
  savedChapterCount: 3,
  isOutdated: false,
};

function createTransfer(state: Transfer['state'], startedAt = '2026-01-01') {
  return { id: state, watchId: 'watch', bookId: 'book', state, startedAt };
}

it('replaces a copy with its unfinished transfer', () => {
  const summaries = summarizeWatches({
    watches,
    copies: [COPY],
    transfers: [createTransfer('sending')],
  });

  expect(summaries.get('book')).toMatchObject({ copies: [], transfers: [{ state: 'sending' }] });
});

it('lists a failed transfer beside the copy', () => {
  const summaries = summarizeWatches({
    watches,
    copies: [COPY],
    transfers: [createTransfer('failed')],
  });

  expect(summaries.get('book')).toMatchObject({
    copies: [{ savedChapterCount: 3 }],
    transfers: [{ state: 'failed' }],
  });
});

it('omits a failure that a later transfer has superseded', () => {
  const transfers = [createTransfer('saved', '2026-01-02'), createTransfer('failed', '2026-01-01')];

  expect(summarizeWatches({ watches, copies: [], transfers }).size).toBe(0);
});

it('lists an unfinished transfer even when a later one has ended', () => {
  const transfers = [
    createTransfer('sending', '2026-01-01'),
    createTransfer('cancelled', '2026-01-02'),
  ];

  const summaries = summarizeWatches({ watches, copies: [], transfers });

  expect(summaries.get('book')?.transfers).toMatchObject([{ state: 'sending' }]);
});

it('omits a copy without a complete chapter', () => {
  const copies = [{ ...COPY, savedChapterCount: 0 }];

  expect(summarizeWatches({ watches, copies, transfers: [] }).size).toBe(0);
});
