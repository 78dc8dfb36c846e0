import { createParsedBook } from '../../../../../../test/support/generateBook';
import { ChapterDraft, getCurrentChapter } from './ChapterDraft';

function createDraft() {
  const { chapters, text } = createParsedBook(['Fog\nRain\n', 'Wind\n', 'Snow\n']);
  return new ChapterDraft(chapters, async (range) =>
    text.slice(range.startOffset, range.endOffset),
  );
}

function getTitles(draft: ChapterDraft) {
  return draft.state.getState().chapters.map(({ title }) => title);
}

it('shows the second half after a split', async () => {
  const draft = createDraft();

  await draft.splitChapter('Fog\n'.length);

  expect(getCurrentChapter(draft.state.getState()).title).toBe('Rain');
});

it('undoes the latest edit only', () => {
  const draft = createDraft();
  draft.renameChapter('Mist');
  draft.mergeWithNextChapter();

  draft.undoEdit();

  expect(getTitles(draft)).toEqual(['Mist', 'Wind', 'Snow']);
});

it('returns to the edited chapter on undo', () => {
  const draft = createDraft();
  draft.renameChapter('Mist');
  draft.showChapter(2);

  draft.undoEdit();

  expect(draft.state.getState().chapterIndex).toBe(0);
});

it('drops a split that finishes after a later edit', async () => {
  const draft = createDraft();
  const split = draft.splitChapter('Fog\n'.length);
  draft.mergeWithNextChapter();

  await split;

  expect(getTitles(draft)).toEqual(['Fog', 'Snow']);
});
