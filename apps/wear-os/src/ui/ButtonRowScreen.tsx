import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './buttons';
import { Screen } from './Screen';
import { colors } from './theme';

interface ButtonRowScreenProps {
  header: ReactNode;
  /** `caption` defaults to `label`. */
  buttons: (IconButtonProps & { caption?: string })[];
  footer: ReactNode;
}

/** Three captioned buttons across the widest part of the screen. */
export function ButtonRowScreen({ header, buttons, footer }: ButtonRowScreenProps): ReactElement {
  return (
    <Screen>
      <View style={styles.header}>{header}</View>
      <View style={styles.buttons}>
        {buttons.map(({ caption, ...button }) => (
          <View key={button.label} style={styles.button}>
            <IconButton {...button} />
            <AppText
              aria-hidden
              variant="caption"
              color={button.isChecked ? colors.accent : colors.text}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {caption ?? button.label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.footer}>{footer}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    width: '70%',
    alignSelf: 'center',
    justifyContent: 'flex-end',
    marginBottom: '5%',
  },
  buttons: { flexDirection: 'row', paddingHorizontal: '7%' },
  button: { flex: 1, alignItems: 'center', gap: 3 },
  footer: { flex: 1, alignItems: 'center', justifyContent: 'center', marginBottom: '6%' },
});
