import type { Chapter } from '@reader/book';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSingleton } from '../../storage/databaseHooks';
import { Chip, ChipGroup } from '../../ui/Chip';
import { spacing } from '../../ui/tokens';
import { useRuntime } from '../shell/RuntimeContext';
import { TypicalScreenNote } from './TypicalScreenNote';
import { usePreviewWatches } from './usePreviewWatches';
import { WatchPages } from './WatchPages';

interface ChapterOnWatchProps {
  bookId: string;
  chapter: Chapter;
}

/** A chapter as pages, on a watch that the user chooses. */
export function ChapterOnWatch({ bookId, chapter }: ChapterOnWatchProps): ReactNode {
  const { t } = useTranslation('preview');
  const { readingPrefs } = useSingleton(useRuntime().database.settings);
  const watches = usePreviewWatches();
  const [watchId, setWatchId] = useState<string>();
  const watch = watches.find(({ id }) => id === watchId) ?? watches[0];
  if (!watch) return null;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View>
        <ChipGroup label={t('watchChoice')}>
          {watches.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === watch.id}
              onPress={() => setWatchId(id)}
            />
          ))}
        </ChipGroup>
      </View>
      <WatchPages
        key={[chapter.id, watch.id, readingPrefs.fontSize, readingPrefs.lineSpacing].join()}
        bookId={bookId}
        chapter={chapter}
        watch={watch}
        prefs={readingPrefs}
      />
      {!watch.watchInfo && <TypicalScreenNote watchId={watch.id} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.sm },
});
