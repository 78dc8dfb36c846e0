import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE, spacing, typography, useColors } from '../../../ui/tokens';
import type { TextRange } from '@reader/protocol';
import type { Passage } from '../text/passages';
import { findSplitPoint, type SplitPoint } from './findSplitPoint';

interface CursorTextProps {
  chapter: TextRange;
  passage: Passage;
  /** Its identity must be stable. It receives null when the text leaves the screen. */
  onChangeSplitPoint: (splitPoint: SplitPoint | null) => void;
}

/**
 * Text with the system's cursor and no keyboard. A read-only input has no cursor, so this one is
 * editable, and its fixed `value` reverts any change.
 */
export function CursorText({ chapter, passage, onChangeSplitPoint }: CursorTextProps): ReactNode {
  const { t } = useTranslation('chapterEditor');
  const colors = useColors();

  useEffect(() => () => onChangeSplitPoint(null), [onChangeSplitPoint]);

  return (
    <TextInput
      aria-label={t('chapterText')}
      value={passage.text}
      multiline
      showSoftInputOnFocus={false}
      contextMenuHidden
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      selectionColor={colors.accent}
      onSelectionChange={({ nativeEvent }) =>
        onChangeSplitPoint(findSplitPoint(chapter, passage, nativeEvent.selection.start))
      }
      style={[styles.text, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    ...typography.bookText,
    flex: 1,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
    textAlignVertical: 'top',
  },
});
