import { router } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useEditor } from './EditorContext';

export function EditorToolbar({ isLastChapter }: { isLastChapter: boolean }): ReactNode {
  const { t } = useTranslation('chapterEditor');
  const { haptics } = useServices();
  const { book, draft } = useEditor();

  function openSheet(routeName: 'rename' | 'detect'): void {
    router.navigate(`/books/${book.id}/edit/${routeName}`);
  }

  function mergeChapters(): void {
    draft.mergeWithNextChapter();
    haptics.playEffect('success');
  }

  const tools = [
    { icon: Pencil, label: t('rename'), onPress: () => openSheet('rename') },
    { icon: Merge, label: t('merge'), onPress: mergeChapters, isDisabled: isLastChapter },
    { icon: ScanText, label: t('detect'), onPress: () => openSheet('detect') },
  ];
  return (
    <View style={styles.toolbar}>
      {tools.map(({ icon, label, onPress, isDisabled }) => (
        <Touchable key={label} disabled={isDisabled} onPress={onPress} style={styles.tool}>
          <Icon icon={icon} />
          <AppText variant="caption" isCentered maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: -spacing.lg },
  tool: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
});
