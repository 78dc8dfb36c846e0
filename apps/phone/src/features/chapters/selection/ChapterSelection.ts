import { createStore } from 'zustand/vanilla';

/** How the chapters were chosen. `custom` follows a tap on a single chapter. */
export type SelectionMode = 'all' | 'none' | 'next' | 'range' | 'custom';

interface SelectionState {
  mode: SelectionMode;
  chapterIds: ReadonlySet<string>;
}

export interface SelectionCandidates {
  allChapterIds: readonly string[];
  nextChapterIds: readonly string[];
  /** Applies until the user makes a choice. */
  defaultMode: 'all' | 'next';
}

/** The chapters of one book that Send will send. */
export class ChapterSelection {
  readonly state = createStore<SelectionState>(() => ({ mode: 'custom', chapterIds: new Set() }));
  /** The user's latest choice. It notifies its listeners also when a choice is repeated. */
  readonly choice = createStore<{ mode: SelectionMode | null }>(() => ({ mode: null }));

  selectChapters(mode: SelectionMode, chapterIds: Iterable<string>): void {
    this.state.setState({ mode, chapterIds: new Set(chapterIds) });
    this.choice.setState({ mode });
  }

  toggleChapter(chapterId: string): void {
    const chapterIds = new Set(this.state.getState().chapterIds);
    if (chapterIds.has(chapterId)) chapterIds.delete(chapterId);
    else chapterIds.add(chapterId);
    this.selectChapters(chapterIds.size === 0 ? 'none' : 'custom', chapterIds);
  }

  /** `all` and `next` follow the candidates. Other modes lose the chapters that no longer exist. */
  updateCandidates({ allChapterIds, nextChapterIds, defaultMode }: SelectionCandidates): void {
    const mode = this.choice.getState().mode ?? defaultMode;
    const previousIds = this.state.getState().chapterIds;
    const chapterIds =
      mode === 'next'
        ? nextChapterIds
        : allChapterIds.filter((id) => mode === 'all' || previousIds.has(id));
    this.state.setState({ mode, chapterIds: new Set(chapterIds) });
  }
}
