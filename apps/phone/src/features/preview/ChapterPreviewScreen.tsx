import { router, useLocalSearchParams } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenFooter } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ChapterPager } from '../chapters/text/ChapterPager';
import { PassageViewer } from '../chapters/text/PassageViewer';
import { type ChaptersProps, withRouteChapters } from '../chapters/withRouteChapters';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ChapterOnWatch } from './ChapterOnWatch';
import { PassageText } from './PassageText';

const PREVIEW_MODES = ['text', 'watch'] as const;

function ChapterPreview({ book, chapters }: ChaptersProps): ReactNode {
  const { t } = useTranslation('preview');
  const params = useLocalSearchParams<{ chapterIndex?: string }>();
  const [chapterIndex, setChapterIndex] = useState(Number(params.chapterIndex ?? 0));
  const [mode, setMode] = useState<(typeof PREVIEW_MODES)[number]>('text');
  const chapter = chapters[chapterIndex];
  if (!chapter) return <NotFoundScreen />;

  return (
    <Screen>
      <ScreenHeader title={t('title')}>
        {mode === 'watch' && (
          <IconButton
            icon={ALargeSmall}
            label={t('readingOptions')}
            onPress={() => router.navigate('/settings/reading')}
          />
        )}
      </ScreenHeader>
      <ChapterPager
        chapter={chapter}
        index={chapterIndex}
        chapterCount={chapters.length}
        onChange={setChapterIndex}
      />
      {mode === 'text' ? (
        <PassageViewer
          key={chapter.id}
          bookId={book.id}
          chapter={chapter}
          renderPassage={({ text }) => <PassageText text={text} title={chapter.title} />}
        />
      ) : (
        <ChapterOnWatch bookId={book.id} chapter={chapter} />
      )}
      <ScreenFooter>
        <SegmentedControl
          label={t('modes.label')}
          options={PREVIEW_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </ScreenFooter>
    </Screen>
  );
}

export const ChapterPreviewScreen = withRouteChapters(ChapterPreview);
