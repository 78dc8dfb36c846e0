import { ChapterSelection, type SelectionCandidates } from './ChapterSelection';

const CANDIDATES: SelectionCandidates = {
  allChapterIds: ['a', 'b', 'c'],
  nextChapterIds: ['a'],
  defaultMode: 'all',
};

function getSelectedIds(selection: ChapterSelection) {
  return [...selection.state.getState().chapterIds];
}

it('follows the default mode until the user chooses', () => {
  const selection = new ChapterSelection();
  selection.updateCandidates(CANDIDATES);

  selection.updateCandidates({ ...CANDIDATES, nextChapterIds: ['c'], defaultMode: 'next' });

  expect(getSelectedIds(selection)).toEqual(['c']);
});

it('adds new chapters to a selection of all', () => {
  const selection = new ChapterSelection();
  selection.selectChapters('all', ['a', 'b']);

  selection.updateCandidates({ ...CANDIDATES, allChapterIds: ['a', 'b', 'c'] });

  expect(getSelectedIds(selection)).toEqual(['a', 'b', 'c']);
});

it('drops a selected chapter that an edit has replaced', () => {
  const selection = new ChapterSelection();
  selection.selectChapters('range', ['a', 'b']);

  selection.updateCandidates({ ...CANDIDATES, allChapterIds: ['a', 'merged'] });

  expect(getSelectedIds(selection)).toEqual(['a']);
});

it('has the mode none after the last chapter is unticked', () => {
  const selection = new ChapterSelection();
  selection.selectChapters('next', ['a']);

  selection.toggleChapter('a');

  expect(selection.state.getState().mode).toBe('none');
});
