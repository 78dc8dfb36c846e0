import { router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../../services/ServicesContext';
import { useRuntime } from '../../shell/RuntimeContext';
import { useEditor } from './EditorContext';

type SaveStatus = 'idle' | 'saving' | 'saved';

interface DraftSaving {
  hasEdits: boolean;
  isSaving: boolean;
  saveDraft: () => Promise<void>;
}

/** Saves the draft and closes the editor. Any other exit with edits asks for confirmation. */
export function useDraftSaving(): DraftSaving {
  const { t } = useTranslation(['chapterEditor', 'common']);
  const { dialogs, haptics } = useServices();
  const { bookRepository } = useRuntime();
  const { book, draft } = useEditor();
  const navigation = useNavigation();
  const hasEdits = useStore(draft.state, ({ undoStack }) => undoStack.length > 0);
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');

  async function confirmExit(exitAction: NavigationAction): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('discard.question'),
      message: t('discard.explanation'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(exitAction);
  }

  usePreventRemove(hasEdits && saveStatus !== 'saved', ({ data }) => void confirmExit(data.action));

  // The editor closes in an effect, because the guard above is released only by a render.
  useEffect(() => {
    if (saveStatus === 'saved') router.dismissTo(`/books/${book.id}`);
  }, [saveStatus, book.id]);

  async function saveLatestChapters(): Promise<void> {
    const { chapters } = draft.state.getState();
    await bookRepository.saveChapters(book.id, [...chapters]);
    // The editor stays usable during a save.
    if (draft.state.getState().chapters !== chapters) await saveLatestChapters();
  }

  async function saveDraft(): Promise<void> {
    setSaveStatus('saving');
    try {
      await saveLatestChapters();
      haptics.playEffect('success');
      setSaveStatus('saved');
    } catch {
      haptics.playEffect('error');
      setSaveStatus('idle');
      const shouldRetry = await dialogs.requestConfirmation({
        title: t('saveFailure.title'),
        message: t('saveFailure.message'),
        confirmLabel: t('common:tryAgain'),
        cancelLabel: t('discard.cancel'),
      });
      if (shouldRetry) await saveDraft();
    }
  }

  return { hasEdits, isSaving: saveStatus === 'saving', saveDraft };
}
