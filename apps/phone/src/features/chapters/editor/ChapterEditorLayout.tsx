import { Stack } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { useTextReader } from '../text/useTextReader';
import { type ChaptersProps, withRouteChapters } from '../withRouteChapters';
import { ChapterDraft } from './ChapterDraft';
import { EditorContext } from './EditorContext';

/** The editor and its sheets share one draft, which lives as long as this stack. */
function EditorStack({ book, chapters }: ChaptersProps): ReactNode {
  const { sheetPresenter } = useServices();
  const readText = useTextReader(book.id);
  const [draft] = useState(() => new ChapterDraft(chapters, readText));
  const editor = useMemo(() => ({ book, draft }), [book, draft]);
  return (
    <EditorContext value={editor}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Screen name="rename" options={sheetPresenter.screenOptions} />
        <Stack.Screen name="detect" options={sheetPresenter.screenOptions} />
      </Stack>
    </EditorContext>
  );
}

export const ChapterEditorLayout = withRouteChapters(EditorStack);
