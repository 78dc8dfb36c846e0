import { createContext, use } from 'react';
import type { Book } from '../../../storage/rows/book';
import type { ChapterDraft } from './ChapterDraft';

export interface EditorModel {
  book: Book;
  draft: ChapterDraft;
}

export const EditorContext = createContext<EditorModel | null>(null);

export function useEditor(): EditorModel {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext provider');
  return editor;
}
