import Bookmark from 'lucide-react-native/icons/bookmark';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { colors, PRESSED_STYLE, ROW_HEIGHT, TOUCH_TARGET_SIZE } from '../../ui/theme';

interface BookmarkRowProps {
  excerpt: string;
  onPress: () => void;
  onRemove: () => void;
}

export function BookmarkRow({ excerpt, onPress, onRemove }: BookmarkRowProps): ReactElement {
  const { t } = useTranslation('wear');
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={t('contents.bookmarkLabel', { excerpt })}
        onPress={onPress}
        onLongPress={onRemove}
        style={({ pressed }) => [styles.jumpButton, pressed && PRESSED_STYLE]}
      >
        <Bookmark size={14} color={colors.accent} fill={colors.accent} />
        <AppText variant="excerpt" numberOfLines={2} style={styles.excerpt}>
          {excerpt}
        </AppText>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('contents.removeBookmark')}
        onPress={onRemove}
        style={({ pressed }) => [styles.removeButton, pressed && PRESSED_STYLE]}
      >
        <X size={16} color={colors.secondaryText} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: ROW_HEIGHT / 2,
    backgroundColor: colors.nestedSurface,
  },
  jumpButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 13 },
  // The text extends into the empty margin of the remove button's touch target.
  excerpt: { flex: 1, marginRight: -12 },
  removeButton: { width: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
