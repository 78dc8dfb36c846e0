import { router } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Screen, ScreenFooter } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { radii, spacing, useColors } from '../../../ui/tokens';
import { ChapterPager } from '../text/ChapterPager';
import { PassageViewer } from '../text/PassageViewer';
import { getCurrentChapter } from './ChapterDraft';
import { CursorText } from './CursorText';
import { useEditor } from './EditorContext';
import { EditorToolbar } from './EditorToolbar';
import type { SplitPoint } from './findSplitPoint';
import { SplitControl } from './SplitControl';
import { useDraftSaving } from './useDraftSaving';

export function ChapterEditorScreen(): ReactNode {
  const { t } = useTranslation(['chapterEditor', 'common']);
  const { book, draft } = useEditor();
  const draftState = useStore(draft.state);
  const { chapters, chapterIndex } = draftState;
  const chapter = getCurrentChapter(draftState);
  const [splitPoint, setSplitPoint] = useState<SplitPoint | null>(null);
  const { hasEdits, isSaving, saveDraft } = useDraftSaving();

  return (
    <Screen>
      <ScreenHeader title={t('title')}>
        <IconButton
          icon={Undo}
          label={t('undo')}
          isDisabled={!hasEdits}
          onPress={() => draft.undoEdit()}
        />
        <Button
          label={t('common:save')}
          variant="text"
          isDisabled={!hasEdits}
          isBusy={isSaving}
          onPress={() => void saveDraft()}
        />
      </ScreenHeader>
      <ChapterPager
        chapter={chapter}
        index={chapterIndex}
        chapterCount={chapters.length}
        onChange={(index) => draft.showChapter(index)}
        onOpenList={() => router.navigate(`/books/${book.id}/edit/chapters`)}
      />
      <PassageViewer
        key={chapter.id}
        bookId={book.id}
        chapter={chapter}
        renderPassage={(passage) => (
          <CursorText chapter={chapter} passage={passage} onChangeSplitPoint={setSplitPoint} />
        )}
      />
      <View style={[styles.panel, { backgroundColor: useColors().surface }]}>
        <ScreenFooter>
          <SplitControl splitPoint={splitPoint} />
          <EditorToolbar isLastChapter={chapterIndex === chapters.length - 1} />
        </ScreenFooter>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    // The text continues behind the rounded corners.
    marginTop: -spacing.lg,
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: '0 -4px 20px rgba(0, 0, 0, 0.08)',
  },
});
