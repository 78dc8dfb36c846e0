import {
  type Chapter,
  mergeWithNextChapter,
  renameChapter,
  splitChapter,
  type TextReader,
} from '@reader/book';
import { createStore } from 'zustand/vanilla';

interface DraftSnapshot {
  chapters: readonly Chapter[];
  /** The chapter that the editor shows. An id cannot identify it, because edits change ids. */
  chapterIndex: number;
}

interface DraftState extends DraftSnapshot {
  /** The state before each unsaved edit, oldest first. */
  undoStack: readonly DraftSnapshot[];
}

export function getCurrentChapter({ chapters, chapterIndex }: DraftSnapshot): Chapter {
  const chapter = chapters[chapterIndex];
  if (!chapter) {
    throw new RangeError(`chapterIndex must be in [0, ${chapters.length}), got ${chapterIndex}`);
  }
  return chapter;
}

/** The unsaved chapter list of the Chapter Editor. */
export class ChapterDraft {
  readonly state;

  constructor(
    chapters: readonly Chapter[],
    private readonly readText: TextReader,
  ) {
    this.state = createStore<DraftState>(() => ({ chapters, chapterIndex: 0, undoStack: [] }));
  }

  showChapter(chapterIndex: number): void {
    this.state.setState({ chapterIndex });
  }

  /** Splits the current chapter at a book offset, and shows the second half. */
  async splitChapter(offset: number): Promise<void> {
    const state = this.state.getState();
    const { id } = getCurrentChapter(state);
    const chapters = await splitChapter(state.chapters, id, offset, this.readText);
    // Splitting a long chapter takes time. The result must not overwrite a later edit.
    if (this.state.getState().chapters !== state.chapters) return;
    this.applyEdit({ chapters, chapterIndex: state.chapterIndex + 1 });
  }

  mergeWithNextChapter(): void {
    const state = this.state.getState();
    this.applyEdit({ chapters: mergeWithNextChapter(state.chapters, getCurrentChapter(state).id) });
  }

  renameChapter(title: string): void {
    const state = this.state.getState();
    this.applyEdit({ chapters: renameChapter(state.chapters, getCurrentChapter(state).id, title) });
  }

  replaceChapters(chapters: readonly Chapter[]): void {
    this.applyEdit({ chapters, chapterIndex: 0 });
  }

  undoEdit(): void {
    const { undoStack } = this.state.getState();
    this.state.setState({ ...undoStack.at(-1), undoStack: undoStack.slice(0, -1) });
  }

  private applyEdit(edit: Partial<DraftSnapshot>): void {
    const { undoStack, ...snapshot } = this.state.getState();
    this.state.setState({ ...edit, undoStack: [...undoStack, snapshot] });
  }
}
