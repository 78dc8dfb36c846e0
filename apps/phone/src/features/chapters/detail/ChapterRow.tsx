import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Watch from 'lucide-react-native/icons/watch';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../ui/AppText';
import { CheckCircle } from '../../../ui/CheckCircle';
import { Icon } from '../../../ui/Icon';
import { Separator } from '../../../ui/Separator';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useLibrary } from '../../library/LibraryContext';
import type { IndexedChapter } from '../searchChapters';

const MARK_STYLES = {
  reading: { icon: BookOpen, color: 'accent', variant: 'captionLabel' },
  saved: { icon: Watch, color: 'secondaryText', variant: 'caption' },
  outdated: { icon: RefreshCw, color: 'warning', variant: 'caption' },
} as const;
type ChapterMark = keyof typeof MARK_STYLES;

function WatchMark({ mark }: { mark: ChapterMark }): ReactNode {
  const { t } = useTranslation('bookDetail');
  const { icon, color, variant } = MARK_STYLES[mark];
  return (
    <View style={styles.mark}>
      <Icon icon={icon} size={13} color={color} strokeWidth={2.2} />
      <AppText variant={variant} color={color}>
        {t(`marks.${mark}`)}
      </AppText>
    </View>
  );
}

interface ChapterRowProps extends IndexedChapter {
  bookId: string;
  mark: ChapterMark | undefined;
}

export const ChapterRow = memo(function ChapterRow(props: ChapterRowProps): ReactNode {
  const { bookId, chapter, index, mark } = props;
  const { t } = useTranslation('bookDetail');
  const { haptics } = useServices();
  const selection = useLibrary().getChapterSelection(bookId);
  const isChecked = useStore(selection.state, ({ chapterIds }) => chapterIds.has(chapter.id));

  function toggleChapter(): void {
    haptics.playEffect('selection');
    selection.toggleChapter(chapter.id);
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={toggleChapter}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={isChecked} />
        <View style={styles.text}>
          <AppText variant="chapterTitle" numberOfLines={2}>
            {chapter.title}
          </AppText>
          <View style={styles.details}>
            <AppText variant="caption" color="secondaryText">
              {t('wordCount', { count: chapter.wordCount })}
            </AppText>
            {mark && <WatchMark mark={mark} />}
          </View>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('previewChapter', { title: chapter.title })}
        onPress={() => router.navigate(`/books/${bookId}/preview?chapterIndex=${index}`)}
        style={styles.previewButton}
      >
        <Icon icon={Eye} size={20} color="secondaryText" strokeWidth={1.6} />
      </Touchable>
      <View style={styles.separator}>
        <Separator />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.gutter,
  },
  text: { flex: 1, paddingVertical: spacing.md - 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  previewButton: { width: 64, alignItems: 'center', justifyContent: 'center' },
  separator: { position: 'absolute', left: 60, right: spacing.gutter, bottom: 0 },
});
