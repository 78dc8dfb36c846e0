import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { closeScreen } from './closeScreen';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { spacing } from './tokens';

interface RenameSheetProps {
  title: string;
  label: string;
  initialName: string;
  maxLength: number;
  /** Receives a trimmed, non-empty name that differs from `initialName`. */
  onRename: (name: string) => void;
}

/**
 * A sheet route with one text field. Android cannot intercept a swipe that dismisses a sheet, so
 * every exit except Cancel keeps the typed name.
 */
export function RenameSheet(props: RenameSheetProps): ReactNode {
  const { title, label, initialName, maxLength, onRename } = props;
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [text, setText] = useState(initialName);
  const isCancelledRef = useRef(false);
  const name = text.trim();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isCancelledRef.current && name !== '' && name !== initialName) onRename(name);
      }),
    [navigation, name, initialName, onRename],
  );

  function cancelRename(): void {
    isCancelledRef.current = true;
    closeScreen();
  }

  const footer = (
    <View style={styles.actions}>
      <View style={styles.action}>
        <Button label={t('cancel')} variant="secondary" onPress={cancelRename} />
      </View>
      <View style={styles.action}>
        <Button label={t('done')} isDisabled={name === ''} onPress={closeScreen} />
      </View>
    </View>
  );
  return (
    <Sheet title={title} footer={footer}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        maxLength={maxLength}
        error={name === '' ? t('emptyName') : undefined}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={name === '' ? undefined : closeScreen}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm },
  action: { flex: 1 },
});
