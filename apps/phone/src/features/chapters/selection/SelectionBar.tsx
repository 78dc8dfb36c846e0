import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { useColors } from '../../../ui/tokens';
import { useLibrary } from '../../library/LibraryContext';
import type { SelectionCandidates } from './ChapterSelection';

export const SELECTION_BAR_HEIGHT = 52;

interface SelectionBarProps {
  bookId: string;
  candidates: SelectionCandidates;
}

export function SelectionBar({ bookId, candidates }: SelectionBarProps): ReactNode {
  const { allChapterIds, nextChapterIds } = candidates;
  const { t } = useTranslation('bookDetail');
  const selection = useLibrary().getChapterSelection(bookId);
  const mode = useStore(selection.state, (state) => state.mode);

  function openRangeSheet(): void {
    const { chapterIds } = selection.state.getState();
    const firstNumber = allChapterIds.findIndex((id) => chapterIds.has(id)) + 1;
    const lastNumber = allChapterIds.findLastIndex((id) => chapterIds.has(id)) + 1;
    const params = chapterIds.size > 0 ? { firstNumber, lastNumber } : {};
    router.navigate({ pathname: `/books/${bookId}/range`, params });
  }

  return (
    <View style={[styles.bar, { backgroundColor: useColors().background }]}>
      <ChipGroup label={t('selection.label')}>
        <Chip
          label={t('selection.all')}
          isSelected={mode === 'all'}
          onPress={() => selection.selectChapters('all', allChapterIds)}
        />
        <Chip
          label={t('selection.none')}
          isSelected={mode === 'none'}
          onPress={() => selection.selectChapters('none', [])}
        />
        {nextChapterIds.length > 0 && nextChapterIds.length < allChapterIds.length && (
          <Chip
            label={t('selection.next', { count: nextChapterIds.length })}
            isSelected={mode === 'next'}
            onPress={() => selection.selectChapters('next', nextChapterIds)}
          />
        )}
        <Chip label={t('selection.range')} isSelected={mode === 'range'} onPress={openRangeSheet} />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: SELECTION_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
