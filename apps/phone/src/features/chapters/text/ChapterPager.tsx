import type { Chapter } from '@reader/book';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Pager } from '../../../ui/Pager';
import { MIN_TARGET_SIZE, spacing, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

interface ChapterPagerProps {
  chapter: Chapter;
  index: number;
  chapterCount: number;
  onChange: (index: number) => void;
  /** Makes the title a button. */
  onOpenList?: () => void;
}

/** The current chapter's title and position, between buttons for its neighbors. */
export function ChapterPager(props: ChapterPagerProps): ReactNode {
  const { chapter, index, chapterCount, onChange, onOpenList } = props;
  const { t } = useTranslation(['preview', 'bookDetail', 'chapterEditor']);
  const heading = (
    <View style={styles.heading}>
      <AppText variant="headline" isCentered numberOfLines={1}>
        {chapter.title}
      </AppText>
      <View style={styles.position}>
        <AppText variant="caption" color="secondaryText" isCentered style={styles.positionText}>
          {t('chapterPosition', { chapterNumber: index + 1, chapterCount })} ·{' '}
          {t('bookDetail:wordCount', { count: chapter.wordCount })}
        </AppText>
        {onOpenList && <Icon icon={ChevronDown} size={14} color="secondaryText" />}
      </View>
    </View>
  );
  return (
    <View style={[styles.container, { borderColor: useColors().separator }]}>
      <Pager
        previousLabel={t('previousChapter')}
        nextLabel={t('nextChapter')}
        hasPrevious={index > 0}
        hasNext={index < chapterCount - 1}
        onPrevious={() => onChange(index - 1)}
        onNext={() => onChange(index + 1)}
      >
        {onOpenList ? (
          <Touchable accessibilityHint={t('chapterEditor:goToChapter')} onPress={onOpenList}>
            {heading}
          </Touchable>
        ) : (
          heading
        )}
      </Pager>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  heading: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  position: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  positionText: { flexShrink: 1 },
});
