import { MAX_TITLE_LENGTH } from '@reader/book';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RenameSheet } from '../../../ui/RenameSheet';
import { getCurrentChapter } from './ChapterDraft';
import { useEditor } from './EditorContext';

export function RenameChapterSheet(): ReactNode {
  const { t } = useTranslation('chapterEditor');
  const { draft } = useEditor();
  const chapter = useStore(draft.state, getCurrentChapter);
  return (
    <RenameSheet
      title={t('renameChapter')}
      label={t('titleField')}
      initialName={chapter.title}
      maxLength={MAX_TITLE_LENGTH}
      onRename={(title) => draft.renameChapter(title)}
    />
  );
}
