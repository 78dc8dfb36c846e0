import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { CenteredScrollView } from './CenteredScrollView';
import { Screen } from './Screen';
import { colors } from './theme';

interface MessageScreenProps {
  icon?: LucideIcon;
  iconColor?: string;
  title: string;
  body?: string;
  bodyLineCount?: number;
  /** Buttons, drawn in one row. */
  children?: ReactNode;
}

export function MessageScreen({
  icon: Icon,
  iconColor = colors.accent,
  title,
  body,
  bodyLineCount,
  children,
}: MessageScreenProps): ReactElement {
  return (
    <Screen>
      <CenteredScrollView>
        {Icon && (
          <View style={styles.icon}>
            <Icon size={26} strokeWidth={1.75} color={iconColor} />
          </View>
        )}
        <AppText role="heading" aria-live="polite" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        {body !== undefined && (
          <AppText
            variant="body"
            color={colors.secondaryText}
            isCentered
            numberOfLines={bodyLineCount}
            style={styles.body}
          >
            {body}
          </AppText>
        )}
        <View style={styles.buttons}>{children}</View>
      </CenteredScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { marginBottom: 5 },
  title: { maxWidth: '78%' },
  body: { maxWidth: '82%', marginTop: 3 },
  buttons: { flexDirection: 'row', gap: 12, marginTop: 8 },
});
