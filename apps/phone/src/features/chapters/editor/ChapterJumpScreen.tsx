import type { ListRenderItem } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../../../ui/AppText';
import { closeScreen } from '../../../ui/closeScreen';
import { Icon } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { spacing, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { ChapterSearch } from '../ChapterSearch';
import type { IndexedChapter } from '../searchChapters';
import { useEditor } from './EditorContext';

export function ChapterJumpScreen(): ReactNode {
  const { t } = useTranslation('chapterEditor');
  const { draft } = useEditor();
  const { chapters, chapterIndex } = useStore(draft.state);
  const borderColor = useColors().separator;

  function jumpToChapter(index: number): void {
    draft.showChapter(index);
    closeScreen();
  }

  const renderChapter: ListRenderItem<IndexedChapter> = ({ item: { chapter, index } }) => (
    <Touchable
      role="radio"
      aria-checked={index === chapterIndex}
      onPress={() => jumpToChapter(index)}
      style={[styles.row, { borderColor }]}
    >
      <AppText variant="caption" color="secondaryText" isTabular style={styles.number}>
        {index + 1}
      </AppText>
      <AppText variant="chapterTitle" numberOfLines={2} style={styles.title}>
        {chapter.title}
      </AppText>
      {index === chapterIndex && <Icon icon={Check} size={20} color="accent" strokeWidth={2.4} />}
    </Touchable>
  );
  return (
    <Screen>
      <ScreenHeader title={t('goToChapter')} />
      <ChapterSearch
        chapters={chapters}
        renderChapter={renderChapter}
        initialScrollIndex={chapterIndex}
      />
      <View style={{ height: useSafeAreaInsets().bottom }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    paddingVertical: spacing.sm,
  },
  number: { minWidth: spacing.xl },
  title: { flex: 1 },
});
