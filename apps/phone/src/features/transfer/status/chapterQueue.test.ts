import { getChapterStatus, getWindowStartIndex } from './chapterQueue';

describe('getChapterStatus', () => {
  it.each([
    ['sending', ['received', 'sending', 'queued']],
    ['queued', ['received', 'queued', 'queued']],
    ['failed', ['received', 'notSent', 'notSent']],
  ] as const)('describes a %s transfer with one acknowledged chapter', (state, expected) => {
    expect([0, 1, 2].map((index) => getChapterStatus(index, 1, state))).toEqual(expected);
  });
});

describe('getWindowStartIndex', () => {
  it('starts one chapter before the current one', () => {
    expect(getWindowStartIndex(1_336, 2_000, 5)).toBe(1_335);
  });

  it('stays full at the end of the list', () => {
    expect(getWindowStartIndex(2_000, 2_000, 5)).toBe(1_995);
  });

  it('starts at 0 when every chapter fits', () => {
    expect(getWindowStartIndex(3, 3, 5)).toBe(0);
  });
});
